import {isNumeral, ORDINALS, readNumeral, replaceNumberWords} from './numbers';
import {splitWords, tokenize} from './tokenize';
import {getCanonicalWord} from './vocabulary';

const MIN_INFIX_LENGTH = 3;

/** Returns the substrings of a search key, any of which matches the typed word. */
function getPatterns(word: string): string[] {
  if (isNumeral(word) || word.length < MIN_INFIX_LENGTH) {
    return [` ${word}`, ` ${getCanonicalWord(word)} `];
  }
  const isTitle = word === 'saint' || word === 'doctor';
  const ordinalPatterns = [...ORDINALS.keys()]
    .filter(ordinal => ordinal.startsWith(word))
    .map(ordinal => ` ${readNumeral([ordinal])} `);
  return isTitle
    ? [word]
    : [word, ` ${getCanonicalWord(word)} `, ...ordinalPatterns];
}

/** Returns the query as typed and, if normalization merges words ("twenty fifth"), as normalized. */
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
  const readings = getQueryReadings(query).map(words =>
    [...new Set(words)].map(getPatterns),
  );
  return properties.filter(({searchKey}) =>
    readings.some(reading =>
      reading.every(patterns =>
        patterns.some(pattern => searchKey.includes(pattern)),
      ),
    ),
  );
}
