import type {PropertyUpdate} from '@/api/types';

export type FieldName = keyof PropertyUpdate;

/** A group is saved whole, so that one manager's street never gets another's pin. */
const FIELD_GROUPS: readonly FieldName[][] = [
  ['name'],
  ['type'],
  ['street', 'lat', 'lng'],
  ['city'],
  ['postcode'],
  ['notes'],
  ['mapImagePath'],
];

/** Returns the fields of every group in which fields differs from baseFields. */
export function listChangedFields(
  baseFields: PropertyUpdate,
  fields: PropertyUpdate,
): FieldName[] {
  return FIELD_GROUPS.filter(group =>
    group.some(name => fields[name] !== baseFields[name]),
  ).flat();
}

/** Takes the fields in changedNames from fields, and the others from latestFields. */
export function mergeFields(
  latestFields: PropertyUpdate,
  fields: PropertyUpdate,
  changedNames: ReadonlySet<FieldName>,
): PropertyUpdate {
  const entries = FIELD_GROUPS.flat().map(name => [
    name,
    changedNames.has(name) ? fields[name] : latestFields[name],
  ]);
  return Object.fromEntries(entries);
}
