import {
  alignName,
  containsIndex,
  sortMatches,
  type NameAlignment,
} from './alignName';
import {compareStreet} from './compareStreet';
import {findEntriesOnNamedStreet} from './namedStreet';
import {
  findLabelIndexes,
  findNameClause,
  findNamingIndexes,
  followsLocative,
  isNamePosition,
} from './namingWords';
import {TYPE_WORDS} from './parseName';
import type {ParsedTranscript} from './parseTranscript';
import type {StreetMention} from './streetMentions';
import {INEXACT_WEIGHT, toCandidateScore} from './thresholds';
import type {PropertyScore} from './types';
import type {IndexedProperty, VoiceIndex} from './voiceIndex';

/** Ranks a complete name first, by less than the margin: "Holiday Inn" may mean "Holiday Inn Express". */
const PARTIAL_NAME_FACTOR = 0.97;

type Entry = IndexedProperty<unknown>;

/** Finds the property's own street beside its name, as in "the Hilton on Main". */
function findOwnStreet(
  {words, mentions}: ParsedTranscript,
  entry: Entry,
  alignment: NameAlignment,
): StreetMention | undefined {
  return mentions.find(
    mention =>
      mention.nameKey === entry.streetNameKey &&
      !mention.isOtherStreet &&
      (mention.suffix !== '' || followsLocative(words, mention.start)) &&
      alignment.requiredPairs.some(
        ({spoken}) => !containsIndex(mention, spoken.start),
      ) &&
      !compareStreet(words, mention, entry).isContradicted,
  );
}

/** True for the property's type or city, added to its name: "the Maxwell hotel in Seattle". */
function describesProperty(
  word: string,
  {name, type, cityWords}: Entry,
): boolean {
  const isOwnType =
    word === type && !name.words.some(nameWord => TYPE_WORDS.has(nameWord));
  return isOwnType || word === 'complex' || cityWords.includes(word);
}

/** Returns the weight with which the property matches each word at `indexes`. */
function getWordWeights(
  transcript: ParsedTranscript,
  indexes: readonly number[],
  entry: Entry,
  alignment: NameAlignment,
): number[] {
  const ownStreet = findOwnStreet(transcript, entry, alignment);
  return indexes.map(index => {
    const pair = alignment.pairs.find(({spoken}) =>
      containsIndex(spoken, index),
    );
    if (pair) {
      return pair.isExact ? 1 : INEXACT_WEIGHT;
    }
    const isOwnStreet =
      ownStreet !== undefined && containsIndex(ownStreet, index);
    const isDescription =
      alignment.isComplete &&
      describesProperty(transcript.words[index] ?? '', entry);
    return Number(isOwnStreet || isDescription);
  });
}

/** A complete name identifies a property. A part does if it is distinctive and more than one misheard word. */
function identifiesProperty({
  isComplete,
  hasDistinctiveWord,
  isInOrder,
  pairs,
}: NameAlignment): boolean {
  const isClearPart =
    hasDistinctiveWord &&
    (pairs.length > 1 || pairs.every(({isExact}) => isExact));
  return isInOrder && (isComplete || isClearPart);
}

/** Returns the indexes of the words that the name must account for. */
function selectScoredIndexes(
  words: readonly string[],
  namingIndexes: readonly number[],
  alignment: NameAlignment,
): number[] {
  const {spokenSpan, hasDistinctiveWord, omitsLabel} = alignment;
  const clause = hasDistinctiveWord
    ? findNameClause(words, spokenSpan)
    : {start: 0, end: words.length};
  const labelIndexes = omitsLabel
    ? findLabelIndexes(words, spokenSpan.start)
    : [];
  const clauseIndexes = namingIndexes.filter(index =>
    containsIndex(clause, index),
  );
  return [...new Set([...clauseIndexes, ...labelIndexes])];
}

function scoreName<T>(
  transcript: ParsedTranscript,
  namingIndexes: readonly number[],
  entry: IndexedProperty<T>,
  namesOtherStreet: boolean,
): PropertyScore<T> {
  const {words, matches} = transcript;
  const alignment = alignName(entry.name, matches);
  const indexes = selectScoredIndexes(words, namingIndexes, alignment);
  const weights = getWordWeights(transcript, indexes, entry, alignment);
  const meanWeight =
    weights.reduce((sum, weight) => sum + weight, 0) /
    Math.max(weights.length, 1);
  const overlap = meanWeight * (alignment.isComplete ? 1 : PARTIAL_NAME_FACTOR);

  const isContradicted = weights.includes(0);
  if (
    isContradicted ||
    !identifiesProperty(alignment) ||
    !isNamePosition(words, alignment.spokenSpan.start)
  ) {
    const isCandidate =
      !isContradicted || alignment.isComplete || alignment.hasDistinctiveWord;
    return {
      property: entry.property,
      score: isCandidate ? toCandidateScore(overlap) : 0,
      canOpen: false,
    };
  }
  // "Roy Street Apartments" names a property; "Roy Street" names a street.
  const isWholeName =
    alignment.isComplete && words.some(word => TYPE_WORDS.has(word));
  // Part of a name amid unknown words can be conversation: "switch to dark mode".
  const isClear =
    alignment.isComplete ||
    namingIndexes.every(index => indexes.includes(index));
  return {
    property: entry.property,
    score: overlap,
    canOpen: isClear && (isWholeName || !namesOtherStreet),
  };
}

/** Scores the properties whose names share a word with the transcript. */
export function scoreNames<T>(
  index: VoiceIndex<T>,
  transcript: ParsedTranscript,
): PropertyScore<T>[] {
  const {words, matches} = transcript;
  const namingIndexes = findNamingIndexes(words);
  const streetEntries = findEntriesOnNamedStreet(
    index,
    transcript,
    namingIndexes,
  );
  const sortedTranscript = {...transcript, matches: sortMatches(matches)};
  const entries = new Set(
    matches.flatMap(({term}) => index.entriesByNameTerm.get(term) ?? []),
  );
  return [...entries].map(entry =>
    scoreName(
      sortedTranscript,
      namingIndexes,
      entry,
      streetEntries.some(other => other !== entry),
    ),
  );
}
