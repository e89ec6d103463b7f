import {replaceNumberWords} from './numbers';
import {parseAddress} from './parseAddress';
import {splitWords, tokenize} from './tokenize';
import type {SearchableProperty} from './types';

/** "St" and "Dr" at the start of a name are titles, not suffixes. */
const TITLES: ReadonlyMap<string, string> = new Map([
  ['street', 'saint'],
  ['drive', 'doctor'],
]);

/**
 * Returns the text that typed search scans: each word of the name and the
 * street, as written and normalized, with a space on both sides.
 */
export function buildSearchKey({name, street}: SearchableProperty): string {
  const nameWords = replaceNumberWords(tokenize(name));
  const address = parseAddress(street);
  const words = new Set([
    ...splitWords(`${name} ${street}`),
    ...nameWords,
    address.houseNumber,
    address.preDirectional,
    ...address.nameWords,
    address.suffix,
    address.postDirectional,
    TITLES.get(nameWords.find(word => word !== 'the') ?? ''),
    TITLES.get(address.nameWords[0] ?? ''),
  ]);
  return ` ${[...words].filter(Boolean).join(' ')} `;
}
