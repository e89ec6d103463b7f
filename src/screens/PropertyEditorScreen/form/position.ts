import {getDistance} from 'geolib';

import type {DeliveryArea} from '@/api/types';
import {normalizeAddress} from '@/search/normalizeAddress';
import type {Coordinates} from '@/services/PinMapView';

export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;

/** About one meter. */
const COORDINATE_DECIMAL_COUNT = 5;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

export interface PositionText {
  latitude: string;
  longitude: string;
}

/** Accepts a decimal comma and a typographic minus. Returns null unless text is a number within ±maxDegrees. */
export function parseCoordinate(
  text: string,
  maxDegrees: number,
): number | null {
  const decimal = text.trim().replace(',', '.').replace(/^[−–]/, '-');
  const degrees = Number(decimal);
  return DECIMAL_PATTERN.test(decimal) && Math.abs(degrees) <= maxDegrees
    ? degrees
    : null;
}

export function parsePosition(text: PositionText): Coordinates | null {
  const lat = parseCoordinate(text.latitude, MAX_LATITUDE);
  const lng = parseCoordinate(text.longitude, MAX_LONGITUDE);
  return lat === null || lng === null ? null : {lat, lng};
}

export function formatPosition(position: Coordinates | null): PositionText {
  return {
    latitude: position?.lat.toFixed(COORDINATE_DECIMAL_COUNT) ?? '',
    longitude: position?.lng.toFixed(COORDINATE_DECIMAL_COUNT) ?? '',
  };
}

/** Returns the message for the user if position is outside deliveryArea. With no known area, the API decides. */
export function validateDeliveryArea(
  position: Coordinates | null,
  deliveryArea: DeliveryArea | null,
): string | undefined {
  if (position === null || deliveryArea === null) {
    return undefined;
  }
  const distanceKm = getDistance(position, deliveryArea) / 1000;
  if (distanceKm <= deliveryArea.radiusKm) {
    return undefined;
  }
  return `This position is outside your store's ${deliveryArea.radiusKm} km delivery area. Move the pin, or check the numbers and their minus signs.`;
}

/** Whether the position was set for an address other than the current street. */
export function isPositionStale(
  values: PositionText & {street: string; positionStreet: string},
): boolean {
  return (
    parsePosition(values) !== null &&
    values.positionStreet.trim() !== '' &&
    normalizeAddress(values.positionStreet) !== normalizeAddress(values.street)
  );
}
