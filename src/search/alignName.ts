import type {TermMatch} from './lexicon';
import {isNumeral} from './numbers';
import type {PropertyName} from './parseName';
import type {Span} from './types';

/** A span of the transcript and the span of the name that it matches. */
interface WordPair {
  spoken: Span;
  name: Span;
  isExact: boolean;
}

export interface NameAlignment {
  /** In spoken order. */
  pairs: WordPair[];
  /** The pairs that hold a required word of the name. */
  requiredPairs: WordPair[];
  /** The transcript's words from the first required pair to the last. */
  spokenSpan: Span;
  /** How many required words of the name were spoken. */
  requiredWordCount: number;
  isComplete: boolean;
  hasDistinctiveWord: boolean;
  omitsLabel: boolean;
  /** "Meridian Park" is not "Park Meridian", but "Hotel Maxwell" is "Maxwell Hotel". */
  isInOrder: boolean;
}

export function containsIndex({start, end}: Span, index: number): boolean {
  return index >= start && index < end;
}

function isOverlapping(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Orders matches for `alignName`: exact before inexact, then longest first. */
export function sortMatches(matches: readonly TermMatch[]): TermMatch[] {
  return [...matches].sort(
    (first, second) =>
      Number(second.isExact) - Number(first.isExact) ||
      second.end - second.start - (first.end - first.start),
  );
}

function pairWords(
  name: PropertyName,
  sortedMatches: readonly TermMatch[],
): WordPair[] {
  const pairs: WordPair[] = [];
  for (const match of sortedMatches) {
    if (!name.terms.has(match.term)) {
      continue;
    }
    const phrase = name.phrases.find(
      candidate =>
        candidate.text === match.term &&
        !pairs.some(
          pair =>
            isOverlapping(pair.name, candidate) ||
            isOverlapping(pair.spoken, match),
        ),
    );
    if (phrase) {
      pairs.push({spoken: match, name: phrase, isExact: match.isExact});
    }
  }
  return pairs.sort(
    (first, second) => first.spoken.start - second.spoken.start,
  );
}

/** Pairs spoken words with the words of a name, each at most once. */
export function alignName(
  name: PropertyName,
  sortedMatches: readonly TermMatch[],
): NameAlignment {
  const pairs = pairWords(name, sortedMatches);
  const isSpoken = (index: number): boolean =>
    pairs.some(pair => containsIndex(pair.name, index));
  const requiredPairs = pairs.filter(pair =>
    name.requiredIndexes.some(index => containsIndex(pair.name, index)),
  );
  const requiredWordCount = name.requiredIndexes.filter(isSpoken).length;
  // As in "Motel 6" and "Home2 Suites", where neither word is distinctive alone.
  const hasBrandNumber = isNumeral(name.words[1]) && isSpoken(0) && isSpoken(1);
  return {
    pairs,
    requiredPairs,
    spokenSpan: {
      start: requiredPairs[0]?.spoken.start ?? 0,
      end: requiredPairs.at(-1)?.spoken.end ?? 0,
    },
    requiredWordCount,
    isComplete: requiredWordCount === name.requiredIndexes.length,
    hasDistinctiveWord:
      name.distinctiveIndexes.some(isSpoken) || hasBrandNumber,
    omitsLabel: !name.labelIndexes.every(isSpoken),
    isInOrder: requiredPairs.every(
      (pair, index) =>
        pair.name.start >= (requiredPairs[index - 1]?.name.start ?? 0),
    ),
  };
}
