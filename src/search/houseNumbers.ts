import {
  isNumber,
  isNumberPart,
  isNumeral,
  isOrdinal,
  readDigits,
} from './numbers';
import type {Span} from './types';
import {isDirectional, isUnitDesignator, parseWordSet} from './vocabulary';

const MAX_RANGE_WIDTH = 100;

/** Words that take no preposition, so that a following "to" or "for" can be a digit. */
const WORDS_BEFORE_NUMBER = parseWordSet(`
  address at find is its me number of ok okay open please show up`);

export interface SpokenHouseNumber extends Span {
  digits: string;
}

/** Lists the numbers that denote a stored house number. "100-104" is a range; "37-10" is 3710. */
export function expandHouseNumber(houseNumber: string): string[] {
  const [first = '', last] = houseNumber.split('-');
  if (last === undefined) {
    return first === '' ? [] : [first];
  }
  const width = Number(last) - Number(first);
  if (width <= 0 || width > MAX_RANGE_WIDTH || width % 2 !== 0) {
    return [first + last];
  }
  const numbersInRange = Array.from({length: width / 2 + 1}, (_, index) =>
    String(Number(first) + 2 * index),
  );
  const spokenWithTo = `${first}2${last}`;
  return [first + last, spokenWithTo, ...numbersInRange];
}

function isPreposition(word = ''): boolean {
  return word === 'to' || word === 'for';
}

/**
 * A house number starts where its run of numbers starts. The exceptions are a
 * leading preposition ("go to 1250") and a leading unit ("unit 4, 1250").
 */
function getStartIndexes(words: readonly string[], runStart: number): number[] {
  const previousWord = words[runStart - 1];
  if (isPreposition(words[runStart])) {
    const canBeDigit =
      previousWord === undefined || WORDS_BEFORE_NUMBER.has(previousWord);
    return canBeDigit ? [runStart, runStart + 1] : [runStart + 1];
  }
  if (isUnitDesignator(previousWord) && previousWord !== 'number') {
    return [runStart, runStart + (isPreposition(words[runStart + 1]) ? 2 : 1)];
  }
  return [runStart];
}

function canBeInHouseNumber(words: readonly string[], index: number): boolean {
  // A recognizer that hears a digit before a long numeral writes it into the numeral.
  const precedesWholeNumber =
    isPreposition(words[index]) && /^\d{3}/.test(words[index + 1] ?? '');
  return (
    isNumberPart(words, index) &&
    !isOrdinal(words[index]) &&
    !precedesWholeNumber
  );
}

/** Reads the house numbers that can end at index `end` (exclusive). */
export function readHouseNumbers(
  words: readonly string[],
  end: number,
): SpokenHouseNumber[] {
  let runStart = end;
  while (canBeInHouseNumber(words, runStart - 1)) {
    runStart -= 1;
  }
  // In "north one twenty fifth street" the whole number names the street.
  const isStreetNumber =
    isDirectional(words[runStart - 1]) && isNumber(words[end]);
  // "Three hundred fifth street" is 300 5th St, not 3 105th St.
  const isMultiplied =
    end - runStart === 1 &&
    words[end] === 'hundred' &&
    !isNumeral(words[runStart]);
  if (
    runStart === end ||
    words[end - 1] === 'and' ||
    isStreetNumber ||
    isMultiplied
  ) {
    return [];
  }
  return getStartIndexes(words, runStart)
    .map(start => ({
      start,
      end,
      digits: readDigits(words.slice(start, end)).replace(/^0+/, ''),
    }))
    .filter(({digits}) => digits !== '');
}
