import {
  alignName,
  containsIndex,
  sortMatches,
  type NameAlignment,
} from './alignName';
import {compareStreet} from './compareStreet';
import {findEntriesOnNamedStreet} from './namedStreet';
import {identifiesProperty, isCandidate, isDeliberate} from './nameEvidence';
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
import {
  CANDIDATE_THRESHOLD,
  INEXACT_WEIGHT,
  toCandidate,
  toCandidateScore,
} from './thresholds';
import type {PropertyScore} from './types';
import type {IndexedProperty, VoiceIndex} from './voiceIndex';

/** Ranks a complete name first, by less than the margin: "Holiday Inn" may mean "Holiday Inn Express". */
const PARTIAL_NAME_FACTOR = 0.97;

type Entry = IndexedProperty<unknown>;

interface NameScore<T> extends PropertyScore<T> {
  /** The score ignores naming words outside the name's clause. */
  hasUnknownWords?: boolean;
}

/** Finds the mentions of the property's own street beside its name, as in "the Hilton on Main". */
function findOwnStreets(
  {words, mentions}: ParsedTranscript,
  entry: Entry,
  alignment: NameAlignment,
): StreetMention[] {
  return mentions.filter(
    mention =>
      mention.nameKey === entry.streetNameKey &&
      !mention.isOtherStreet &&
      (alignment.isComplete ||
        mention.suffix !== '' ||
        followsLocative(words, mention.start)) &&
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
  const ownStreets = findOwnStreets(transcript, entry, alignment);
  return indexes.map(index => {
    const pair = alignment.pairs.find(({spoken}) =>
      containsIndex(spoken, index),
    );
    if (pair) {
      return pair.isExact ? 1 : INEXACT_WEIGHT;
    }
    const isOwnStreet = ownStreets.some(mention =>
      containsIndex(mention, index),
    );
    const isDescription =
      alignment.isComplete &&
      describesProperty(transcript.words[index] ?? '', entry);
    return Number(isOwnStreet || isDescription);
  });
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
  index: VoiceIndex<T>,
  transcript: ParsedTranscript,
  namingIndexes: readonly number[],
  entry: IndexedProperty<T>,
): NameScore<T> {
  const {words, matches} = transcript;
  const {property} = entry;
  const alignment = alignName(entry.name, matches);
  if (!isCandidate(alignment, namingIndexes)) {
    return {property, score: 0, canOpen: false};
  }
  const indexes = selectScoredIndexes(words, namingIndexes, alignment);
  const weights = getWordWeights(transcript, indexes, entry, alignment);
  const meanWeight =
    weights.reduce((sum, weight) => sum + weight, 0) /
    Math.max(weights.length, 1);
  const overlap = meanWeight * (alignment.isComplete ? 1 : PARTIAL_NAME_FACTOR);

  if (
    weights.includes(0) ||
    !identifiesProperty(alignment) ||
    !isNamePosition(words, alignment.spokenSpan.start)
  ) {
    // A complete, distinctive name is listed however many unknown words surround it.
    const minScore =
      alignment.isComplete && alignment.hasDistinctiveWord
        ? CANDIDATE_THRESHOLD
        : 0;
    const score = Math.max(toCandidateScore(overlap), minScore);
    return {property, score, canOpen: false};
  }
  // "Roy Street Apartments" names a property; "Roy Street" names a street.
  const isWholeName =
    alignment.isComplete && words.some(word => TYPE_WORDS.has(word));
  const namesOtherStreet = findEntriesOnNamedStreet(
    index,
    transcript,
    indexes,
  ).some(other => other !== entry);
  const hasUnknownWords = namingIndexes.some(
    wordIndex => !indexes.includes(wordIndex),
  );
  return {
    property,
    score: overlap,
    hasUnknownWords,
    canOpen:
      isDeliberate(words, alignment, hasUnknownWords) &&
      (isWholeName || !namesOtherStreet),
  };
}

/**
 * A property that accounts for every word outranks those that ignore some:
 * "the Carlyle over on Lake Shore" does not mean Lake Shore Tower.
 */
function demotePartialReadings<T>(scores: NameScore<T>[]): PropertyScore<T>[] {
  const hasFullReading = scores.some(
    ({canOpen, hasUnknownWords}) => canOpen && !hasUnknownWords,
  );
  return scores.map(result =>
    hasFullReading && result.hasUnknownWords ? toCandidate(result) : result,
  );
}

/** Scores the properties whose names share a word with the transcript. */
export function scoreNames<T>(
  index: VoiceIndex<T>,
  transcript: ParsedTranscript,
): PropertyScore<T>[] {
  const {words, matches} = transcript;
  const namingIndexes = findNamingIndexes(words);
  const sortedTranscript = {...transcript, matches: sortMatches(matches)};
  const entries = new Set(
    matches.flatMap(({term}) => index.entriesByNameTerm.get(term) ?? []),
  );
  const scores = [...entries].map(entry =>
    scoreName(index, sortedTranscript, namingIndexes, entry),
  );
  return demotePartialReadings(scores);
}
