import type {Phrase} from './phrases';
import {getPhoneticKey, isPhoneticMatch, isSpellingMatch} from './soundAlike';
import type {Span} from './types';

/** The street names and name words of a store, indexed for exact and inexact lookup. */
export interface Lexicon {
  terms: Set<string>;
  inexactTerms: Set<string>;
  termsByPhoneticKey: Map<string, string[]>;
  termsByPrefix: Map<string, string[]>;
}

export interface TermMatch extends Span {
  term: string;
  isExact: boolean;
}

/** Edit distance is computed only between words that share this many first letters. */
const PREFIX_LENGTH = 2;

export function appendValue<V>(
  map: Map<string, V[]>,
  key: string,
  value: V,
): void {
  const values = map.get(key);
  if (values) {
    values.push(value);
  } else {
    map.set(key, [value]);
  }
}

export function createLexicon(): Lexicon {
  return {
    terms: new Set(),
    inexactTerms: new Set(),
    termsByPhoneticKey: new Map(),
    termsByPrefix: new Map(),
  };
}

export function addTerm(
  lexicon: Lexicon,
  term: string,
  allowsInexactMatch: boolean,
): void {
  if (allowsInexactMatch && !lexicon.inexactTerms.has(term)) {
    lexicon.inexactTerms.add(term);
    appendValue(lexicon.termsByPhoneticKey, getPhoneticKey(term), term);
    appendValue(lexicon.termsByPrefix, term.slice(0, PREFIX_LENGTH), term);
  }
  lexicon.terms.add(term);
}

function findSimilarTerms(lexicon: Lexicon, text: string): Set<string> {
  const phoneticKey = getPhoneticKey(text);
  const phoneticMatches = lexicon.termsByPhoneticKey
    .get(phoneticKey)
    ?.filter(term => term !== text && isPhoneticMatch(text, term, phoneticKey));
  const spellingMatches = lexicon.termsByPrefix
    .get(text.slice(0, PREFIX_LENGTH))
    ?.filter(term => term !== text && isSpellingMatch(text, term));
  return new Set([...(phoneticMatches ?? []), ...(spellingMatches ?? [])]);
}

export function findTermMatches(
  lexicon: Lexicon,
  phrases: readonly Phrase[],
): TermMatch[] {
  const matches: TermMatch[] = [];
  for (const {start, end, text, allowsInexactMatch} of phrases) {
    if (lexicon.terms.has(text)) {
      matches.push({start, end, term: text, isExact: true});
    }
    if (allowsInexactMatch) {
      for (const term of findSimilarTerms(lexicon, text)) {
        matches.push({start, end, term, isExact: false});
      }
    }
  }
  return matches;
}
