import {readHouseNumbers, type SpokenHouseNumber} from './houseNumbers';
import type {TermMatch} from './lexicon';
import {isNumber} from './numbers';
import {isStopWord} from './stopWords';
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
  return word === 'on' || word === 'at' || word === 'the';
}

function skipGapBackward(words: readonly string[], end: number): number {
  return isGapWord(words[end - 1]) ? skipGapBackward(words, end - 1) : end;
}

/**
 * Before "on" or "at", a number is a house number only if it stands alone, so
 * not in "Motel 6 on Elm", "room 12 on Elm" or "I ate on Elm".
 */
function isStandaloneNumber(
  words: readonly string[],
  {start, end}: Span,
): boolean {
  return (
    (start === 0 || isStopWord(words[start - 1] ?? '')) &&
    words.slice(start, end).some(isNumber)
  );
}

function readHouse(
  words: readonly string[],
  streetStart: number,
): Pick<StreetMention, 'houseNumbers' | 'houseLetter'> {
  const end = skipGapBackward(words, streetStart);
  const lastWord = words[end - 1] ?? '';
  const hasLetter =
    lastWord === 'half' || (isLetter(lastWord) && lastWord !== 'o');
  const houseNumbers = readHouseNumbers(
    words,
    hasLetter ? end - 1 : end,
  ).filter(number => end === streetStart || isStandaloneNumber(words, number));
  return {
    houseNumbers,
    houseLetter: hasLetter && houseNumbers.length > 0 ? lastWord : '',
  };
}

/** Returns the suffix at `index` as one word or, for "park way", as two. */
function getSuffixWords(words: readonly string[], index: number): string[] {
  const spans = [words.slice(index, index + 2), words.slice(index, index + 1)];
  return spans.find(span => isSuffix(span.join(''))) ?? [];
}

function getDirectional(word = ''): string {
  return isDirectional(word) ? word : '';
}

function readMention(
  words: readonly string[],
  match: TermMatch,
  isOtherStreet: boolean,
): StreetMention {
  // The name key omits "Dr" and "Jr", as in "Dr Martin Luther King Jr Way".
  const nameStart = match.start - Number(words[match.start - 1] === 'drive');
  const nameEnd = match.end + Number(words[match.end] === 'junior');
  const preDirectional = getDirectional(words[nameStart - 1]);
  const start = preDirectional ? nameStart - 1 : nameStart;
  const suffixWords = getSuffixWords(words, nameEnd);
  const suffixEnd = nameEnd + suffixWords.length;
  const postDirectional = getDirectional(words[suffixEnd]);
  return {
    start,
    end: postDirectional ? suffixEnd + 1 : suffixEnd,
    nameKey: match.term,
    isExact: match.isExact,
    isOtherStreet,
    ...readHouse(words, start),
    preDirectional,
    suffix: suffixWords.join(''),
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
