import type {DeliveryArea} from '@/api/types';
import {countCharacters} from '@/utils/countCharacters';
import {validateGateCode} from '@/utils/gateCode';

import {
  MAX_LATITUDE,
  MAX_LONGITUDE,
  parseCoordinate,
  parsePosition,
  validateDeliveryArea,
} from './position';
import type {PropertyFormValues, TextFieldName} from './propertyFormValues';

export const MAX_LENGTHS = {
  name: 80,
  street: 200,
  city: 100,
  postcode: 20,
  notes: 500,
};
const MIN_NAME_LENGTH = 2;
/** Control characters and lone surrogates, which the API refuses. */
const HIDDEN_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}]/u;

function validateText(text: string, maxLength: number): string | undefined {
  if (countCharacters(text) > maxLength) {
    return `Use at most ${maxLength} characters`;
  }
  if (HIDDEN_CHARACTER_PATTERN.test(text.trim())) {
    return 'This text has a hidden character. Clear it and type it again.';
  }
  return undefined;
}

function validateName(name: string): string | undefined {
  return countCharacters(name) < MIN_NAME_LENGTH
    ? `Enter a name of ${MIN_NAME_LENGTH} to ${MAX_LENGTHS.name} characters`
    : validateText(name, MAX_LENGTHS.name);
}

function validateStreet(street: string): string | undefined {
  return street.trim() === ''
    ? 'Enter the street address'
    : validateText(street, MAX_LENGTHS.street);
}

function validateCoordinate(
  text: string,
  otherText: string,
  maxDegrees: number,
): string | undefined {
  if (text.trim() === '') {
    return otherText.trim() === ''
      ? undefined
      : 'Enter both latitude and longitude, or leave both blank';
  }
  return parseCoordinate(text, maxDegrees) === null
    ? `Enter a number from -${maxDegrees} to ${maxDegrees}`
    : undefined;
}

/** Returns each field's message for the user, or undefined for a valid field. */
export function validatePropertyForm(
  values: PropertyFormValues,
  deliveryArea: DeliveryArea | null,
): Record<TextFieldName, string | undefined> {
  const {latitude, longitude} = values;
  const areaMessage = validateDeliveryArea(parsePosition(values), deliveryArea);
  return {
    name: validateName(values.name),
    gateCode: validateGateCode(values.gateCode),
    street: validateStreet(values.street),
    city: validateText(values.city, MAX_LENGTHS.city),
    postcode: validateText(values.postcode, MAX_LENGTHS.postcode),
    latitude:
      validateCoordinate(latitude, longitude, MAX_LATITUDE) ?? areaMessage,
    longitude:
      validateCoordinate(longitude, latitude, MAX_LONGITUDE) ?? areaMessage,
    notes: validateText(
      values.notes.replace(/[\t\n\r]/g, ' '),
      MAX_LENGTHS.notes,
    ),
  };
}
