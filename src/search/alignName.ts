import type {TermMatch} from './lexicon';
import type {PropertyName} from './parseName';
import type {Span} from './types';

/** A span of the transcript and the span of the name that it matches. */
export interface NameAlignment {
  spoken: Span;
  name: Span;
  isExact: boolean;
}

export function containsIndex({start, end}: Span, index: number): boolean {
  return index >= start && index < end;
}

function overlaps(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Orders matches for `alignName`: exact before inexact, then longest first. */
export function sortMatches(matches: readonly TermMatch[]): TermMatch[] {
  return [...matches].sort(
    (first, second) =>
      Number(second.isExact) - Number(first.isExact) ||
      second.end - second.start - (first.end - first.start),
  );
}

/** Pairs spoken words with words of the name, each at most once, in spoken order. */
export function alignName(
  name: PropertyName,
  sortedMatches: readonly TermMatch[],
): NameAlignment[] {
  const alignments: NameAlignment[] = [];
  for (const match of sortedMatches) {
    const phrase = name.phrases.find(
      candidate =>
        candidate.text === match.term &&
        !alignments.some(
          other =>
            overlaps(other.name, candidate) || overlaps(other.spoken, match),
        ),
    );
    if (phrase) {
      alignments.push({spoken: match, name: phrase, isExact: match.isExact});
    }
  }
  return alignments.sort(
    (first, second) => first.spoken.start - second.spoken.start,
  );
}
