/** Each field and the headers that denote it; the first is the OpenAddresses name. */
const HEADERS = {
  longitude: ['lon', 'lng', 'long', 'longitude'],
  latitude: ['lat', 'latitude'],
  number: ['number', 'housenumber'],
  street: ['street', 'streetname'],
  unit: ['unit'],
  city: ['city'],
  postcode: ['postcode', 'postalcode', 'zip', 'zipcode'],
};

export type Field = keyof typeof HEADERS;

/** One input record as text. An absent field is the empty string. */
export type AddressRow = Record<Field, string>;

const FIELDS = Object.keys(HEADERS) as Field[];

/** Ignores case, spaces and punctuation, so "Post Code" denotes `postcode`. */
export function findField(header: string): Field | undefined {
  const name = header.toLowerCase().replace(/[^a-z]/g, '');
  return FIELDS.find(field => HEADERS[field].includes(name));
}

export function getColumnName(field: Field): string {
  return String(HEADERS[field][0]).toUpperCase();
}

function cleanText(value: unknown): string {
  return String(value ?? '')
    .normalize()
    .replace(/’/g, "'")
    .replace(/[\s\0]+/g, ' ')
    .trim();
}

/** Undoes a spreadsheet's formatting of an integer: "1,250", "1.250", "1 250" and "1250.0". */
function removeNumberFormat(text: string): string {
  return text
    .replace(/^(\d{1,2})[,. ](\d{3})(?!\d)/, '$1$2')
    .replace(/^(\d+)[.,]0+$/, '$1');
}

/** A spreadsheet saves the ZIP code 01234 as 1234. */
function restoreLeadingZeros(postcode: string): string {
  return /^\d{3,4}$/.test(postcode) ? postcode.padStart(5, '0') : postcode;
}

export function createRow(getValue: (field: Field) => unknown): AddressRow {
  return {
    longitude: cleanText(getValue('longitude')),
    latitude: cleanText(getValue('latitude')),
    number: removeNumberFormat(cleanText(getValue('number'))),
    street: cleanText(getValue('street')),
    unit: cleanText(getValue('unit')),
    city: cleanText(getValue('city')),
    postcode: restoreLeadingZeros(
      removeNumberFormat(cleanText(getValue('postcode'))),
    ),
  };
}
