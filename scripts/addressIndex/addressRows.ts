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

export function createRow(getValue: (field: Field) => unknown): AddressRow {
  const row: Partial<AddressRow> = {};
  for (const field of FIELDS) {
    row[field] = String(getValue(field) ?? '')
      .replace(/\s+/g, ' ')
      .trim();
  }
  return row as AddressRow;
}
