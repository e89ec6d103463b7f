import {separateCity} from './locality';
import {expandHouseNumber} from './houseNumberRanges';
import {addTerm, appendValue, createLexicon, type Lexicon} from './lexicon';
import {isNumeral} from './numbers';
import {getStreetNameKey, parseAddress, type Address} from './parseAddress';
import {parseName, type PropertyName} from './parseName';
import {tokenize} from './tokenize';
import type {SearchableProperty} from './types';
import {isDirectional, isLetter} from './vocabulary';

export interface IndexedProperty<T> {
  property: T;
  type: SearchableProperty['type'];
  name: PropertyName;
  address: Address;
  streetNameKey: string;
  houseNumbers: string[];
  cityWords: string[];
}

export interface VoiceIndex<T> {
  lexicon: Lexicon;
  entriesByHouseNumber: Map<string, IndexedProperty<T>[]>;
  entriesByStreetName: Map<string, IndexedProperty<T>[]>;
  entriesByStreetWord: Map<string, IndexedProperty<T>[]>;
  entriesByNameTerm: Map<string, IndexedProperty<T>[]>;
  /** The other words of street names that hold a number: "highway" for "Highway 101". */
  mixedStreetWords: Set<string>;
}

function parseProperty<T extends SearchableProperty>(
  property: T,
): IndexedProperty<T> {
  const address = parseAddress(separateCity(property.street, property.city));
  const cityWords = tokenize(property.city);
  return {
    property,
    type: property.type,
    name: parseName(property.name, cityWords),
    address,
    streetNameKey: getStreetNameKey(address.nameWords),
    houseNumbers: expandHouseNumber(address.houseNumber),
    cityWords,
  };
}

function addEntry<T>(index: VoiceIndex<T>, entry: IndexedProperty<T>): void {
  const {name, address, streetNameKey} = entry;
  for (const houseNumber of entry.houseNumbers) {
    appendValue(index.entriesByHouseNumber, houseNumber, entry);
  }

  const needsExactMatch = address.nameWords.some(
    word => isNumeral(word) || isLetter(word) || isDirectional(word),
  );
  addTerm(index.lexicon, streetNameKey, !needsExactMatch);
  appendValue(index.entriesByStreetName, streetNameKey, entry);

  for (const word of address.nameWords) {
    appendValue(index.entriesByStreetWord, word, entry);
    if (!isNumeral(word) && address.nameWords.some(isNumeral)) {
      index.mixedStreetWords.add(word);
    }
  }

  for (const {start, end, text, allowsInexactMatch} of name.phrases) {
    addTerm(index.lexicon, text, allowsInexactMatch);
    if (
      name.requiredIndexes.includes(start) ||
      name.requiredIndexes.includes(end - 1)
    ) {
      appendValue(index.entriesByNameTerm, text, entry);
    }
  }
}

/** Parses every property once. The index depends on the properties only, not on gate codes. */
export function buildVoiceIndex<T extends SearchableProperty>(
  properties: readonly T[],
): VoiceIndex<T> {
  const index: VoiceIndex<T> = {
    lexicon: createLexicon(),
    entriesByHouseNumber: new Map(),
    entriesByStreetName: new Map(),
    entriesByStreetWord: new Map(),
    entriesByNameTerm: new Map(),
    mixedStreetWords: new Set(),
  };
  for (const property of properties) {
    addEntry(index, parseProperty(property));
  }
  return index;
}
