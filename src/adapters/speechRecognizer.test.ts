const OPTIONS = {preferOnDevice: true, contextualStrings: ['Sample Court']};

/** Runs the library's patched JavaScript on a mock of its native module. */
function setUpRecognizer(platform) {
  jest.resetModules();
  const {DeviceEventEmitter, NativeModules, Platform} = require('react-native');
  Platform.OS = platform;

  const nativeCalls = [];
  const createNativeMethod = name =>
    jest.fn((...args) => {
      nativeCalls.push(name);
      setTimeout(() => args.at(-1)(false));
    });
  NativeModules.Voice = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    isSpeechAvailable: callback => callback(1),
    startSpeech: createNativeMethod('start'),
    stopSpeech: createNativeMethod('stop'),
    destroySpeech: createNativeMethod('destroy'),
  };

  return {
    recognizer: require('./speechRecognizer').createSpeechRecognizer(),
    nativeModule: NativeModules.Voice,
    nativeCalls,
    emit: (name, event) => DeviceEventEmitter.emit(name, event),
  };
}

function createListener() {
  const events = [];
  return {
    events,
    onPartialResult: transcripts => events.push(['partial', transcripts]),
    onFinalResult: transcripts => events.push(['final', transcripts]),
    onError: kind => events.push(['error', kind]),
  };
}

async function startAttempt(platform) {
  const context = setUpRecognizer(platform);
  const listener = createListener();
  await context.recognizer.start(OPTIONS, listener);
  return {...context, events: listener.events};
}

describe('on iOS', () => {
  function emitResult(emit, transcripts, isFinal) {
    emit('onSpeechResults', {value: [transcripts[0]]});
    emit('onSpeechPartialResults', {value: transcripts});
    emit('onSpeechRecognized', {isFinal});
  }

  it('reports one final result, with the alternatives', async () => {
    const {emit, events} = await startAttempt('ios');

    emit('onSpeechStart');
    emitResult(emit, ['12'], false);
    emitResult(emit, ['1250 Oak', '12:50 Oak'], true);
    emit('onSpeechEnd');

    expect(events).toEqual([
      ['partial', ['12']],
      ['partial', ['1250 Oak', '12:50 Oak']],
      ['final', ['1250 Oak', '12:50 Oak']],
    ]);
  });

  it('reports a final result when stop() ends the task without isFinal', async () => {
    const {recognizer, emit, events} = await startAttempt('ios');

    await recognizer.stop();
    emitResult(emit, ['1250 Oak'], false);
    emit('onSpeechEnd');

    expect(events.at(-1)).toEqual(['final', ['1250 Oak']]);
  });
});

describe('on Android', () => {
  it('reports the final result that follows onSpeechEnd', async () => {
    const {emit, events} = await startAttempt('android');

    emit('onSpeechStart', {error: false});
    emit('onSpeechStart', {error: false});
    emit('onSpeechPartialResults', {value: ['']});
    emit('onSpeechEnd', {error: false});
    emit('onSpeechPartialResults', {value: ['1250']});
    emit('onSpeechResults', {value: ['1250 Oak', '12:50 Oak']});

    expect(events).toEqual([
      ['partial', []],
      ['partial', ['1250']],
      ['final', ['1250 Oak', '12:50 Oak']],
    ]);
  });

  it('reports an error by its kind', async () => {
    const {emit, events} = await startAttempt('android');

    emit('onSpeechError', {error: {code: '7', message: '7/No match'}});

    expect(events).toEqual([['error', 'noSpeech']]);
  });

  it('ignores an error after the final result', async () => {
    const {emit, events} = await startAttempt('android');

    emit('onSpeechResults', {value: ['1250 Oak']});
    emit('onSpeechError', {error: {code: '5'}});

    expect(events).toEqual([['final', ['1250 Oak']]]);
  });
});

describe.each(['ios', 'android'])('attempts on %s', platform => {
  it('reports availability as a boolean', async () => {
    expect(await setUpRecognizer(platform).recognizer.isAvailable()).toBe(true);
  });

  it('passes the locale and the options to the native module', async () => {
    const {nativeModule} = await startAttempt(platform);

    expect(nativeModule.startSpeech).toHaveBeenCalledWith(
      'en-US',
      expect.objectContaining({...OPTIONS, REQUEST_PERMISSIONS_AUTO: false}),
      expect.any(Function),
    );
  });

  it('sends the events of a second attempt to its listener only', async () => {
    const {recognizer, emit, events} = await startAttempt(platform);
    const secondListener = createListener();

    await recognizer.start(OPTIONS, secondListener);
    emit('onSpeechPartialResults', {value: ['1250']});

    expect(events).toEqual([]);
    expect(secondListener.events).toEqual([['partial', ['1250']]]);
  });

  it('ignores events as soon as release() is called', async () => {
    const {recognizer, emit, events} = await startAttempt(platform);

    const released = recognizer.release();
    emit('onSpeechPartialResults', {value: ['1250']});
    await released;

    expect(events).toEqual([]);
  });

  it('waits for a pending release before it starts', async () => {
    const {recognizer, nativeCalls} = await startAttempt(platform);

    recognizer.release();
    await recognizer.start(OPTIONS, createListener());

    expect(nativeCalls).toEqual(['start', 'destroy', 'start']);
  });

  it('does not open the microphone for an attempt that is already released', async () => {
    const {recognizer, nativeCalls} = setUpRecognizer(platform);

    recognizer.start(OPTIONS, createListener());
    await recognizer.release();

    expect(nativeCalls).toEqual([]);
  });

  it('releases the native recognizer once', async () => {
    const {recognizer, nativeCalls} = await startAttempt(platform);

    await Promise.all([recognizer.release(), recognizer.release()]);

    expect(nativeCalls).toEqual(['start', 'destroy']);
  });

  it('starts again after a failed start', async () => {
    const {recognizer, nativeModule, nativeCalls} = setUpRecognizer(platform);
    nativeModule.startSpeech.mockImplementationOnce((...args) =>
      args.at(-1)('busy'),
    );
    await expect(recognizer.start(OPTIONS, createListener())).rejects.toThrow(
      'busy',
    );

    await recognizer.start(OPTIONS, createListener());

    expect(nativeCalls).toEqual(['destroy', 'start']);
  });
});
