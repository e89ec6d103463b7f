import type {DeliveryArea, PropertyUpdate} from '@/api/types';

import {HttpError} from './HttpError';

const KILOMETERS_PER_DEGREE = 111.2;

function assertField(field: string, isValid: boolean): void {
  if (!isValid) {
    throw new HttpError('invalid_field', {field});
  }
}

function parseText(
  field: string,
  value: unknown,
  minLength: number,
  maxLength: number,
): string {
  assertField(field, typeof value === 'string');
  const text = (value as string).trim();
  const {length} = [...text];
  assertField(field, length >= minLength && length <= maxLength);
  return text;
}

/** Access and manager codes compare case-insensitively. */
export function parseUnlockCode(value: unknown): string {
  const code = parseText('code', value, 6, 12);
  assertField('code', /^[a-z0-9]+$/i.test(code));
  return code.toUpperCase();
}

export function parseGateCode(field: string, value: unknown): string {
  const code = parseText(field, value, 0, 20);
  assertField(field, !/[\p{Cc}\p{Cf}\p{Cs}\p{Zl}\p{Zp}]/u.test(code));
  return code;
}

function isInsideArea(lat: number, lng: number, area: DeliveryArea): boolean {
  const longitudeScale = Math.cos((area.lat * Math.PI) / 180);
  const degrees = Math.hypot(lat - area.lat, (lng - area.lng) * longitudeScale);
  return degrees * KILOMETERS_PER_DEGREE <= area.radiusKm;
}

export function parsePropertyFields(
  body: PropertyUpdate,
  deliveryArea: DeliveryArea,
): Required<PropertyUpdate> {
  const {type, lat = null, lng = null, mapImagePath = null} = body;
  assertField('type', type === 'apartment' || type === 'hotel');
  assertField('lat', (lat === null) === (lng === null));
  if (lat !== null && lng !== null && !isInsideArea(lat, lng, deliveryArea)) {
    throw new HttpError('outside_delivery_area', {field: 'lat'});
  }
  return {
    name: parseText('name', body.name, 2, 80),
    type,
    street: parseText('street', body.street, 1, 200),
    city: parseText('city', body.city ?? '', 0, 100),
    postcode: parseText('postcode', body.postcode ?? '', 0, 20),
    lat,
    lng,
    notes: parseText('notes', body.notes ?? '', 0, 500),
    mapImagePath,
  };
}
