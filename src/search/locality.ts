import {tokenize} from './tokenize';
import {isDirectional, isSuffix, isUnitDesignator} from './vocabulary';

const FINAL_POSTCODE_PATTERN = /\s(\d{5})(-\d{4})?\s*$/;

/** Returns the words after `city`, or undefined if `words` do not start with it. */
function findWordsAfterCity(
  words: readonly string[],
  city: string,
): string[] | undefined {
  const cityWords = tokenize(city);
  return cityWords.every((word, index) => words[index] === word)
    ? words.slice(cityWords.length)
    : undefined;
}

/**
 * Puts a comma before the city of "9 Elm St Springfield IL". The city is part
 * of the street in "9 Old Springfield Rd" and "9 W Springfield".
 */
export function separateCity(text: string, city: string): string {
  const cityStart = text.toLowerCase().lastIndexOf(` ${city.toLowerCase()}`);
  if (city === '' || cityStart < 0) {
    return text;
  }
  const streetText = text.slice(0, cityStart);
  const cityText = text.slice(cityStart);
  const laterWords = findWordsAfterCity(tokenize(cityText), city);
  const isStreetComplete =
    tokenize(streetText).some(isSuffix) || FINAL_POSTCODE_PATTERN.test(text);
  return laterWords && !isSuffix(laterWords[0]) && isStreetComplete
    ? `${streetText},${cityText}`
    : text;
}

/** Puts a comma before the postcode of "9 Elm St 12345". */
export function separatePostcode(text: string): string {
  return text.replace(FINAL_POSTCODE_PATTERN, ',$&');
}

/** Returns the words of the first part after a comma that is no unit, directional, state code or postcode. */
function findCityWords(text: string): string[] | undefined {
  return text
    .split(/,(?!\d{3}\b)/)
    .slice(1)
    .map(tokenize)
    .find(
      words =>
        !words.some(isUnitDesignator) &&
        words.some(word => /^\p{L}{3}/u.test(word) && !isDirectional(word)),
    );
}

/** "Chicago Heights" is not Chicago, but "Hartford CT" is Hartford, although "CT" reads as "court". */
function isSameCity(typedWords: readonly string[], city: string): boolean {
  const laterWords = findWordsAfterCity(typedWords, city);
  return (
    laterWords !== undefined &&
    (!isSuffix(laterWords[0]) || laterWords[0] === 'court')
  );
}

/** False if `text` has another city or postcode after a comma. An empty `city` or `postcode` matches any. */
export function isInLocality(
  text: string,
  {city, postcode}: {city: string; postcode: string},
): boolean {
  const cityWords = findCityWords(text);
  const typedPostcode = FINAL_POSTCODE_PATTERN.exec(text)?.[1];
  return (
    (city === '' || !cityWords || isSameCity(cityWords, city)) &&
    (postcode === '' || !typedPostcode || postcode.startsWith(typedPostcode))
  );
}
