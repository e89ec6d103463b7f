import {compareStreet} from './compareStreet';
import {readHouseNumbers} from './houseNumbers';
import {isNumberPart, isOrdinal} from './numbers';
import {isStopWord} from './stopWords';
import type {StreetMention} from './streetMentions';
import {HOUSE_NUMBER_WEIGHT, toCandidateScore} from './thresholds';
import type {PropertyScore} from './types';
import type {IndexedProperty, VoiceIndex} from './voiceIndex';

function matchesHouseNumber(
  mention: StreetMention,
  entry: IndexedProperty<unknown>,
): boolean {
  return (
    mention.houseNumbers.some(({digits}) =>
      entry.houseNumbers.includes(digits),
    ) &&
    (mention.houseLetter === '' ||
      mention.houseLetter === entry.address.houseLetter)
  );
}

/** True if the house number is also the start of a street name: "twenty fifth" as 20 5th and 25th. */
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
  isAmbiguous: boolean,
): PropertyScore<T> {
  const street = compareStreet(words, mention, entry);
  const isHouseMatch = matchesHouseNumber(mention, entry);
  const overlap =
    (street.matchedWeight + (isHouseMatch ? HOUSE_NUMBER_WEIGHT : 0)) /
    (street.spokenWeight +
      (mention.houseNumbers.length > 0 ? HOUSE_NUMBER_WEIGHT : 0));
  const isAddressMatch = isHouseMatch && !street.isContradicted && !isAmbiguous;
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
    const isAmbiguous = isInsideStreetName(mention, mentions);
    const entries = index.entriesByStreetName.get(mention.nameKey) ?? [];
    return entries.map(entry =>
      scoreMention(words, mention, entry, isAmbiguous),
    );
  });
}

/** Scores the properties with a spoken house number, for a street that was omitted or misheard. */
export function scoreHouseNumbers<T>(
  index: VoiceIndex<T>,
  words: readonly string[],
): PropertyScore<T>[] {
  return words.flatMap((_, wordIndex) => {
    const end = wordIndex + 1;
    if (
      isNumberPart(words, end) &&
      !isOrdinal(words[end]) &&
      !isOrdinal(words[end + 1])
    ) {
      return [];
    }
    const streetWords = words
      .slice(end, end + 3)
      .filter(word => !isStopWord(word));
    return readHouseNumbers(words, end)
      .flatMap(({digits}) => index.entriesByHouseNumber.get(digits) ?? [])
      .map(({property, address}) => {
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
      });
  });
}
