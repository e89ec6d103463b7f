import {containsIndex, type NameAlignment} from './alignName';
import {TYPE_WORDS} from './parseName';
import {isRequestWord} from './stopWords';

/** A complete name identifies a property. A part does if it is distinctive and more than one misheard word. */
export function identifiesProperty({
  isComplete,
  hasDistinctiveWord,
  isInOrder,
  pairs,
}: NameAlignment): boolean {
  const isClearPart =
    hasDistinctiveWord &&
    (pairs.length > 1 || pairs.every(({isExact}) => isExact));
  return isInOrder && (isComplete || isClearPart);
}

/**
 * False if the words of the name can be conversation, as in "listen to the
 * radio" and "it is on the left". A single word needs the most evidence.
 */
export function isDeliberate(
  words: readonly string[],
  {isComplete, requiredWordCount, spokenSpan}: NameAlignment,
  hasUnknownWords: boolean,
): boolean {
  if (requiredWordCount > 1) {
    return isComplete || !hasUnknownWords;
  }
  if (isComplete) {
    return (
      !hasUnknownWords ||
      words.some(word => isRequestWord(word) || TYPE_WORDS.has(word))
    );
  }
  const leadingWords = words.slice(0, spokenSpan.start);
  const isFirst = leadingWords.every(
    word => word === 'the' || TYPE_WORDS.has(word),
  );
  return (isFirst || leadingWords.some(isRequestWord)) && !hasUnknownWords;
}

/** A name that only shares a common word with a longer transcript is not a candidate. */
export function isCandidate(
  {isComplete, hasDistinctiveWord, pairs}: NameAlignment,
  namingIndexes: readonly number[],
): boolean {
  return (
    isComplete ||
    hasDistinctiveWord ||
    namingIndexes.every(index =>
      pairs.some(({spoken}) => containsIndex(spoken, index)),
    )
  );
}
