import type {
  SpeechErrorKind,
  SpeechListener,
  SpeechOptions,
  SpeechRecognizer,
} from '@/services/speech';

/** The emit methods do nothing once the recognizer is released. */
export interface FakeSpeechRecognizer extends SpeechRecognizer {
  /** The result of isAvailable. */
  hasRecognizer: boolean;
  /** Whether the microphone is open. */
  isListening: boolean;
  /** The options of each start call, oldest first. */
  startCalls: SpeechOptions[];
  emitPartialResult(...transcripts: string[]): void;
  emitFinalResult(...transcripts: string[]): void;
  emitError(kind: SpeechErrorKind): void;
}

export function createFakeSpeechRecognizer(): FakeSpeechRecognizer {
  let currentListener: SpeechListener | null = null;
  const recognizer: FakeSpeechRecognizer = {
    hasRecognizer: true,
    isListening: false,
    startCalls: [],
    isAvailable: async () => recognizer.hasRecognizer,
    async start(options, listener) {
      recognizer.startCalls.push(options);
      recognizer.isListening = true;
      currentListener = listener;
    },
    async stop() {
      recognizer.isListening = false;
    },
    async release() {
      recognizer.isListening = false;
      currentListener = null;
    },
    emitPartialResult: (...transcripts) =>
      currentListener?.onPartialResult(transcripts),
    emitFinalResult: (...transcripts) =>
      currentListener?.onFinalResult(transcripts),
    emitError: kind => currentListener?.onError(kind),
  };
  return recognizer;
}
