import {type Atom, atom} from 'jotai';

import {propertiesAtom} from './cache';
import {isOfflineAtom} from './syncStatus';

/** The map files on the phone. A file's name is its mapImagePath. */
export interface MapFileIndex {
  /** By mapImagePath. */
  uris: ReadonlyMap<string, string>;
  /** The maps whose last download failed. */
  failedPaths: ReadonlySet<string>;
}

export type MapFileState =
  | {status: 'stored'; uri: string}
  | {status: 'none' | 'loading' | 'offline' | 'failed'};

/**
 * Null until the files have been listed. Its writer updates the collections in
 * place and sets a new index, because a copy per download would be quadratic.
 */
export const mapFileIndexAtom = atom<MapFileIndex | null>(null);

/** The mapImagePath of every cached property that has one. */
export const requiredMapPathsAtom = atom<ReadonlySet<string>>(
  get =>
    new Set(
      get(propertiesAtom).flatMap(({mapImagePath}) => mapImagePath ?? []),
    ),
);

export const storedMapCountAtom = atom(
  get => get(mapFileIndexAtom)?.uris.size ?? 0,
);

/** The state of one map. It keeps its identity while other maps download. */
export function createMapFileStateAtom(
  mapImagePath: string | null,
): Atom<MapFileState> {
  if (mapImagePath === null) {
    return atom({status: 'none'});
  }
  const uriAtom = atom(get => get(mapFileIndexAtom)?.uris.get(mapImagePath));
  const downloadStatusAtom = atom(get => {
    const index = get(mapFileIndexAtom);
    if (index === null) {
      return 'loading';
    }
    if (get(isOfflineAtom)) {
      return 'offline';
    }
    return index.failedPaths.has(mapImagePath) ? 'failed' : 'loading';
  });
  return atom(get => {
    const uri = get(uriAtom);
    return uri === undefined
      ? {status: get(downloadStatusAtom)}
      : {status: 'stored', uri};
  });
}
