import {atom, useStore} from 'jotai';
import {useCallback, useEffect, useRef, useState} from 'react';

import {type CachedProperty, propertiesAtom} from '@/atoms/cache';
import {hasSeenVoiceDisclosureAtom} from '@/atoms/preferences';
import {getContextualStrings} from '@/search/contextualStrings';
import {type MatchResult, matchTranscripts} from '@/search/matchTranscript';
import {buildVoiceIndex} from '@/search/voiceIndex';
import {useServices} from '@/services/ServicesContext';
import type {SpeechErrorKind} from '@/services/speech';

import {recognizeSpeech} from '../recognizeSpeech';

/** Built on first read, and again only after a property changes. */
const voiceIndexAtom = atom(get => buildVoiceIndex(get(propertiesAtom)));

export type VoiceFailure = SpeechErrorKind | 'interrupted';

type VoiceSearchState =
  | {step: 'starting'}
  | {step: 'disclosure'}
  | {step: 'listening'; transcript: string}
  | {step: 'matched'; transcript: string; match: MatchResult<CachedProperty>}
  | {step: 'failed'; failure: VoiceFailure};

export interface VoiceSearch {
  state: VoiceSearchState;
  /** Starts a new attempt, asking for the permissions if they are missing. */
  startSearch(): Promise<void>;
  acceptDisclosure(): Promise<void>;
}

/** A truncated "40 oak hill road" would otherwise open 40 Oak St. */
function requireConfirmation(
  match: MatchResult<CachedProperty>,
): MatchResult<CachedProperty> {
  return match.kind === 'direct'
    ? {kind: 'candidates', properties: [match.property]}
    : match;
}

/** Runs a voice search from mount. Unmounting or leaving the app releases the microphone. */
export function useVoiceSearch(): VoiceSearch {
  const {speechRecognizer, voicePermissions, appLifecycle} = useServices();
  const store = useStore();
  const [state, setState] = useState<VoiceSearchState>({step: 'starting'});
  const attempt = useRef<AbortController>(null);

  const resolvePermissions = useCallback(async (): Promise<
    'granted' | 'undisclosed' | 'denied'
  > => {
    if (await voicePermissions.check()) {
      return 'granted';
    }
    if (!store.get(hasSeenVoiceDisclosureAtom)) {
      return 'undisclosed';
    }
    return (await voicePermissions.request()) ? 'granted' : 'denied';
  }, [store, voicePermissions]);

  const startSearch = useCallback(async () => {
    attempt.current?.abort();
    attempt.current = new AbortController();
    const {signal} = attempt.current;
    setState({step: 'starting'});

    const permission = await resolvePermissions().catch(() => 'denied');
    if (signal.aborted) {
      return;
    }
    if (permission !== 'granted') {
      setState(
        permission === 'undisclosed'
          ? {step: 'disclosure'}
          : {step: 'failed', failure: 'permission'},
      );
      return;
    }

    const result = await recognizeSpeech(speechRecognizer, {
      contextualStrings: getContextualStrings(store.get(propertiesAtom)),
      signal,
      onStart: () => setState({step: 'listening', transcript: ''}),
      onTranscriptChange: transcript => {
        setState({step: 'listening', transcript});
        // Builds the index while the driver is still speaking.
        store.get(voiceIndexAtom);
      },
    });
    if (result.status === 'failed') {
      setState({step: 'failed', failure: result.errorKind});
    } else if (result.status === 'recognized') {
      const match = matchTranscripts(
        store.get(voiceIndexAtom),
        result.transcripts,
      );
      setState({
        step: 'matched',
        transcript: result.transcripts[0] ?? '',
        match: result.isTruncated ? requireConfirmation(match) : match,
      });
    }
  }, [resolvePermissions, speechRecognizer, store]);

  const acceptDisclosure = useCallback(() => {
    store.set(hasSeenVoiceDisclosureAtom, true);
    return startSearch();
  }, [startSearch, store]);

  useEffect(() => {
    startSearch();
    return () => attempt.current?.abort();
  }, [startSearch]);

  const isActive = state.step === 'starting' || state.step === 'listening';
  const isPermissionDenied =
    state.step === 'failed' && state.failure === 'permission';

  useEffect(
    () =>
      appLifecycle.subscribe(async isForeground => {
        if (!isForeground && isActive) {
          attempt.current?.abort();
          setState({step: 'failed', failure: 'interrupted'});
        } else if (isForeground && isPermissionDenied) {
          const signal = attempt.current?.signal;
          const isGranted = await voicePermissions.check().catch(() => false);
          if (isGranted && !signal?.aborted) {
            await startSearch();
          }
        }
      }),
    [appLifecycle, isActive, isPermissionDenied, startSearch, voicePermissions],
  );

  return {state, startSearch, acceptDisclosure};
}
