import type {
  SpeechErrorKind,
  SpeechOptions,
  SpeechRecognizer,
} from '@/services/speech';

/** Time allowed before the first word. */
export const NO_SPEECH_TIMEOUT_MS = 6000;
/** Time without a transcript change that ends an utterance; iOS never ends one by itself. */
export const SILENCE_TIMEOUT_MS = 1500;
/** Upper bound of an attempt, for noise that keeps changing the transcript. */
export const TOTAL_TIMEOUT_MS = 15_000;
/** Wait for the final result after the audio input ends; the event can be missing. */
export const FINAL_RESULT_TIMEOUT_MS = 800;

export type RecognitionResult =
  /** isTruncated: an error or the total timeout ended the attempt, possibly in mid-utterance. */
  | {status: 'recognized'; transcripts: string[]; isTruncated: boolean}
  | {status: 'failed'; errorKind: SpeechErrorKind}
  | {status: 'aborted'};

export interface RecognitionRequest {
  contextualStrings: string[];
  signal: AbortSignal;
  /** The microphone is open. */
  onStart(): void;
  onTranscriptChange(transcript: string): void;
}

/** Recognizes one utterance, on the device if it can. Never rejects, and always releases the microphone. */
export async function recognizeSpeech(
  recognizer: SpeechRecognizer,
  request: RecognitionRequest,
): Promise<RecognitionResult> {
  if (!(await recognizer.isAvailable().catch(() => false))) {
    return request.signal.aborted
      ? {status: 'aborted'}
      : {status: 'failed', errorKind: 'unavailable'};
  }
  const {contextualStrings} = request;
  const result = await runAttempt(
    recognizer,
    {preferOnDevice: true, contextualStrings},
    request,
  );

  // A device without the offline language pack reports one of these two errors.
  const isOnDeviceFailure =
    result.status === 'failed' &&
    (result.errorKind === 'service' || result.errorKind === 'network');
  return isOnDeviceFailure
    ? runAttempt(
        recognizer,
        {preferOnDevice: false, contextualStrings},
        request,
      )
    : result;
}

function runAttempt(
  recognizer: SpeechRecognizer,
  options: SpeechOptions,
  {signal, onStart, onTranscriptChange}: RecognitionRequest,
): Promise<RecognitionResult> {
  if (signal.aborted) {
    return Promise.resolve({status: 'aborted'});
  }

  return new Promise(resolve => {
    let phase: 'listening' | 'stopping' | 'ended' = 'listening';
    let latestTranscripts: string[] = [];
    let isTruncated = false;
    let phaseTimer = setTimeout(stopListening, NO_SPEECH_TIMEOUT_MS);
    const totalTimer = setTimeout(() => {
      isTruncated = phase === 'listening';
      stopListening();
    }, TOTAL_TIMEOUT_MS);

    function endAttempt(result: RecognitionResult): void {
      if (phase === 'ended') {
        return;
      }
      phase = 'ended';
      clearTimeout(phaseTimer);
      clearTimeout(totalTimer);
      signal.removeEventListener('abort', abortAttempt);
      // The result stands even if the release fails; the next start releases again.
      recognizer.release().catch(() => undefined);
      resolve(result);
    }

    function abortAttempt(): void {
      endAttempt({status: 'aborted'});
    }

    /** Ends with the last non-empty transcripts, or with errorKind if there are none. */
    function finishAttempt(errorKind: SpeechErrorKind): void {
      endAttempt(
        latestTranscripts.length > 0
          ? {
              status: 'recognized',
              transcripts: latestTranscripts,
              isTruncated: isTruncated || errorKind !== 'noSpeech',
            }
          : {status: 'failed', errorKind},
      );
    }

    function stopListening(): void {
      if (phase !== 'listening') {
        return;
      }
      phase = 'stopping';
      clearTimeout(phaseTimer);
      phaseTimer = setTimeout(
        () => finishAttempt('noSpeech'),
        FINAL_RESULT_TIMEOUT_MS,
      );
      recognizer.stop().catch(() => finishAttempt('noSpeech'));
    }

    function recordTranscripts(transcripts: string[]): void {
      const nonBlankTranscripts = transcripts.filter(
        transcript => transcript.trim() !== '',
      );
      const [bestTranscript] = nonBlankTranscripts;
      if (phase === 'ended' || bestTranscript === undefined) {
        return;
      }
      const hasChanged = bestTranscript !== latestTranscripts[0];
      latestTranscripts = nonBlankTranscripts;
      if (hasChanged && phase === 'listening') {
        onTranscriptChange(bestTranscript);
        clearTimeout(phaseTimer);
        phaseTimer = setTimeout(stopListening, SILENCE_TIMEOUT_MS);
      }
    }

    signal.addEventListener('abort', abortAttempt);
    recognizer
      .start(options, {
        onPartialResult: recordTranscripts,
        onFinalResult: transcripts => {
          recordTranscripts(transcripts);
          finishAttempt('noSpeech');
        },
        onError: errorKind =>
          finishAttempt(phase === 'stopping' ? 'noSpeech' : errorKind),
      })
      .then(() => {
        if (phase === 'listening' && latestTranscripts.length === 0) {
          onStart();
        }
      })
      .catch(() => finishAttempt('service'));
  });
}
