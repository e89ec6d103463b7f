import {doubleMetaphone} from 'double-metaphone';
import {distance} from 'fastest-levenshtein';

/** A phonetic key with this many consonants or fewer is shared by unrelated words. */
const MAX_SHORT_KEY_LENGTH = 3;
const MIN_ONE_EDIT_LENGTH = 7;
const MIN_TWO_EDIT_LENGTH = 10;
const MIN_FINAL_STOP_LENGTH = 6;
const MIN_PLURAL_LENGTH = 5;

/** A final stop after N is hard to hear, so "Warren" and "warrant" share a key. */
export function getPhoneticKey(word: string): string {
  const [phoneticKey] = doubleMetaphone(word);
  return word.length < MIN_FINAL_STOP_LENGTH
    ? phoneticKey
    : phoneticKey.replace(/N[TK]$/, 'N');
}

function removeSilentLetters(word: string): string {
  return word.replace(/^w(?=r)|^k(?=n)|(?<=i)gh/g, '');
}

function getFirstVowel(word: string): string {
  const spelling = word.replace(/(?!^)y/g, 'i').replace(/[iu]r/g, 'er');
  return /[aeiou]/.exec(spelling)?.[0] ?? '';
}

/**
 * Confirms two words that share `phoneticKey`. A key has no vowels, so this
 * keeps "minor" with "miner" and separates it from "manor".
 */
export function isPhoneticMatch(
  first: string,
  second: string,
  phoneticKey: string,
): boolean {
  const isShortKey =
    phoneticKey.replace('A', '').length <= MAX_SHORT_KEY_LENGTH;
  if (isShortKey && getFirstVowel(first) !== getFirstVowel(second)) {
    return false;
  }
  const maxDistance = Math.max(2, first.length / 3, second.length / 3);
  return (
    distance(removeSilentLetters(first), removeSilentLetters(second)) <=
    maxDistance
  );
}

/** True for a plural, or for a long word with one or two different letters. */
export function isSpellingMatch(first: string, second: string): boolean {
  const length = Math.max(first.length, second.length);
  if (length < MIN_ONE_EDIT_LENGTH) {
    return (
      length >= MIN_PLURAL_LENGTH &&
      (first === `${second}s` || second === `${first}s`)
    );
  }
  const maxDistance = length < MIN_TWO_EDIT_LENGTH ? 1 : 2;
  return (
    Math.abs(first.length - second.length) <= maxDistance &&
    distance(first, second) <= maxDistance
  );
}
