import {readHouseNumbers, type SpokenHouseNumber} from './houseNumbers';
import type {TermMatch} from './lexicon';
import {isNumber} from './numbers';
import {HESITATIONS} from './stopWords';
import type {Span} from './types';
import {isDirectional, isLetter, isSuffix} from './vocabulary';

/** One of the store's street names in a transcript, with the address parts spoken around it. */
export interface StreetMention extends Span {
  nameKey: string;
  isExact: boolean;
  /** The name only resembles this street and is exactly another street of the store. */
  isOtherStreet: boolean;
  houseNumbers: SpokenHouseNumber[];
  houseLetter: string;
  preDirectional: string;
  suffix: string;
  postDirectional: string;
}

function isGapWord(word = ''): boolean {
  return (
    HESITATIONS.has(word) || word === 'on' || word === 'at' || word === 'the'
  );
}

function skipGapBackward(words: readonly string[], end: number): number {
  return isGapWord(words[end - 1]) ? skipGapBackward(words, end - 1) : end;
}

function readHouse(
  words: readonly string[],
  streetStart: number,
): Pick<StreetMention, 'houseNumbers' | 'houseLetter'> {
  const end = skipGapBackward(words, streetStart);
  const lastWord = words[end - 1] ?? '';
  const hasLetter =
    lastWord === 'half' || (isLetter(lastWord) && lastWord !== 'o');
  const houseNumbers = readHouseNumbers(words, hasLetter ? end - 1 : end);
  return {
    houseNumbers,
    houseLetter: hasLetter && houseNumbers.length > 0 ? lastWord : '',
  };
}

function readMention(
  words: readonly string[],
  match: TermMatch,
  isOtherStreet: boolean,
): StreetMention {
  let {start, end} = match;
  const takeNextIf = (condition: boolean): string =>
    condition ? (words[end++] ?? '') : '';

  if (words[start - 1] === 'drive' && isNumber(words[start - 2])) {
    start -= 1;
  }
  const preDirectional = isDirectional(words[start - 1])
    ? (words[--start] ?? '')
    : '';
  takeNextIf(words[end] === 'junior');
  const suffix = takeNextIf(isSuffix(words[end]));
  const postDirectional = takeNextIf(isDirectional(words[end]));
  return {
    start,
    end,
    nameKey: match.term,
    isExact: match.isExact,
    isOtherStreet,
    ...readHouse(words, start),
    preDirectional,
    suffix,
    postDirectional,
  };
}

/** `streetMatches` holds the matches whose term is a street name. */
export function findStreetMentions(
  words: readonly string[],
  streetMatches: readonly TermMatch[],
): StreetMention[] {
  return streetMatches.map(match => {
    const isOtherStreet =
      !match.isExact &&
      streetMatches.some(
        other =>
          other.isExact &&
          other.start === match.start &&
          other.end === match.end,
      );
    return readMention(words, match, isOtherStreet);
  });
}
