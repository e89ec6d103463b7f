import {distance} from 'fastest-levenshtein';

import {compareStreet} from './compareStreet';
import {readHouseNumbers} from './houseNumbers';
import {isNumberPart, isOrdinal} from './numbers';
import {CORRECTION_WORDS, isStopWord} from './stopWords';
import type {StreetMention} from './streetMentions';
import {HOUSE_NUMBER_WEIGHT, toCandidateScore} from './thresholds';
import type {PropertyScore} from './types';
import type {IndexedProperty, VoiceIndex} from './voiceIndex';

/** Ranks a house number with one misheard digit above the rest of its street. */
const NEAR_HOUSE_NUMBER_WEIGHT = 0.5;
/** A directional, a name and a suffix. */
const STREET_WORD_COUNT = 3;

function getHouseNumberWeight(
  mention: StreetMention,
  entry: IndexedProperty<unknown>,
): number {
  const isLetterMatch =
    mention.houseLetter === '' ||
    mention.houseLetter === entry.address.houseLetter;
  if (
    isLetterMatch &&
    mention.houseNumbers.some(({digits}) => entry.houseNumbers.includes(digits))
  ) {
    return HOUSE_NUMBER_WEIGHT;
  }
  const isNear = mention.houseNumbers.some(
    ({digits}) => distance(digits, entry.address.houseNumber) <= 1,
  );
  return isNear ? NEAR_HOUSE_NUMBER_WEIGHT : 0;
}

/** True if the house number can be the start of a street name: "twenty fifth" as 20 5th and as 25th. */
function isInsideStreetName(
  mention: StreetMention,
  mentions: readonly StreetMention[],
): boolean {
  return mentions.some(
    other =>
      other.houseNumbers.length === 0 &&
      other.end === mention.end &&
      mention.houseNumbers.every(({start}) => start >= other.start),
  );
}

function scoreMention<T>(
  words: readonly string[],
  mention: StreetMention,
  entry: IndexedProperty<T>,
  isUncertain: boolean,
): PropertyScore<T> {
  const street = compareStreet(words, mention, entry);
  const houseNumberWeight = getHouseNumberWeight(mention, entry);
  const spokenWeight =
    street.spokenWeight +
    (mention.houseNumbers.length > 0 ? HOUSE_NUMBER_WEIGHT : 0);
  const overlap = (street.matchedWeight + houseNumberWeight) / spokenWeight;
  const isAddressMatch =
    houseNumberWeight === HOUSE_NUMBER_WEIGHT &&
    !street.isContradicted &&
    !isUncertain;
  return {
    property: entry.property,
    score: isAddressMatch ? overlap : toCandidateScore(overlap),
    canOpen: isAddressMatch && !mention.isOtherStreet,
  };
}

/** Scores the properties on each mentioned street. */
export function scoreStreets<T>(
  index: VoiceIndex<T>,
  words: readonly string[],
  mentions: readonly StreetMention[],
): PropertyScore<T>[] {
  return mentions.flatMap(mention => {
    const isCorrected = words
      .slice(mention.end)
      .some(word => CORRECTION_WORDS.has(word));
    const isUncertain = isCorrected || isInsideStreetName(mention, mentions);
    const entries = index.entriesByStreetName.get(mention.nameKey) ?? [];
    return entries.map(entry =>
      scoreMention(words, mention, entry, isUncertain),
    );
  });
}

function scoreHouseNumber<T>(
  streetWords: readonly string[],
  {property, address}: IndexedProperty<T>,
): PropertyScore<T> {
  const ownWords = [
    address.preDirectional,
    ...address.nameWords,
    address.suffix,
    address.postDirectional,
  ];
  const matchedCount = streetWords.filter(word =>
    ownWords.includes(word),
  ).length;
  const overlap =
    (HOUSE_NUMBER_WEIGHT + matchedCount) /
    (HOUSE_NUMBER_WEIGHT + streetWords.length);
  return {property, score: toCandidateScore(overlap), canOpen: false};
}

/** Scores the properties with a spoken house number, for a street that was omitted or misheard. */
export function scoreHouseNumbers<T>(
  index: VoiceIndex<T>,
  words: readonly string[],
): PropertyScore<T>[] {
  return words.flatMap((_, wordIndex) => {
    const end = wordIndex + 1;
    const streetWords = words.slice(end, end + STREET_WORD_COUNT);
    if (isNumberPart(words, end) && !streetWords.slice(0, 2).some(isOrdinal)) {
      return [];
    }
    const namingWords = streetWords.filter(word => !isStopWord(word));
    return readHouseNumbers(words, end)
      .flatMap(({digits}) => index.entriesByHouseNumber.get(digits) ?? [])
      .map(entry => scoreHouseNumber(namingWords, entry));
  });
}
