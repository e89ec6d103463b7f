import {splitMergedOrdinal} from './mergedOrdinals';
import {parseTranscript, type ParsedTranscript} from './parseTranscript';
import {scoreHouseNumbers, scoreStreets} from './scoreAddresses';
import {scoreNames} from './scoreNames';
import {removeFillers} from './stopWords';
import {toCandidate} from './thresholds';
import {tokenize} from './tokenize';
import type {PropertyScore} from './types';
import type {VoiceIndex} from './voiceIndex';

/** If the ordinal is itself a street of the store, its splits are candidates only. */
function scoreMergedOrdinal<T>(
  index: VoiceIndex<T>,
  {words, mentions}: ParsedTranscript,
): PropertyScore<T>[] {
  return splitMergedOrdinal(words)
    .flatMap(splitWords =>
      scoreStreets(
        index,
        splitWords,
        parseTranscript(index, splitWords).mentions,
      ),
    )
    .filter(({canOpen}) => canOpen)
    .map(result => (mentions.length > 0 ? toCandidate(result) : result));
}

/**
 * Scores addresses and names separately, so a property can appear more than
 * once. A matching house number and street settle the result without names.
 */
export function scoreTranscript<T>(
  index: VoiceIndex<T>,
  text: string,
): PropertyScore<T>[] {
  const words = removeFillers(tokenize(text));
  const transcript = parseTranscript(index, words);
  const addressScores = [
    ...scoreMergedOrdinal(index, transcript),
    ...scoreStreets(index, words, transcript.mentions),
  ];
  if (addressScores.some(({canOpen}) => canOpen)) {
    return addressScores;
  }
  return [
    ...scoreNames(index, transcript),
    ...addressScores,
    ...scoreHouseNumbers(index, words),
  ];
}
