import {ADDRESS_INDEX_FORMAT_VERSION} from '@/search/lookUpAddress';
import {getStreetNameKey, parseStreet} from '@/search/parseAddress';
import {splitWords} from '@/search/tokenize';
import type {
  AddressIndexData,
  AddressIndexStreet,
} from '@/services/AddressIndexData';

import {
  parseAddressPoint,
  type AddressPoint,
  type Area,
  type SkipReason,
} from './addressPoints';
import type {AddressRow} from './addressRows';
import {collapseUnits, compareText} from './collapseUnits';
import {formatDisplayCase} from './formatDisplayCase';

interface StreetGroup {
  street: string;
  city: string;
  postcode: string;
  points: AddressPoint[];
}

export interface BuildResult {
  index: AddressIndexData;
  keptRowCount: number;
  skippedRowCounts: Map<SkipReason, number>;
}

function sortValuesByKey<V>(map: Map<string, V>): V[] {
  return [...map]
    .sort(([first], [second]) => compareText(first, second))
    .map(([, value]) => value);
}

function getGroupKey({street, city, postcode}: StreetGroup): string {
  const {preDirectional, nameWords, suffix, postDirectional} =
    parseStreet(street);
  return [
    nameWords.join(''),
    suffix,
    preDirectional,
    postDirectional,
    splitWords(city),
    postcode,
  ].join('\n');
}

/** Merges the groups whose street and city differ in spelling only, and sorts them. */
function mergeSpellings(
  groupsBySpelling: Map<string, StreetGroup>,
): StreetGroup[] {
  const groupsByKey = new Map<string, StreetGroup>();
  for (const group of sortValuesByKey(groupsBySpelling)) {
    const key = getGroupKey(group);
    const earlierGroup = groupsByKey.get(key);
    groupsByKey.set(
      key,
      earlierGroup
        ? {...earlierGroup, points: earlierGroup.points.concat(group.points)}
        : group,
    );
  }
  return sortValuesByKey(groupsByKey);
}

function createIndexStreet({
  street,
  city,
  postcode,
  points,
}: StreetGroup): AddressIndexStreet {
  const sites = collapseUnits(points);
  return {
    nameKey: getStreetNameKey(parseStreet(street).nameWords),
    street: formatDisplayCase(street),
    city: formatDisplayCase(city),
    postcode,
    houseNumbers: sites.map(site => site.houseNumber),
    latitudes: sites.map(site => site.latitude),
    longitudes: sites.map(site => site.longitude),
  };
}

/** Builds the index from the rows inside `area`, or from all rows. Row order has no effect. */
export async function buildAddressIndex(
  rows: AsyncIterable<AddressRow> | Iterable<AddressRow>,
  area?: Area,
): Promise<BuildResult> {
  const groupsBySpelling = new Map<string, StreetGroup>();
  const skippedRowCounts = new Map<SkipReason, number>();
  let keptRowCount = 0;
  for await (const row of rows) {
    const point = parseAddressPoint(row, area);
    if (typeof point === 'string') {
      skippedRowCounts.set(point, (skippedRowCounts.get(point) ?? 0) + 1);
      continue;
    }
    const {street, city, postcode} = row;
    const spelling = [street, city, postcode].join('\n');
    const group = groupsBySpelling.get(spelling) ?? {
      street,
      city,
      postcode,
      points: [],
    };
    group.points.push(point);
    groupsBySpelling.set(spelling, group);
    keptRowCount += 1;
  }
  const streets = mergeSpellings(groupsBySpelling).map(createIndexStreet);
  return {
    index: {formatVersion: ADDRESS_INDEX_FORMAT_VERSION, streets},
    keptRowCount,
    skippedRowCounts,
  };
}
