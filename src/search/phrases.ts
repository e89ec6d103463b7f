import {
  isNumber,
  isNumberPart,
  isOrdinal,
  readNumeral,
  replaceNumberWords,
} from './numbers';
import {isStopWord} from './stopWords';
import type {Span} from './types';
import {isDirectional, isSuffix} from './vocabulary';

const MAX_PHRASE_WORD_COUNT = 4;
/** "Twelve thousand three hundred and forty five" has seven words. */
const MAX_NUMBER_WORD_COUNT = 7;
const MIN_INEXACT_LENGTH = 3;

/** Consecutive words joined without spaces, so that "green wood" equals "Greenwood". */
export interface Phrase extends Span {
  text: string;
  allowsInexactMatch: boolean;
}

/** Numbers, directionals, suffixes and letters must match exactly. */
export function allowsInexactMatch(words: readonly string[]): boolean {
  const lastWord = words.at(-1) ?? '';
  return (
    !isDirectional(words[0]) &&
    !isDirectional(lastWord) &&
    !isSuffix(lastWord) &&
    (lastWord.length > 1 || lastWord === 'a') &&
    !words.some(isNumber) &&
    !words.every(isStopWord) &&
    words.join('').length >= MIN_INEXACT_LENGTH
  );
}

/** Lists every span of a transcript that can be a street name or a word of a property name. */
export function listPhrases(words: readonly string[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (let start = 0; start < words.length; start += 1) {
    let isOneNumber = true;
    let numberWordCount = 0;
    for (let end = start + 1; end <= words.length; end += 1) {
      const isPart = isNumberPart(words, end - 1);
      isOneNumber &&=
        isPart && (end === start + 1 || !isOrdinal(words[end - 2]));
      numberWordCount += Number(isPart);
      if (
        end - start >
        (isOneNumber ? MAX_NUMBER_WORD_COUNT : MAX_PHRASE_WORD_COUNT)
      ) {
        break;
      }
      const spanWords = words.slice(start, end);
      const text =
        isOneNumber && spanWords.some(isNumber) && words[start] !== 'and'
          ? readNumeral(spanWords)
          : (numberWordCount > 0
              ? replaceNumberWords(spanWords)
              : spanWords
            ).join('');
      phrases.push({
        start,
        end,
        text,
        allowsInexactMatch: allowsInexactMatch(spanWords),
      });
    }
  }
  return phrases;
}
