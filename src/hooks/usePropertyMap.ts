import {useAtomValue} from 'jotai';
import {useEffect, useMemo, useState} from 'react';

import type {Property} from '@/api/types';
import {createMapFileStateAtom, type MapFileState} from '@/atoms/mapFiles';

import {useRuntime} from './useRuntime';

type MapState = MapFileState | {status: 'unreadable'};

export type MapPlaceholderStatus = Exclude<MapState['status'], 'stored'>;

export interface PropertyMap {
  state: MapState;
  /** Reports that the stored file cannot be decoded. */
  markUnreadable(): void;
  retryDownload(): void;
}

/** The state of a map that is on screen. If the phone lacks it, it downloads first. */
export function usePropertyMap({mapImagePath}: Property): PropertyMap {
  const {maps} = useRuntime();
  const fileState = useAtomValue(
    useMemo(() => createMapFileStateAtom(mapImagePath), [mapImagePath]),
  );
  // A new download gives a new fileState, which ends the error.
  const [unreadableState, setUnreadableState] = useState<MapFileState>();

  useEffect(() => {
    if (mapImagePath !== null) {
      maps.prioritizeMap(mapImagePath);
    }
  }, [maps, mapImagePath]);

  return {
    state: fileState === unreadableState ? {status: 'unreadable'} : fileState,
    markUnreadable: () => setUnreadableState(fileState),
    retryDownload() {
      if (mapImagePath !== null) {
        maps.retryDownload(mapImagePath);
      }
    },
  };
}
