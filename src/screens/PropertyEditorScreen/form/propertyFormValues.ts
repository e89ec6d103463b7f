import type {Property, PropertyType, PropertyUpdate} from '@/api/types';
import type {LocalImage} from '@/services/ImagePicker';

import {parsePosition} from './position';

export interface PropertyFormValues {
  name: string;
  /** Sent for a new property only. */
  gateCode: string;
  type: PropertyType;
  street: string;
  city: string;
  postcode: string;
  latitude: string;
  longitude: string;
  /** The value of street when the position was last set. */
  positionStreet: string;
  mapImagePath: string | null;
  /** Uploaded on save, and then replaces mapImagePath. */
  pickedImage: LocalImage | null;
  notes: string;
}

export type TextFieldName = Exclude<
  keyof PropertyFormValues,
  'type' | 'positionStreet' | 'mapImagePath' | 'pickedImage'
>;

export const BLANK_FORM_VALUES: PropertyFormValues = {
  name: '',
  gateCode: '',
  type: 'apartment',
  street: '',
  city: '',
  postcode: '',
  latitude: '',
  longitude: '',
  positionStreet: '',
  mapImagePath: null,
  pickedImage: null,
  notes: '',
};

export function buildFormValues(property: Property): PropertyFormValues {
  const {name, type, street, city, postcode, mapImagePath, notes} = property;
  return {
    ...BLANK_FORM_VALUES,
    name,
    type,
    street,
    city,
    postcode,
    // Not rounded, so that an untouched position is saved unchanged.
    latitude: String(property.lat ?? ''),
    longitude: String(property.lng ?? ''),
    positionStreet: street,
    mapImagePath,
    notes,
  };
}

export function buildPropertyUpdate(
  values: PropertyFormValues,
): PropertyUpdate {
  const position = parsePosition(values);
  return {
    name: values.name.trim(),
    type: values.type,
    street: values.street.trim(),
    city: values.city.trim(),
    postcode: values.postcode.trim(),
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    notes: values.notes.trim(),
    mapImagePath: values.mapImagePath,
  };
}
