import type {Property} from '@/api/types';

const NUMBER_WIDTH = 10;

/** Ignores case and accents, and orders "Building 2" before "Building 10". */
function buildSortKey({name, street, id}: Property): string {
  const text = `${name}\n${street}`
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'));
  return `${text}\n${id}`;
}

/** Sorts by name, then street, identically on every device and locale. */
export function sortProperties<T extends Property>(
  properties: readonly T[],
): T[] {
  return properties
    .map(property => ({property, key: buildSortKey(property)}))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({property}) => property);
}
