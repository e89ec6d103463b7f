import {isNumeral, replaceNumberWords} from './numbers';
import {allowsInexactMatch, joinWords, type Phrase} from './phrases';
import {CONNECTORS, isStopWord} from './stopWords';
import {tokenize} from './tokenize';
import {isDirectional, isSuffix, parseWordSet} from './vocabulary';

/** Words that state the kind of property, which people omit. */
export const TYPE_WORDS = parseWordSet(`
  apartment association building complex condominium cooperative homes hotel
  inn motel suite townhomes`);

/** Words too common, in names and in conversation, to identify a property alone. */
const GENERIC_WORDS = parseWordSet(`
  airport back city club corner door downtown estates flats front garden green
  hall hill hills home house housing lake living lodge lofts new office old park
  residence residences senior station store tower towers town view village`);

export interface PropertyName {
  words: string[];
  /** Each word, and each pair of adjacent words joined. */
  phrases: Phrase[];
  /** The text of each phrase. */
  terms: ReadonlySet<string>;
  /** Indexes of the words that a complete name must include. */
  requiredIndexes: number[];
  /** Indexes of the words that identify the property when only part of its name is spoken. */
  distinctiveIndexes: number[];
  /** Indexes of numbers, letters and directionals, as in "Parkway 2" and "Building D". */
  labelIndexes: number[];
}

function findIndexes(
  words: readonly string[],
  predicate: (word: string) => boolean,
): number[] {
  return [...words.keys()].filter(index => predicate(words[index] ?? ''));
}

function isRequired(word: string): boolean {
  return !TYPE_WORDS.has(word) && !CONNECTORS.has(word);
}

function isLabel(word: string): boolean {
  return word.length === 1 || isNumeral(word);
}

function isDistinctive(word: string): boolean {
  return (
    isRequired(word) &&
    !isLabel(word) &&
    !isStopWord(word) &&
    !isDirectional(word) &&
    !isSuffix(word) &&
    !GENERIC_WORDS.has(word)
  );
}

function createPhrase(words: readonly string[], start: number): Phrase {
  return {
    start,
    end: start + words.length,
    text: joinWords(words),
    allowsInexactMatch:
      words.every(word => isRequired(word) && !isLabel(word)) &&
      allowsInexactMatch(words),
  };
}

export function parseName(
  name: string,
  cityWords: readonly string[],
): PropertyName {
  const words = replaceNumberWords(tokenize(name.replace(/ I$/, ' 1')));
  const requiredIndexes = findIndexes(words, isRequired);
  // "Motel 6" and "Hotel Five" are not named by their number alone.
  const isTypeAndNumber = TYPE_WORDS.has(words[0] ?? '') && isNumeral(words[1]);
  const phrases = [
    ...words.map((word, start) => createPhrase([word], start)),
    ...words
      .slice(1)
      .map((_, start) => createPhrase(words.slice(start, start + 2), start)),
  ];
  return {
    words,
    phrases,
    terms: new Set(phrases.map(({text}) => text)),
    requiredIndexes: isTypeAndNumber
      ? [0, ...requiredIndexes]
      : requiredIndexes,
    distinctiveIndexes: findIndexes(
      words,
      word => isDistinctive(word) && !cityWords.includes(word),
    ),
    labelIndexes: findIndexes(
      words,
      word => isLabel(word) || isDirectional(word),
    ),
  };
}
