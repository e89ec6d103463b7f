import {createFakeSpeechRecognizer} from '../../fakes/speechRecognizer';
import type {FakeSpeechRecognizer} from '../../fakes/speechRecognizer';

const WORD_INTERVAL_MS = 300;

/** Each time that the microphone opens, recognizes getTranscript() word by word. */
export function createScriptedSpeechRecognizer(
  getTranscript: () => string,
): FakeSpeechRecognizer {
  const recognizer = createFakeSpeechRecognizer();
  const openMicrophone = recognizer.start;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleResult(words: string[], wordCount: number): void {
    timer = setTimeout(() => {
      if (wordCount > words.length) {
        recognizer.emitFinalResult(words.join(' '));
      } else {
        recognizer.emitPartialResult(words.slice(0, wordCount).join(' '));
        scheduleResult(words, wordCount + 1);
      }
    }, WORD_INTERVAL_MS);
  }

  recognizer.start = async (options, listener) => {
    clearTimeout(timer);
    await openMicrophone(options, listener);
    const words = getTranscript().match(/\S+/g);
    if (words !== null) {
      scheduleResult(words, 1);
    }
  };
  return recognizer;
}
