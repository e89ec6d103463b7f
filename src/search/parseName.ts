import {isNumeral, replaceNumberWords} from './numbers';
import {allowsInexactMatch, type Phrase} from './phrases';
import {CONNECTORS, isStopWord} from './stopWords';
import {tokenize} from './tokenize';
import {isDirectional, isSuffix, parseWordSet} from './vocabulary';

/** Words that state the kind of property, which people omit. */
export const TYPE_WORDS = parseWordSet(`
  apartment building complex condominium cooperative homes hotel inn motel
  suite townhomes`);

export interface PropertyName {
  words: string[];
  /** Each word, and each pair of adjacent words joined. */
  phrases: Phrase[];
  /** Indexes of the words that a complete name must include. */
  requiredIndexes: number[];
  /** Indexes of the words that identify the property when only part of its name is spoken. */
  distinctiveIndexes: number[];
}

function findIndexes(
  words: readonly string[],
  predicate: (word: string) => boolean,
): number[] {
  return words.flatMap((word, index) => (predicate(word) ? [index] : []));
}

function listNamePhrases(words: readonly string[]): Phrase[] {
  return words.flatMap((word, start) => {
    const nextWord = words[start + 1];
    const spans =
      nextWord === undefined ? [[word]] : [[word], [word, nextWord]];
    return spans.map(spanWords => ({
      start,
      end: start + spanWords.length,
      text: spanWords.join(''),
      allowsInexactMatch:
        allowsInexactMatch(spanWords) &&
        spanWords.every(
          part =>
            !TYPE_WORDS.has(part) && !CONNECTORS.has(part) && part.length > 1,
        ),
    }));
  });
}

export function parseName(
  name: string,
  cityWords: readonly string[],
): PropertyName {
  const words = replaceNumberWords(tokenize(name));
  const isRequired = (word: string): boolean =>
    !TYPE_WORDS.has(word) && !CONNECTORS.has(word);
  const isDistinctive = (word: string): boolean =>
    isRequired(word) &&
    word.length > 1 &&
    !isStopWord(word) &&
    !isNumeral(word) &&
    !isDirectional(word) &&
    !isSuffix(word) &&
    !cityWords.includes(word);
  return {
    words,
    phrases: listNamePhrases(words),
    requiredIndexes: findIndexes(words, isRequired),
    distinctiveIndexes: findIndexes(words, isDistinctive),
  };
}
