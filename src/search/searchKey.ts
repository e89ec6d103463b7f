import {isNumeral, replaceNumberWords} from './numbers';
import {parseAddress} from './parseAddress';
import {TYPE_WORDS} from './parseName';
import {CONNECTORS} from './stopWords';
import {splitWords, tokenize} from './tokenize';
import type {SearchableProperty} from './types';

const TITLES: ReadonlyMap<string, string> = new Map([
  ['street', 'saint'],
  ['drive', 'doctor'],
]);

/** "St" and "Dr" are titles where no name precedes them: "St James", "The Inn at St Clair". */
function findTitle(words: readonly string[]): string | undefined {
  const firstWord = words.find(
    word => !CONNECTORS.has(word) && !TYPE_WORDS.has(word) && !isNumeral(word),
  );
  const laterWord = words.find(
    (word, index) => TITLES.has(word) && CONNECTORS.has(words[index - 1] ?? ''),
  );
  return TITLES.get(laterWord ?? firstWord ?? '');
}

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
    findTitle(nameWords),
    findTitle(address.nameWords),
  ]);
  return ` ${[...words].filter(Boolean).join(' ')} `;
}
