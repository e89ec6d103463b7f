import type {PropertyScore} from './types';

export const DIRECT_MATCH_THRESHOLD = 0.8;
export const DIRECT_MATCH_MARGIN = 0.15;
export const CANDIDATE_THRESHOLD = 0.4;
export const MAX_CANDIDATE_COUNT = 5;
export const HOUSE_NUMBER_WEIGHT = 2;

/** The weight of a word that matches by sound or spelling only. It is within the margin of an exact match. */
export const INEXACT_WEIGHT = 0.9;

const MAX_CANDIDATE_ONLY_SCORE = 0.65;

/**
 * Compresses the overlap of a property that may only be listed. It stays a
 * candidate and keeps its rank, but is a full margin below a direct match.
 */
export function toCandidateScore(overlap: number): number {
  const excess = (overlap - CANDIDATE_THRESHOLD) / (1 - CANDIDATE_THRESHOLD);
  return excess <= 0
    ? overlap
    : CANDIDATE_THRESHOLD +
        excess * (MAX_CANDIDATE_ONLY_SCORE - CANDIDATE_THRESHOLD);
}

/** Returns the score of the same property if it may only be listed. */
export function toCandidate<T>({
  property,
  score,
}: PropertyScore<T>): PropertyScore<T> {
  return {property, score: toCandidateScore(score), canOpen: false};
}
