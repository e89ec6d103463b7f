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

/**
 * Returns the phrases that the recognizer should favor. Street names come
 * first, the most used at the top, because each serves several properties.
 */
export function getContextualStrings(
  properties: readonly SearchableProperty[],
): string[] {
  const propertyCounts = new Map<string, number>();
  for (const streetName of properties.map(getSpokenStreetName)) {
    propertyCounts.set(streetName, (propertyCounts.get(streetName) ?? 0) + 1);
  }
  const streetNames = [...propertyCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([streetName]) => streetName);
  const phrases = new Set([
    ...streetNames,
    ...properties.map(({name}) => name),
  ]);
  return [...phrases].filter(Boolean).slice(0, MAX_STRING_COUNT);
}
