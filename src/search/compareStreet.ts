import {getUnitLength} from './namingWords';
import {isNumberPart, isNumeral, readDigits} from './numbers';
import {isStopWordAt} from './stopWords';
import type {StreetMention} from './streetMentions';
import {INEXACT_WEIGHT} from './thresholds';
import {isDirectional, isSuffix, isUnitDesignator} from './vocabulary';
import type {IndexedProperty} from './voiceIndex';

const POSTCODE_LENGTH = 5;

export interface StreetComparison {
  matchedWeight: number;
  spokenWeight: number;
  isContradicted: boolean;
}

function isPostcodeAt(words: readonly string[], start: number): boolean {
  let end = start;
  while (isNumberPart(words, end)) {
    end += 1;
  }
  return readDigits(words.slice(start, end)).length >= POSTCODE_LENGTH;
}

/** True if the words after the mention make it a longer name, as "Oak Hill Rd" does for "Oak". */
function continuesStreetName(
  words: readonly string[],
  mention: StreetMention,
  {cityWords, name}: IndexedProperty<unknown>,
): boolean {
  const {end, nameKey, suffix, postDirectional} = mention;
  const nextWord = words[end];
  if (
    nextWord === undefined ||
    nextWord === cityWords[0] ||
    postDirectional !== ''
  ) {
    return false;
  }
  // "North St" can also be the start of "North St James Ct".
  if (suffix !== '' && !isDirectional(nameKey)) {
    return isSuffix(nextWord) && nextWord !== name.words[0];
  }
  const continuesNumber =
    isNumeral(nameKey.slice(-1)) && isNumberPart(words, end);
  const isOtherWord =
    !isStopWordAt(words, end) &&
    !isUnitDesignator(nextWord) &&
    getUnitLength(words, end) === 0;
  return (continuesNumber || isOtherWord) && !isPostcodeAt(words, end);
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
