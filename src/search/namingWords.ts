import {isNumber, isNumberPart} from './numbers';
import {isStopWord} from './stopWords';
import {isLetter, isUnitDesignator} from './vocabulary';

/** Returns the indexes of each unit: a designator and its number or letter. */
function findUnitIndexes(words: readonly string[]): Set<number> {
  const unitIndexes = new Set<number>();
  words.forEach((word, start) => {
    if (!isUnitDesignator(word)) {
      return;
    }
    let end = start + 1;
    while (
      isNumberPart(words, end) ||
      isLetter(words[end]) ||
      words[end] === 'number'
    ) {
      end += 1;
    }
    if (
      words.slice(start + 1, end).some(part => isNumber(part) || isLetter(part))
    ) {
      for (let index = start; index < end; index += 1) {
        unitIndexes.add(index);
      }
    }
  });
  return unitIndexes;
}

/** Returns the indexes of the words that can name a property: all but stop words and units. */
export function findNamingIndexes(words: readonly string[]): number[] {
  const unitIndexes = findUnitIndexes(words);
  return words.flatMap((word, index) =>
    isStopWord(word) || unitIndexes.has(index) ? [] : [index],
  );
}

/** Returns the index after a request that ends in "to" or "for" before `nameStart`, or 0. */
export function findRequestEnd(
  words: readonly string[],
  nameStart: number,
): number {
  const leadingWords = words.slice(0, nameStart);
  const end =
    Math.max(leadingWords.lastIndexOf('to'), leadingWords.lastIndexOf('for')) +
    1;
  return isNumber(words[end - 2]) ? 0 : end;
}
