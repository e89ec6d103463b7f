import {findTermMatches, type TermMatch} from './lexicon';
import {listMixedPhrases, listPhrases} from './phrases';
import {findStreetMentions, type StreetMention} from './streetMentions';
import type {VoiceIndex} from './voiceIndex';

export interface ParsedTranscript {
  words: readonly string[];
  matches: readonly TermMatch[];
  mentions: readonly StreetMention[];
}

/** Finds the store's street names and name words among the canonical words of a transcript. */
export function parseTranscript(
  index: VoiceIndex<unknown>,
  words: readonly string[],
): ParsedTranscript {
  const phrases = listPhrases(words);
  if (words.some(word => index.mixedStreetWords.has(word))) {
    phrases.push(...listMixedPhrases(words));
  }
  const matches = findTermMatches(index.lexicon, phrases);
  const streetMatches = matches.filter(({term}) =>
    index.entriesByStreetName.has(term),
  );
  return {words, matches, mentions: findStreetMentions(words, streetMatches)};
}
