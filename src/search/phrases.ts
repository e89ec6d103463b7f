import {
  formatOrdinal,
  isNumber,
  isNumberPart,
  isNumeral,
  isOrdinal,
  ORDINALS,
  readDigits,
  readNumeral,
  replaceNumberWords,
} from './numbers';
import {isStopWord} from './stopWords';
import type {Span} from './types';
import {
  findHomophoneLetter,
  isDirectional,
  isLetter,
  isSuffix,
  isUnitDesignator,
} from './vocabulary';

/** "One hundred and twenty fifth" has five words. */
const MAX_PHRASE_WORD_COUNT = 5;
const MAX_INEXACT_WORD_COUNT = 3;
const MIN_INEXACT_LENGTH = 3;

/** Consecutive words joined without spaces, so that "green wood" equals "Greenwood". */
export interface Phrase extends Span {
  text: string;
  allowsInexactMatch: boolean;
}

/**
 * Numbers, directionals, suffixes and letters must match exactly. A suffix or
 * stop word that precedes a suffix is a name, as in "glen road" and "right street".
 */
export function allowsInexactMatch(
  words: readonly string[],
  nextWord?: string,
): boolean {
  const lastWord = words[words.length - 1] ?? '';
  // In "three two oh westgate" and "twelve a westgate", the first word ends the house number.
  const canEndHouseNumber = isNumberPart(words, 0) || isLetter(words[0]);
  return (
    !canEndHouseNumber &&
    words.length <= MAX_INEXACT_WORD_COUNT &&
    (lastWord.length > 1 || lastWord === 'a') &&
    (isSuffix(nextWord) || !(isSuffix(lastWord) || words.every(isStopWord))) &&
    !words.some(word => isNumber(word) || isDirectional(word)) &&
    words.join('').length >= MIN_INEXACT_LENGTH
  );
}

/** Initials are joined as letters: "J W" gives "jw", although the canonical word of W is "west". */
export function joinWords(words: readonly string[]): string {
  const isInitials = words.length > 1 && words.every(isLetter);
  return (isInitials ? words.map(word => word.charAt(0)) : words).join('');
}

/** True for "twenty fifth" and "one oh fifth", but not for "one fifth" or "one 12th". */
function isOneNumber(words: readonly string[]): boolean {
  const lastWord = words.at(-1) ?? '';
  const leadingWords = words.slice(0, -1);
  if (leadingWords.length === 0 || !isOrdinal(lastWord)) {
    return !leadingWords.some(isOrdinal);
  }
  const isDigitOrdinal = (ORDINALS.get(lastWord) ?? Infinity) < 10;
  return (
    !isNumeral(lastWord) &&
    !leadingWords.some(isOrdinal) &&
    (!isDigitOrdinal || readDigits(leadingWords).endsWith('0'))
  );
}

/** True if a suffix ends the street at `end`, so that "six avenue" can only mean 6th Ave. */
function precedesFinalSuffix(words: readonly string[], end: number): boolean {
  const followingWord = words[end + 1];
  return (
    isSuffix(words[end]) &&
    (followingWord === undefined ||
      isDirectional(followingWord) ||
      isUnitDesignator(followingWord))
  );
}

function createExactPhrase(start: number, end: number, text: string): Phrase {
  return {start, end, text, allowsInexactMatch: false};
}

function getMaxEnd(words: readonly string[], start: number): number {
  return Math.min(start + MAX_PHRASE_WORD_COUNT, words.length);
}

/** Lists the numerals that start at `start`: "twenty fifth" gives 20 and 25th. */
function listNumberPhrases(words: readonly string[], start: number): Phrase[] {
  const phrases: Phrase[] = [];
  const maxEnd = getMaxEnd(words, start);
  for (
    let end = start + 1;
    end <= maxEnd && isNumberPart(words, end - 1);
    end += 1
  ) {
    const numberWords = words.slice(start, end);
    if (!numberWords.some(isNumber) || !isOneNumber(numberWords)) {
      continue;
    }
    const numeral = readNumeral(numberWords);
    phrases.push(createExactPhrase(start, end, numeral));
    const isPlainCardinal =
      (numberWords.length === 1 ||
        (numeral.length === 2 && words[start]?.endsWith('ty'))) &&
      !isOrdinal(numeral);
    if (isPlainCardinal && precedesFinalSuffix(words, end)) {
      phrases.push(createExactPhrase(start, end, formatOrdinal(numeral)));
    }
  }
  return phrases;
}

/** Lists the spans that start at `start` and hold no number. */
function listWordPhrases(words: readonly string[], start: number): Phrase[] {
  const phrases: Phrase[] = [];
  const maxEnd = getMaxEnd(words, start);
  for (
    let end = start + 1;
    end <= maxEnd && !isNumber(words[end - 1]);
    end += 1
  ) {
    const spanWords = words.slice(start, end);
    phrases.push({
      start,
      end,
      text: joinWords(spanWords),
      allowsInexactMatch: allowsInexactMatch(spanWords, words[end]),
    });
  }
  const letter =
    isSuffix(words[start + 1]) && findHomophoneLetter(words[start]);
  if (letter) {
    phrases.push(createExactPhrase(start, start + 1, letter));
  }
  return phrases;
}

/** Lists the spans that can be a street name or a word of a property name, except mixed phrases. */
export function listPhrases(words: readonly string[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (let start = 0; start < words.length; start += 1) {
    phrases.push(
      ...listNumberPhrases(words, start),
      ...listWordPhrases(words, start),
    );
  }
  return phrases;
}

/** Lists the spans that mix numbers and other words, as "seven hills" and "highway one oh one" do. */
export function listMixedPhrases(words: readonly string[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (let start = 0; start < words.length; start += 1) {
    for (let end = start + 2; end <= getMaxEnd(words, start); end += 1) {
      const spanWords = replaceNumberWords(words.slice(start, end));
      if (spanWords.some(isNumeral) && !spanWords.every(isNumeral)) {
        phrases.push(createExactPhrase(start, end, spanWords.join('')));
      }
    }
  }
  return phrases;
}
