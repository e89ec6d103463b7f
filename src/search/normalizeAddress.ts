import {getStreetNameKey, parseAddress, type Street} from './parseAddress';

/** Returns a key that is equal for two spellings of one street. */
export function formatStreetKey({
  preDirectional,
  nameWords,
  suffix,
  postDirectional,
}: Street): string {
  return [preDirectional, getStreetNameKey(nameWords), suffix, postDirectional]
    .filter(Boolean)
    .join(' ');
}

/** Returns a key that is equal for two spellings of one address. The unit is ignored. */
export function normalizeAddress(street: string): string {
  const address = parseAddress(street);
  return `${address.houseNumber}${address.houseLetter} ${formatStreetKey(address)}`.trim();
}
