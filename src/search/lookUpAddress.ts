import type {
  AddressIndexData,
  AddressIndexStreet,
} from '@/services/AddressIndexData';

import {isInLocality, separateCity, separatePostcode} from './locality';
import {
  getStreetNameKey,
  parseAddress,
  parseStreet,
  type Address,
  type Street,
} from './parseAddress';

export const ADDRESS_INDEX_FORMAT_VERSION = 1;

const QUALIFIERS = ['preDirectional', 'suffix', 'postDirectional'] as const;

export interface AddressMatch {
  street: string;
  city: string;
  postcode: string;
  lat: number;
  lng: number;
}

/** An omitted directional or suffix matches any, unless a street exists exactly as typed. */
function findStreets(
  data: AddressIndexData,
  query: Street,
): AddressIndexStreet[] {
  const nameKey = getStreetNameKey(query.nameWords);
  const compatibleStreets: AddressIndexStreet[] = [];
  const equalStreets: AddressIndexStreet[] = [];
  for (const entry of data.streets.filter(
    street => street.nameKey === nameKey,
  )) {
    const street = parseStreet(entry.street);
    const differences = QUALIFIERS.filter(part => query[part] !== street[part]);
    if (differences.length === 0) {
      equalStreets.push(entry);
    } else if (differences.every(part => query[part] === '')) {
      compatibleStreets.push(entry);
    }
  }
  return equalStreets.length > 0 ? equalStreets : compatibleStreets;
}

function isSameHouseNumber(houseNumber: string, query: Address): boolean {
  if (parseInt(houseNumber, 10) !== parseInt(query.houseNumber, 10)) {
    return false;
  }
  const address = parseAddress(houseNumber);
  return (
    address.houseNumber === query.houseNumber &&
    address.houseLetter === query.houseLetter
  );
}

/** Puts a comma before the postcode and before any of the index's cities. */
function separateLocality(data: AddressIndexData, text: string): string {
  const cities = new Set(data.streets.map(({city}) => city));
  return separatePostcode([...cities].reduce(separateCity, text));
}

/** Finds a typed street address in the index. No part is matched inexactly. */
export function lookUpAddress(
  data: AddressIndexData,
  street: string,
): AddressMatch[] {
  if (data.formatVersion !== ADDRESS_INDEX_FORMAT_VERSION) {
    throw new Error(
      `Address index formatVersion must be ${ADDRESS_INDEX_FORMAT_VERSION}, got ${data.formatVersion}`,
    );
  }
  const text = separateLocality(data, street);
  const query = parseAddress(text);
  const streets = findStreets(data, query).filter(entry =>
    isInLocality(text, entry),
  );
  return streets.flatMap(entry =>
    entry.houseNumbers.flatMap((houseNumber, index) => {
      const lat = entry.latitudes[index];
      const lng = entry.longitudes[index];
      if (
        lat === undefined ||
        lng === undefined ||
        !isSameHouseNumber(houseNumber, query)
      ) {
        return [];
      }
      const {city, postcode} = entry;
      return {
        street: `${houseNumber} ${entry.street}`,
        city,
        postcode,
        lat,
        lng,
      };
    }),
  );
}
