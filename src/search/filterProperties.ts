import {
  CARDINALS,
  isNumeral,
  ORDINALS,
  readNumeral,
  replaceNumberWords,
} from './numbers';
import {splitWords, tokenize} from './tokenize';
import {ABBREVIATIONS, getCanonicalWord} from './vocabulary';

const MIN_INFIX_LENGTH = 3;
/** No name and street are longer together. */
const MAX_QUERY_LENGTH = 300;

/** Lists the words of each cardinal up to twenty and of each ordinal below one hundred. */
function listNumberSpellings(): string[][] {
  const cardinals = [...CARDINALS].filter(([, value]) => value <= 20);
  const tens = [...CARDINALS.keys()].filter(word => word.endsWith('ty'));
  const digitOrdinals = [...ORDINALS].filter(([, value]) => value < 10);
  return [
    ...[...cardinals, ...ORDINALS].map(([word]) => [word]),
    ...tens.flatMap(ten => digitOrdinals.map(([word]) => [ten, word])),
  ];
}

/** Each spelling that normalization replaces, without spaces, and its word in a search key. */
const SPELLINGS: readonly [string, string][] = [
  ...ABBREVIATIONS,
  ...listNumberSpellings().map((words): [string, string] => [
    words.join(''),
    readNumeral(words),
  ]),
];

/** Returns the words of a search key that the typed word can become: "fif" gives 5th, 15th and others. */
function listCompletions(word: string): string[] {
  // As "street" and "drive", these titles would match every such suffix.
  if (word === 'saint' || word === 'doctor') {
    return [];
  }
  const spellings = SPELLINGS.filter(([spelling]) => spelling.startsWith(word));
  return [getCanonicalWord(word), ...spellings.map(([, keyWord]) => keyWord)];
}

/**
 * Returns the pattern that finds `words[index]` in a search key, alone or
 * joined to a neighbor: "green w" finds Greenwood and "twenty f" finds 25th.
 * The words hold only letters and digits, so they need no escaping.
 */
function buildPattern(words: readonly string[], index: number): RegExp {
  const word = words[index] ?? '';
  const forms = [
    ...new Set([
      (words[index - 1] ?? '') + word,
      word,
      word + (words[index + 1] ?? ''),
    ]),
  ];
  const wholeWords = [...new Set(forms.flatMap(listCompletions))];
  const wordStarts = [...forms, ...wholeWords.map(whole => `${whole} `)];
  const isInfix = word.length >= MIN_INFIX_LENGTH && !isNumeral(word);
  return new RegExp(` (?:${wordStarts.join('|')})${isInfix ? `|${word}` : ''}`);
}

/** Returns the query as typed and, if normalization merges words ("one hundred fifth"), as normalized. */
function getQueryReadings(query: string): string[][] {
  const typedWords = splitWords(query);
  const normalizedWords = replaceNumberWords(tokenize(query));
  const isUnchanged =
    normalizedWords.join() === typedWords.map(getCanonicalWord).join();
  const readings = isUnchanged ? [typedWords] : [typedWords, normalizedWords];
  return readings.filter(words => words.length > 0);
}

/** Keeps the properties that match every word of the query, whole or in part, in any order. */
export function filterProperties<T extends {searchKey: string}>(
  properties: readonly T[],
  query: string,
): readonly T[] {
  if (query.trim() === '') {
    return properties;
  }
  if (query.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const readings = getQueryReadings(query).map(words =>
    words.map((_, index) => buildPattern(words, index)),
  );
  return properties.filter(({searchKey}) =>
    readings.some(patterns =>
      patterns.every(pattern => pattern.test(searchKey)),
    ),
  );
}
