import {isNumber, isNumeral, isOrdinal} from './numbers';
import {isStopWord} from './stopWords';
import type {StreetMention} from './streetMentions';
import {isSuffix, isUnitDesignator} from './vocabulary';
import type {IndexedProperty} from './voiceIndex';

/** The weight of a word that matches by sound or spelling only. */
export const INEXACT_WEIGHT = 0.85;

export interface StreetComparison {
  matchedWeight: number;
  spokenWeight: number;
  isContradicted: boolean;
}

/** True if the words after the mention make it a longer name, as "Oak Hill Rd" does for "Oak". */
function continuesStreetName(
  words: readonly string[],
  mention: StreetMention,
  {cityWords, name}: IndexedProperty<unknown>,
): boolean {
  const nextWord = words[mention.end];
  if (nextWord === undefined || nextWord === cityWords[0]) {
    return false;
  }
  if (mention.suffix !== '' || mention.postDirectional !== '') {
    return (
      isSuffix(nextWord) &&
      nextWord !== name.words[0] &&
      mention.postDirectional === ''
    );
  }
  if (isNumber(nextWord)) {
    return isNumeral(mention.nameKey.slice(-1)) || isOrdinal(nextWord);
  }
  return !isStopWord(nextWord) && !isUnitDesignator(nextWord);
}

/** Compares the spoken parts of a street with a property's. An omitted part is not counted. */
export function compareStreet(
  words: readonly string[],
  mention: StreetMention,
  entry: IndexedProperty<unknown>,
): StreetComparison {
  const {address, cityWords} = entry;
  const hasEqualSuffix =
    mention.suffix !== '' && mention.suffix === address.suffix;
  // The suffix identifies the street, so "Main Street North" can mean "N Main St".
  const compareDirectional = (
    spoken: string,
    own: string,
    opposite: string,
  ): boolean =>
    spoken === own || (hasEqualSuffix && own === '' && spoken === opposite);
  const startsCityName =
    mention.postDirectional === cityWords[0] &&
    words[mention.end] === cityWords[1];

  const results: boolean[] = [];
  if (mention.preDirectional !== '') {
    results.push(
      compareDirectional(
        mention.preDirectional,
        address.preDirectional,
        address.postDirectional,
      ),
    );
  }
  if (mention.suffix !== '') {
    results.push(hasEqualSuffix);
  }
  if (mention.postDirectional !== '' && !startsCityName) {
    results.push(
      compareDirectional(
        mention.postDirectional,
        address.postDirectional,
        address.preDirectional,
      ),
    );
  }
  if (continuesStreetName(words, mention, entry)) {
    results.push(false);
  }
  return {
    matchedWeight:
      (mention.isExact ? 1 : INEXACT_WEIGHT) + results.filter(Boolean).length,
    spokenWeight: 1 + results.length,
    isContradicted: results.includes(false),
  };
}
