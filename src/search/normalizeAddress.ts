import {getStreetNameKey, parseAddress} from './parseAddress';

/** Returns a key that is equal for two spellings of one address. The unit is ignored. */
export function normalizeAddress(street: string): string {
  const address = parseAddress(street);
  return [
    address.houseNumber + address.houseLetter,
    address.preDirectional,
    getStreetNameKey(address.nameWords),
    address.suffix,
    address.postDirectional,
  ]
    .filter(Boolean)
    .join(' ');
}
