import {
  formatOrdinal,
  isNumeral,
  isOrdinal,
  replaceNumberWords,
} from './numbers';
import {tokenize} from './tokenize';
import {
  isDirectional,
  isSuffix,
  isUnitDesignator,
  parseWordSet,
} from './vocabulary';

/** A street in canonical words. An absent part is the empty string. */
export interface Street {
  preDirectional: string;
  nameWords: string[];
  suffix: string;
  postDirectional: string;
}

export interface Address extends Street {
  /** Digits, or two groups of digits, as in "100-110", "100/110" and "100&110". */
  houseNumber: string;
  /** The letter or the fraction of "12A" or "12 1/2". */
  houseLetter: string;
}

const HOUSE_NUMBER_PATTERN =
  /^\s*#?(\d+(?:,\d{3})?(?:\s*[-–/&]\s*\d+(?![a-z\d]))?)(-?[a-z]\b|\s*½|\s+1\/2|\b)/i;

const LEADING_ZEROS_PATTERN = /^0+(?=\d)/;

/** Suffixes that precede the name, as in "Avenue N" and "Highway 9". */
const LEADING_SUFFIXES = parseWordSet('avenue highway route');

/** A designator before a suffix belongs to the name, as in "Valley Floor Dr". */
function removeUnit(words: string[]): string[] {
  const unitIndex = words.findIndex(
    (word, index) =>
      index > 0 && isUnitDesignator(word) && !isSuffix(words[index + 1]),
  );
  return unitIndex < 0 ? words : words.slice(0, unitIndex);
}

/** Returns the words before the first comma or parenthesis, and the directional of "Elm St, NW". */
function readStreetWords(text: string): string[] {
  const [words = [], nextWords = []] = text
    .split(/[,(]/)
    .filter(part => part.trim())
    .map(tokenize);
  const [nextWord = '', ...laterWords] = nextWords;
  const hasDirectional =
    isDirectional(nextWord) &&
    (laterWords.length === 0 || isUnitDesignator(laterWords[0]));
  return removeUnit(hasDirectional ? [...words, nextWord] : words);
}

/** Each part is taken only if a name remains, so "North St" is named "north". */
function splitStreet(words: readonly string[]): Street {
  const nameWords = [...words];
  const takeLastIf = (condition: boolean): string =>
    condition && nameWords.length > 1 ? (nameWords.pop() ?? '') : '';

  const isLetteredAvenue =
    LEADING_SUFFIXES.has(words.at(-2) ?? '') && words.length === 2;
  const postDirectional = takeLastIf(
    isDirectional(nameWords.at(-1)) && !isLetteredAvenue,
  );
  const suffix = takeLastIf(isSuffix(nameWords.at(-1)));
  const preDirectional =
    nameWords.length > 1 && isDirectional(nameWords[0])
      ? (nameWords.shift() ?? '')
      : '';
  return {preDirectional, nameWords, suffix, postDirectional};
}

/** Parses a street without a house number. A unit and anything after a comma are dropped. */
export function parseStreet(text: string): Street {
  const street = splitStreet(
    replaceNumberWords(readStreetWords(text)).map(word =>
      word.replace(LEADING_ZEROS_PATTERN, ''),
    ),
  );
  const [firstWord = '', ...otherWords] = street.nameWords;
  const isNumberedStreet =
    street.suffix !== '' && otherWords.length === 0 && isNumeral(firstWord);
  return isNumberedStreet && !isOrdinal(firstWord)
    ? {...street, nameWords: [formatOrdinal(firstWord)]}
    : street;
}

/** Rewrites "One Market Plaza" as "1 Market Plaza". */
function replaceLeadingNumberWord(text: string): string {
  return text.replace(/^\s*[a-z]+(?=\s+\S+\s+\S)/i, word => {
    const [numeral = word] = replaceNumberWords([word.trim().toLowerCase()]);
    return isNumeral(numeral) && !isOrdinal(numeral) ? numeral : word;
  });
}

export function parseAddress(text: string): Address {
  const addressText = replaceLeadingNumberWord(text);
  const [prefix = '', number = '', letter = ''] =
    HOUSE_NUMBER_PATTERN.exec(addressText) ?? [];
  return {
    houseNumber: number
      .replace(/[\s,]/g, '')
      .replace('–', '-')
      .replace(LEADING_ZEROS_PATTERN, ''),
    houseLetter: tokenize(letter).join(''),
    ...parseStreet(addressText.slice(prefix.length)),
  };
}

/**
 * Joins the words of a street name into the key that its spellings share:
 * "Bay View" and "Bayview", or "Dr Martin Luther King Jr" and "MLK".
 */
export function getStreetNameKey(nameWords: readonly string[]): string {
  const hasTitle =
    nameWords.length > 1 &&
    (nameWords[0] === 'the' || nameWords[0] === 'drive');
  const hasJunior = nameWords.length > 1 && nameWords.at(-1) === 'junior';
  return nameWords.slice(hasTitle ? 1 : 0, hasJunior ? -1 : undefined).join('');
}
