import {
  alignName,
  containsIndex,
  sortMatches,
  type NameAlignment,
} from './alignName';
import {compareStreet, INEXACT_WEIGHT} from './compareStreet';
import type {TermMatch} from './lexicon';
import {findNamingIndexes, findRequestEnd} from './namingWords';
import {TYPE_WORDS} from './parseName';
import type {StreetMention} from './streetMentions';
import {toCandidateScore} from './thresholds';
import type {PropertyScore} from './types';
import type {IndexedProperty, VoiceIndex} from './voiceIndex';

interface Transcript {
  words: readonly string[];
  namingIndexes: readonly number[];
  matches: readonly TermMatch[];
  mentions: readonly StreetMention[];
}

function isNameIndexSpoken(
  alignments: readonly NameAlignment[],
  index: number,
): boolean {
  return alignments.some(({name}) => containsIndex(name, index));
}

/** "Meridian Park" is not "Park Meridian", but "Hotel Maxwell" is "Maxwell Hotel". */
function isInNameOrder(
  {name}: IndexedProperty<unknown>,
  alignments: readonly NameAlignment[],
): boolean {
  const starts = alignments
    .filter(alignment =>
      name.requiredIndexes.some(index => containsIndex(alignment.name, index)),
    )
    .map(alignment => alignment.name.start);
  return starts.every((start, index) => start >= (starts[index - 1] ?? 0));
}

/** Finds the property's own street after or before its name, as in "the Hilton on Main". */
function findOwnStreet(
  {words, mentions}: Transcript,
  entry: IndexedProperty<unknown>,
  alignments: readonly NameAlignment[],
): StreetMention | undefined {
  return mentions.find(
    mention =>
      mention.nameKey === entry.streetNameKey &&
      !mention.isOtherStreet &&
      !compareStreet(words, mention, entry).isContradicted &&
      alignments.some(
        ({spoken, name}) =>
          !containsIndex(mention, spoken.start) &&
          entry.name.requiredIndexes.some(index => containsIndex(name, index)),
      ),
  );
}

/** True for the property's city or type, added to a complete name: "the Maxwell hotel in Seattle". */
function describesProperty(
  word: string,
  {name, type, cityWords}: IndexedProperty<unknown>,
): boolean {
  const isOwnType =
    word === type && !name.words.some(nameWord => TYPE_WORDS.has(nameWord));
  return isOwnType || word === 'complex' || cityWords.includes(word);
}

function scoreName<T>(
  transcript: Transcript,
  entry: IndexedProperty<T>,
): PropertyScore<T> {
  const {words} = transcript;
  const {name} = entry;
  const alignments = alignName(name, transcript.matches);
  const isComplete = name.requiredIndexes.every(index =>
    isNameIndexSpoken(alignments, index),
  );
  const isDistinctive = name.distinctiveIndexes.some(index =>
    isNameIndexSpoken(alignments, index),
  );
  const ownStreet = findOwnStreet(transcript, entry, alignments);

  const getWeight = (index: number): number => {
    const alignment = alignments.find(({spoken}) =>
      containsIndex(spoken, index),
    );
    if (alignment) {
      return alignment.isExact ? 1 : INEXACT_WEIGHT;
    }
    const isOwnStreet =
      ownStreet !== undefined && containsIndex(ownStreet, index);
    return Number(
      isOwnStreet ||
        (isComplete && describesProperty(words[index] ?? '', entry)),
    );
  };
  const nameStart =
    alignments.find(({spoken}) =>
      transcript.namingIndexes.includes(spoken.end - 1),
    )?.spoken.start ?? 0;
  const requestEnd = findRequestEnd(words, nameStart);
  const weights = transcript.namingIndexes
    .filter(index => index >= requestEnd)
    .map(getWeight);
  const overlap =
    weights.reduce((sum, weight) => sum + weight, 0) /
    Math.max(weights.length, 1);

  const canOpen =
    !weights.includes(0) &&
    (isComplete || isDistinctive) &&
    isInNameOrder(entry, alignments);
  return {
    property: entry.property,
    score: canOpen ? overlap : toCandidateScore(overlap),
    canOpen,
  };
}

/** Scores the properties whose names share a word with the transcript. */
export function scoreNames<T>(
  index: VoiceIndex<T>,
  words: readonly string[],
  matches: readonly TermMatch[],
  mentions: readonly StreetMention[],
): PropertyScore<T>[] {
  const transcript = {
    words,
    namingIndexes: findNamingIndexes(words),
    matches: sortMatches(matches),
    mentions,
  };
  const entries = new Set(
    matches.flatMap(({term}) => index.entriesByNameTerm.get(term) ?? []),
  );
  return [...entries].map(entry => scoreName(transcript, entry));
}
