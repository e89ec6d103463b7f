import {isNumeral} from './numbers';
import {parseAddress} from './parseAddress';
import type {SearchableProperty} from './types';

/** Apple's documented limit for `contextualStrings`. */
const MAX_STRING_COUNT = 100;

function getSpokenStreetName({street}: SearchableProperty): string {
  const {nameWords} = parseAddress(street);
  return nameWords.some(isNumeral)
    ? ''
    : nameWords
        .join(' ')
        .replace(/^street /, 'saint ')
        .replace(/^drive /, 'doctor ');
}

/** Returns the distinct street names, the most used first. Numbered streets need no hint. */
function rankStreetNames(properties: readonly SearchableProperty[]): string[] {
  const propertyCounts = new Map<string, number>();
  for (const streetName of properties
    .map(getSpokenStreetName)
    .filter(Boolean)) {
    propertyCounts.set(streetName, (propertyCounts.get(streetName) ?? 0) + 1);
  }
  return [...propertyCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([streetName]) => streetName);
}

/** Returns the phrases that the recognizer should favor. Streets and names share the limit equally. */
export function getContextualStrings(
  properties: readonly SearchableProperty[],
): string[] {
  const names = [...new Set(properties.map(({name}) => name))];
  const streetCount = Math.max(
    MAX_STRING_COUNT / 2,
    MAX_STRING_COUNT - names.length,
  );
  return [...rankStreetNames(properties).slice(0, streetCount), ...names].slice(
    0,
    MAX_STRING_COUNT,
  );
}
