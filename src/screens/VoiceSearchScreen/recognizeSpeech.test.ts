import {createFakeSpeechRecognizer} from '../../../dev/fakes/speechRecognizer';
import {
  FINAL_RESULT_TIMEOUT_MS,
  recognizeSpeech,
  SILENCE_TIMEOUT_MS,
  TOTAL_TIMEOUT_MS,
} from './recognizeSpeech';

async function startRecognition(recognizer = createFakeSpeechRecognizer()) {
  const controller = new AbortController();
  const onTranscriptChange = jest.fn();
  const startSpy = jest.spyOn(recognizer, 'start');
  const result = recognizeSpeech(recognizer, {
    contextualStrings: [],
    signal: controller.signal,
    onStart() {},
    onTranscriptChange,
  });
  await jest.advanceTimersByTimeAsync(0);
  return {recognizer, controller, onTranscriptChange, startSpy, result};
}

beforeEach(() => jest.useFakeTimers());

it('returns every alternative of the final result', async () => {
  const {recognizer, result} = await startRecognition();

  recognizer.emitFinalResult('12:50 sample', '1250 sample');

  expect(await result).toEqual({
    status: 'recognized',
    transcripts: ['12:50 sample', '1250 sample'],
    isTruncated: false,
  });
});

it('releases the microphone after a result', async () => {
  const {recognizer} = await startRecognition();

  recognizer.emitFinalResult('sample');

  expect(recognizer.isListening).toBe(false);
});

it('stops after a silence although the same partial result repeats', async () => {
  const {recognizer} = await startRecognition();
  recognizer.emitPartialResult('sample');
  await jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS - 1);

  recognizer.emitPartialResult('sample');
  await jest.advanceTimersByTimeAsync(1);

  expect(recognizer.isListening).toBe(false);
});

it('prefers a final result that follows the stop', async () => {
  const {recognizer, result} = await startRecognition();
  recognizer.emitPartialResult('sample row');
  await jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS);

  recognizer.emitFinalResult('sample road');

  expect((await result).transcripts).toEqual(['sample road']);
});

it('uses the last non-empty partial result when the final one is missing', async () => {
  const {recognizer, result} = await startRecognition();
  recognizer.emitPartialResult('sample road');
  recognizer.emitPartialResult('');

  await jest.advanceTimersByTimeAsync(
    SILENCE_TIMEOUT_MS + FINAL_RESULT_TIMEOUT_MS,
  );

  expect((await result).transcripts).toEqual(['sample road']);
});

it('uses the last partial result after an error', async () => {
  const {recognizer, result} = await startRecognition();
  recognizer.emitPartialResult('sample road');

  recognizer.emitError('noSpeech');

  expect((await result).transcripts).toEqual(['sample road']);
});

it('stops at the total timeout while the transcript keeps changing', async () => {
  const {recognizer} = await startRecognition();

  for (let elapsedMs = 0; elapsedMs < TOTAL_TIMEOUT_MS; elapsedMs += 1000) {
    recognizer.emitPartialResult(`noise ${elapsedMs}`);
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(recognizer.isListening).toBe(false);
});

it('retries once without on-device recognition after a service error', async () => {
  const {recognizer, result} = await startRecognition();

  recognizer.emitError('service');
  await jest.advanceTimersByTimeAsync(0);
  recognizer.emitError('service');

  expect(await result).toEqual({status: 'failed', errorKind: 'service'});
  expect(recognizer.startCalls.map(call => call.preferOnDevice)).toEqual([
    true,
    false,
  ]);
});

it('ignores late events of an earlier attempt', async () => {
  const {recognizer, onTranscriptChange, startSpy} = await startRecognition();
  const [, firstListener] = startSpy.mock.calls[0];
  recognizer.emitError('service');
  await jest.advanceTimersByTimeAsync(0);

  firstListener.onFinalResult(['late']);

  expect(onTranscriptChange).not.toHaveBeenCalled();
  expect(recognizer.isListening).toBe(true);
});

it('fails when the recognizer rejects the start', async () => {
  const recognizer = createFakeSpeechRecognizer();
  recognizer.start = () => Promise.reject(new Error('Audio session is busy'));

  const {result} = await startRecognition(recognizer);

  expect(await result).toEqual({status: 'failed', errorKind: 'service'});
});

it('discards the transcript on abort', async () => {
  const {recognizer, controller, result} = await startRecognition();
  recognizer.emitPartialResult('sample road');

  controller.abort();

  expect(await result).toEqual({status: 'aborted'});
});
