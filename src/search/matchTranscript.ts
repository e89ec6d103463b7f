import {isNumber} from './numbers';
import {scoreTranscript} from './scoreTranscript';
import {
  CANDIDATE_THRESHOLD,
  DIRECT_MATCH_MARGIN,
  DIRECT_MATCH_THRESHOLD,
  MAX_CANDIDATE_COUNT,
} from './thresholds';
import {tokenize} from './tokenize';
import type {PropertyScore} from './types';
import {isDirectional, isSuffix} from './vocabulary';
import type {VoiceIndex} from './voiceIndex';

/** A longer transcript is not a request for a property and matches nothing. */
const MAX_TRANSCRIPT_LENGTH = 300;
const ROUNDING_TOLERANCE = 1e-9;

export type MatchResult<T> =
  | {kind: 'direct'; property: T}
  | {kind: 'candidates'; properties: T[]}
  | {kind: 'none'};

function listCandidates<T>(rankedProperties: readonly T[]): MatchResult<T> {
  const properties = [...new Set(rankedProperties)].slice(
    0,
    MAX_CANDIDATE_COUNT,
  );
  return properties.length > 0
    ? {kind: 'candidates', properties}
    : {kind: 'none'};
}

/** Applies the thresholds. A property's highest score counts. */
export function selectResult<T>(
  scores: readonly PropertyScore<T>[],
): MatchResult<T> {
  const ranking = scores
    .filter(({score}) => score >= CANDIDATE_THRESHOLD)
    .sort((first, second) => second.score - first.score);
  const best = ranking[0];
  if (best?.canOpen && best.score >= DIRECT_MATCH_THRESHOLD) {
    const runnerUp = ranking.find(({property}) => property !== best.property);
    const margin = best.score - (runnerUp?.score ?? 0);
    if (margin + ROUNDING_TOLERANCE >= DIRECT_MATCH_MARGIN) {
      return {kind: 'direct', property: best.property};
    }
  }
  return listCandidates(ranking.map(({property}) => property));
}

export function matchTranscript<T>(
  index: VoiceIndex<T>,
  transcript: string,
): MatchResult<T> {
  return transcript.length > MAX_TRANSCRIPT_LENGTH
    ? {kind: 'none'}
    : selectResult(scoreTranscript(index, transcript));
}

function getProperties<T>(result: MatchResult<T>): T[] {
  if (result.kind === 'none') {
    return [];
  }
  return result.kind === 'direct' ? [result.property] : result.properties;
}

function hasAddressWord(transcript: string): boolean {
  return tokenize(transcript).some(
    word => isNumber(word) || isDirectional(word) || isSuffix(word),
  );
}

/**
 * Matches a recognizer's alternatives, best first. The others add candidates.
 * They open a property only if they agree on it and the best transcript holds
 * nothing that could contradict it.
 */
export function matchTranscripts<T>(
  index: VoiceIndex<T>,
  transcripts: readonly string[],
): MatchResult<T> {
  const [bestTranscript = '', ...alternatives] = transcripts;
  const bestResult = matchTranscript(index, bestTranscript);
  if (bestResult.kind === 'direct') {
    return bestResult;
  }
  const results = alternatives.map(transcript =>
    matchTranscript(index, transcript),
  );
  const directResults = results.filter(({kind}) => kind === 'direct');
  const [directResult] = directResults;
  const isUnanimous = new Set(results.flatMap(getProperties)).size === 1;
  if (
    directResult &&
    isUnanimous &&
    bestResult.kind === 'none' &&
    !hasAddressWord(bestTranscript)
  ) {
    return directResult;
  }
  return listCandidates(
    [...directResults, bestResult, ...results].flatMap(getProperties),
  );
}
