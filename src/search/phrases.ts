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
  const lastWord = words.at(-1) ?? '';
  // In "three two oh westgate" and "twelve a westgate", the first word ends the house number.
  const canEndHouseNumber = isNumberPart(words, 0) || isLetter(words[0]);
  return (
    !canEndHouseNumber &&
    words.length <= MAX_INEXACT_WORD_COUNT &&
    !words.some(word => isNumber(word) || isDirectional(word)) &&
    (lastWord.length > 1 || lastWord === 'a') &&
    (isSuffix(nextWord) || !(isSuffix(lastWord) || words.every(isStopWord))) &&
    words.join('').length >= MIN_INEXACT_LENGTH
  );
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

function readNumberTexts(
  words: readonly string[],
  {start, end}: Span,
): string[] {
  const numberWords = words.slice(start, end);
  if (!isOneNumber(numberWords)) {
    return [];
  }
  const numeral = readNumeral(numberWords);
  const isPlainCardinal =
    !isOrdinal(numeral) &&
    (numberWords.length === 1 ||
      (numeral.length === 2 && numberWords[0]?.endsWith('ty')));
  return isPlainCardinal && precedesFinalSuffix(words, end)
    ? [numeral, formatOrdinal(numeral)]
    : [numeral];
}

function listSpanPhrases(
  words: readonly string[],
  {start, end}: Span,
): Phrase[] {
  const spanWords = words.slice(start, end);
  if (!spanWords.some(isNumber)) {
    return [
      {
        start,
        end,
        text: spanWords.join(''),
        allowsInexactMatch: allowsInexactMatch(spanWords, words[end]),
      },
    ];
  }
  const isAllNumberParts = spanWords.every((_, index) =>
    isNumberPart(spanWords, index),
  );
  const texts = isAllNumberParts
    ? readNumberTexts(words, {start, end})
    : [replaceNumberWords(spanWords).join('')];
  return texts.map(text => ({start, end, text, allowsInexactMatch: false}));
}

/** Lists every span of a transcript that can be a street name or a word of a property name. */
export function listPhrases(words: readonly string[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (let start = 0; start < words.length; start += 1) {
    const lastEnd = Math.min(start + MAX_PHRASE_WORD_COUNT, words.length);
    for (let end = start + 1; end <= lastEnd; end += 1) {
      phrases.push(...listSpanPhrases(words, {start, end}));
    }
  }
  return phrases;
}
