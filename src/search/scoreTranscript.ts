import {findTermMatches} from './lexicon';
import {listPhrases} from './phrases';
import {scoreHouseNumbers, scoreStreets} from './scoreAddresses';
import {scoreNames} from './scoreNames';
import {findStreetMentions} from './streetMentions';
import type {PropertyScore} from './types';
import type {VoiceIndex} from './voiceIndex';

/** Scores addresses and names separately, so a property can appear more than once. */
export function scoreTranscript<T>(
  index: VoiceIndex<T>,
  words: readonly string[],
): PropertyScore<T>[] {
  const matches = findTermMatches(index.lexicon, listPhrases(words));
  const mentions = findStreetMentions(
    words,
    matches.filter(({term}) => index.entriesByStreetName.has(term)),
  );
  const streetScores = scoreStreets(index, words, mentions);
  if (streetScores.some(({canOpen}) => canOpen)) {
    return streetScores;
  }
  return [
    ...streetScores,
    ...scoreHouseNumbers(index, words),
    ...scoreNames(index, words, matches, mentions),
  ];
}
