import {
  isNumber,
  isNumberPart,
  isNumeral,
  isOrdinal,
  readDigits,
} from './numbers';
import {
  canPrecedeName,
  CONNECTORS,
  CORRECTION_WORDS,
  isStopWordAt,
  LOCATIVES,
} from './stopWords';
import type {Span} from './types';
import {
  isDirectional,
  isLetter,
  isSuffix,
  isUnitDesignator,
} from './vocabulary';

/** Returns the length of the unit that starts at `start`, such as "room two ten", or 0. */
export function getUnitLength(words: readonly string[], start: number): number {
  if (words[start + 1] === 'floor' && isOrdinal(words[start])) {
    return 2;
  }
  if (!isUnitDesignator(words[start])) {
    return 0;
  }
  let end = start + 1;
  while (
    isNumberPart(words, end) ||
    isLetter(words[end]) ||
    words[end] === 'number'
  ) {
    end += 1;
  }
  const labelWords = words.slice(start + 1, end);
  const isShortLabel = readDigits(labelWords).length <= 1;
  // "Allegro Apartments 2" and "Comfort Suites North" can be names.
  const canBeName =
    isShortLabel && (words[start] === 'apartment' || words[start] === 'suite');
  return !canBeName && labelWords.some(word => isNumber(word) || isLetter(word))
    ? end - start
    : 0;
}

/** Returns the indexes of the words that can name a property: all but stop words and units. */
export function findNamingIndexes(words: readonly string[]): number[] {
  const indexes: number[] = [];
  let index = 0;
  while (index < words.length) {
    const unitLength = getUnitLength(words, index);
    if (unitLength === 0 && !isStopWordAt(words, index)) {
      indexes.push(index);
    }
    index += Math.max(unitLength, 1);
  }
  return indexes;
}

/** Returns the indexes after `start` of words that can be a name's number or letter. */
export function findLabelIndexes(
  words: readonly string[],
  start: number,
): number[] {
  return [...words.keys()].filter(
    index =>
      index > start && (isNumberPart(words, index) || isLetter(words[index])),
  );
}

function isClauseBoundary(words: readonly string[], index: number): boolean {
  return isStopWordAt(words, index) && !CONNECTORS.has(words[index] ?? '');
}

/** True for a word that locates a property or corrects the request, and so is never ignored. */
function isSignificant(word: string): boolean {
  return (
    isNumeral(word) ||
    isSuffix(word) ||
    isDirectional(word) ||
    CORRECTION_WORDS.has(word)
  );
}

/**
 * Extends a name to the nearest stop word on each side. In "where the heck is
 * the Maxwell thanks buddy", the unknown words lie outside the result.
 */
export function findNameClause(words: readonly string[], name: Span): Span {
  let {start, end} = name;
  while (start > 0 && !isClauseBoundary(words, start - 1)) {
    start -= 1;
  }
  while (end < words.length && !isClauseBoundary(words, end)) {
    end += 1;
  }
  const isQualifiedLater = words
    .slice(end)
    .some(word => isSignificant(word) || isNumber(word) || LOCATIVES.has(word));
  return {
    start: words.slice(0, start).some(isSignificant) ? 0 : start,
    end: isQualifiedLater ? words.length : end,
  };
}

function getIndexBeforeArticle(
  words: readonly string[],
  index: number,
): number {
  return words[index - 1] === 'the' ? index - 2 : index - 1;
}

export function followsLocative(
  words: readonly string[],
  index: number,
): boolean {
  return LOCATIVES.has(words[getIndexBeforeArticle(words, index)] ?? '');
}

/** False if the stop word before `nameStart` makes the name part of another sentence: "where do I park". */
export function isNamePosition(
  words: readonly string[],
  nameStart: number,
): boolean {
  const index = getIndexBeforeArticle(words, nameStart);
  return !isStopWordAt(words, index) || canPrecedeName(words[index] ?? '');
}
