import {doubleMetaphone} from 'double-metaphone';
import {distance} from 'fastest-levenshtein';

/** A phonetic key with this many consonants or fewer is shared by unrelated words. */
const MAX_SHORT_KEY_LENGTH = 3;
const MIN_ONE_EDIT_LENGTH = 7;
const MIN_TWO_EDIT_LENGTH = 10;
const MIN_FINAL_STOP_LENGTH = 6;
const MIN_PLURAL_LENGTH = 5;

/**
 * Double Metaphone drops an initial W or Y, so it is restored: "Westlake" is
 * not "Eastlake". A final stop after N is hard to hear, so "Warren" and
 * "warrant" share a key.
 */
export function getPhoneticKey(word: string): string {
  const [metaphoneKey] = doubleMetaphone(word);
  const glide = /^(w(?=h?[aeiouy])|y(?=[aeiou]))/.exec(word)?.[0] ?? '';
  const phoneticKey = glide + metaphoneKey;
  return word.length < MIN_FINAL_STOP_LENGTH
    ? phoneticKey
    : phoneticKey.replace(/N[TK]$/, 'N');
}

/** Gives one spelling to letters that sound the same: "Catherine" becomes "katherine". */
function simplifySpelling(word: string): string {
  return word
    .replace(/^w(?=r)|^k(?=n)|(?<=i)gh/g, '')
    .replace(/ph/g, 'f')
    .replace(/ck|c(?![ehiy])/g, 'k')
    .replace(/z/g, 's')
    .replace(/(ie|ey)$|(?!^)y/g, 'i');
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
    phoneticKey.replace(/^[wy]?A/, '').length <= MAX_SHORT_KEY_LENGTH;
  if (isShortKey && getFirstVowel(first) !== getFirstVowel(second)) {
    return false;
  }
  const firstSpelling = simplifySpelling(first);
  const secondSpelling = simplifySpelling(second);
  const length = Math.max(firstSpelling.length, secondSpelling.length);
  return distance(firstSpelling, secondSpelling) <= Math.max(2, length / 3);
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
