import {formatOrdinal, isNumber, isNumeral, isOrdinal} from './numbers';
import {isDirectional} from './vocabulary';

/** A shorter ordinal is far more likely to be a street than a whole address. */
const MIN_MERGED_DIGIT_COUNT = 3;
const STREET_DIGIT_COUNTS = [1, 2, 3];

function isMergedOrdinal(words: readonly string[], index: number): boolean {
  const word = words[index] ?? '';
  const previousWord = words[index - 1];
  return (
    isNumeral(word) &&
    isOrdinal(word) &&
    word.length - 'th'.length >= MIN_MERGED_DIGIT_COUNT &&
    !words.slice(0, index).some(isNumber) &&
    !isDirectional(previousWord) &&
    previousWord !== 'on'
  );
}

/** Returns each house number and street that `digits` can stand for: 125 gives 12 5th, 120 5th, 1 25th and 100 25th. */
function splitDigits(digits: string): string[][] {
  return STREET_DIGIT_COUNTS.filter(
    count => count < digits.length && digits.at(-count) !== '0',
  ).flatMap(count => {
    const houseNumber = digits.slice(0, -count);
    const street = formatOrdinal(digits.slice(-count));
    // Only a round house number can be spoken as one number with the street: "one twenty, fifth".
    const canBeRound =
      count === 2 || (count === 1 && !houseNumber.endsWith('1'));
    const roundHouseNumbers = canBeRound
      ? [houseNumber + '0'.repeat(count)]
      : [];
    return [houseNumber, ...roundHouseNumbers].map(number => [number, street]);
  });
}

/**
 * Recognizers write "nine oh one fifth avenue" as "9015th avenue". Returns the
 * transcript once for each way to split such an ordinal.
 */
export function splitMergedOrdinal(words: readonly string[]): string[][] {
  const index = words.findIndex((_, wordIndex) =>
    isMergedOrdinal(words, wordIndex),
  );
  const ordinal = words[index];
  if (ordinal === undefined) {
    return [];
  }
  return splitDigits(ordinal.slice(0, -'th'.length)).map(parts => [
    ...words.slice(0, index),
    ...parts,
    ...words.slice(index + 1),
  ]);
}
