import {isPointWithinRadius} from 'geolib';

import {parseAddress} from '@/search/parseAddress';

import type {AddressRow} from './addressRows';

/** Six decimal places of a degree are about 0.1 m. */
const COORDINATE_DECIMAL_COUNT = 6;

interface Position {
  latitude: number;
  longitude: number;
}

export interface Area extends Position {
  radiusKm: number;
}

export interface AddressPoint extends Position {
  houseNumber: string;
  hasUnit: boolean;
}

export type SkipReason =
  | 'no street'
  | 'no house number'
  | 'unreadable house number'
  | 'invalid coordinates'
  | 'outside the radius';

/** Accepts a decimal comma, which cannot be a thousands separator in a coordinate. */
function parseCoordinate(text: string): number {
  const value =
    text === '' ? NaN : Number(text.replace(',', '.').replace('−', '-'));
  return Number(value.toFixed(COORDINATE_DECIMAL_COUNT));
}

/** Sources write 0,0 for an unknown position. */
function isValidPosition({latitude, longitude}: Position): boolean {
  return (
    Math.abs(latitude) <= 90 &&
    Math.abs(longitude) <= 180 &&
    (latitude !== 0 || longitude !== 0)
  );
}

/** Returns one spelling for each house number ("012 a" gives "12A"), or null if `text` is not one. */
function formatHouseNumber(text: string): string | null {
  const numberText = text.replace(/^0+(?=\d)/, '').replace(/ (?=[a-z]$)/i, '');
  if (/^\d+$/.test(numberText)) {
    return numberText;
  }
  const {houseNumber, houseLetter, nameWords} = parseAddress(numberText);
  if (houseNumber === '' || nameWords.length > 0) {
    return null;
  }
  return (
    houseNumber +
    (houseLetter === 'half' ? ' 1/2' : houseLetter.charAt(0).toUpperCase())
  );
}

export function parseAddressPoint(
  row: AddressRow,
  area?: Area,
): AddressPoint | SkipReason {
  if (!/[\p{L}\d]/u.test(row.street)) {
    return 'no street';
  }
  if (/^0*$/.test(row.number)) {
    return 'no house number';
  }
  const position = {
    latitude: parseCoordinate(row.latitude),
    longitude: parseCoordinate(row.longitude),
  };
  if (!isValidPosition(position)) {
    return 'invalid coordinates';
  }
  if (area && !isPointWithinRadius(position, area, area.radiusKm * 1000)) {
    return 'outside the radius';
  }
  const houseNumber = formatHouseNumber(row.number);
  return houseNumber === null
    ? 'unreadable house number'
    : {
        houseNumber,
        hasUnit: row.unit !== '',
        latitude: position.latitude,
        longitude: position.longitude,
      };
}
