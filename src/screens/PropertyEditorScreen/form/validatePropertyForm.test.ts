import {BLANK_FORM_VALUES} from './propertyFormValues';
import {validatePropertyForm} from './validatePropertyForm';

const DELIVERY_AREA = {lat: 37.87, lng: -122.27, radiusKm: 15};

function getInvalidFields(values, deliveryArea = DELIVERY_AREA) {
  const messages = validatePropertyForm(
    {...BLANK_FORM_VALUES, name: 'Elm', street: '1 Elm St', ...values},
    deliveryArea,
  );
  return Object.keys(messages).filter(name => messages[name] !== undefined);
}

it('requires only the name and the street', () => {
  expect(getInvalidFields(BLANK_FORM_VALUES)).toEqual(['name', 'street']);
});

it('refuses a name of one character between spaces', () => {
  expect(getInvalidFields({name: ' A '})).toEqual(['name']);
});

describe.each([
  ['name', 80],
  ['gateCode', 20],
  ['street', 200],
  ['city', 100],
  ['postcode', 20],
  ['notes', 500],
])('%s', (name, maxLength) => {
  it(`accepts ${maxLength} code points`, () => {
    expect(getInvalidFields({[name]: '🏠'.repeat(maxLength)})).toEqual([]);
  });

  it(`refuses ${maxLength + 1} characters`, () => {
    expect(getInvalidFields({[name]: 'a'.repeat(maxLength + 1)})).toEqual([
      name,
    ]);
  });

  it('refuses a control character', () => {
    expect(getInvalidFields({[name]: 'a\u0007b'})).toEqual([name]);
  });
});

it('refuses a lone surrogate', () => {
  expect(getInvalidFields({name: 'Elm\ud83c'})).toEqual(['name']);
});

it('accepts line breaks and tabs in the notes', () => {
  expect(getInvalidFields({notes: 'Office\r\n\tby the pool'})).toEqual([]);
});

it.each([
  ['37.87', '', ['longitude']],
  ['', '-122.27', ['latitude']],
  ['north', '-122.27', ['latitude']],
  ['-122.27', '37.87', ['latitude']],
  ['37.87', '122.27', ['latitude', 'longitude']],
  ['0', '0', ['latitude', 'longitude']],
  ['38.00', '-122.27', []],
  ['38.01', '-122.27', ['latitude', 'longitude']],
])('validates the position "%s", "%s"', (latitude, longitude, expected) => {
  expect(getInvalidFields({latitude, longitude})).toEqual(expected);
});

it('leaves the delivery area to the server while it is unknown', () => {
  expect(getInvalidFields({latitude: '1', longitude: '1'}, null)).toEqual([]);
});
