import type {SpeechErrorEvent} from '@react-native-voice/voice';
import {Platform} from 'react-native';

import type {SpeechErrorKind} from '@/services/speech';

/** Keyed by the ERROR_ constants of android.speech.SpeechRecognizer. */
const ANDROID_ERROR_KINDS: Record<string, SpeechErrorKind> = {
  1: 'network', // ERROR_NETWORK_TIMEOUT
  2: 'network', // ERROR_NETWORK
  6: 'noSpeech', // ERROR_SPEECH_TIMEOUT
  7: 'noSpeech', // ERROR_NO_MATCH
  9: 'permission', // ERROR_INSUFFICIENT_PERMISSIONS
};

/** A recognition task's message starts with its NSError code; an authorization message has none. */
const IOS_ERROR_KINDS: [messagePattern: RegExp, kind: SpeechErrorKind][] = [
  [/^1110\//, 'noSpeech'],
  [/^201\//, 'unavailable'], // Dictation is disabled.
  [/^-100[1-9]\//, 'network'], // NSURLErrorDomain
  [/restricted on this device/, 'unavailable'],
  [/denied access|not yet authorized/, 'permission'],
];

export function getSpeechErrorKind({error}: SpeechErrorEvent): SpeechErrorKind {
  const kind =
    Platform.OS === 'ios'
      ? IOS_ERROR_KINDS.find(([pattern]) =>
          pattern.test(error?.message ?? ''),
        )?.[1]
      : ANDROID_ERROR_KINDS[error?.code ?? ''];
  return kind ?? 'service';
}
