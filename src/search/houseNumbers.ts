import {
  isNumber,
  isNumberPart,
  isNumeral,
  isOrdinal,
  readDigits,
} from './numbers';
import type {Span} from './types';
import {isDirectional, isUnitDesignator, parseWordSet} from './vocabulary';

/** Words that take no preposition, so that a following "to" or "for" can be a digit. */
const WORDS_BEFORE_NUMBER = parseWordSet(
  'at find number of ok okay open please show',
);

/** Unit designators that can also end a property's name: "Maxwell Apartments, 300 Roy St". */
const NAME_ENDINGS = parseWordSet('apartment building suite');

export interface SpokenHouseNumber extends Span {
  digits: string;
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
    const unitEnd = runStart + (isPreposition(words[runStart + 1]) ? 2 : 1);
    return NAME_ENDINGS.has(previousWord ?? '')
      ? [runStart, unitEnd]
      : [unitEnd];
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
