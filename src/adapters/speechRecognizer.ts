import Voice, {type SpeechResultsEvent} from '@react-native-voice/voice';
import {Platform} from 'react-native';

import type {SpeechListener, SpeechRecognizer} from '@/services/speech';

import {getSpeechErrorKind} from './speechErrors';

const LOCALE = 'en-US';

function getTranscripts(event: SpeechResultsEvent): string[] {
  return (event.value ?? []).filter(transcript => transcript.trim() !== '');
}

/**
 * Forwards one attempt's events, up to its first final result or error.
 *
 * iOS emits onSpeechResults for every partial result and ends with onSpeechEnd.
 * Android emits onSpeechEnd when the audio ends, then onSpeechResults once.
 */
function assignHandlers(
  listener: SpeechListener,
  isCurrentAttempt: () => boolean,
): void {
  let latestTranscripts: string[] = [];
  let hasEnded = false;

  function isListening(): boolean {
    return isCurrentAttempt() && !hasEnded;
  }

  function endAttempt(notifyListener: () => void): void {
    if (isListening()) {
      hasEnded = true;
      notifyListener();
    }
  }

  Voice.onSpeechPartialResults = event => {
    if (isListening()) {
      latestTranscripts = getTranscripts(event);
      listener.onPartialResult(latestTranscripts);
    }
  };
  Voice.onSpeechError = event =>
    endAttempt(() => listener.onError(getSpeechErrorKind(event)));

  if (Platform.OS === 'ios') {
    Voice.onSpeechEnd = () =>
      endAttempt(() => listener.onFinalResult(latestTranscripts));
  } else {
    Voice.onSpeechResults = event =>
      endAttempt(() => listener.onFinalResult(getTranscripts(event)));
  }
}

export function createSpeechRecognizer(): SpeechRecognizer {
  let currentAttemptId = 0;
  let lastOperation: Promise<unknown> = Promise.resolve();

  // Voice binds handlers in start() and unbinds them when destroy() resolves,
  // so overlapping calls would leave an attempt with the wrong handlers.
  async function enqueueOperation(
    operation: () => Promise<unknown>,
  ): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    await result;
  }

  return {
    isAvailable: async () => Boolean(await Voice.isAvailable()),

    start(options, listener) {
      currentAttemptId += 1;
      const attemptId = currentAttemptId;
      const isCurrentAttempt = (): boolean => attemptId === currentAttemptId;

      return enqueueOperation(async () => {
        await Voice.destroy();
        if (isCurrentAttempt()) {
          assignHandlers(listener, isCurrentAttempt);
          // The patch in patches/ adds preferOnDevice and contextualStrings.
          await Voice.start(LOCALE, {
            preferOnDevice: options.preferOnDevice,
            contextualStrings: options.contextualStrings,
            REQUEST_PERMISSIONS_AUTO: false,
          });
        }
      });
    },

    stop: () => enqueueOperation(() => Voice.stop()),

    release() {
      currentAttemptId += 1;
      return enqueueOperation(() => Voice.destroy());
    },
  };
}
