export interface SearchableProperty {
  id: string;
  name: string;
  street: string;
  city: string;
  postcode: string;
  type?: 'apartment' | 'hotel';
}

/** A range of word indexes; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface PropertyScore<T> {
  property: T;
  /** The weighted share of the spoken words that the property matches, from 0 to 1. */
  score: number;
  /** False if the transcript contradicts the property or does not identify it. */
  canOpen: boolean;
}
