export type SpeechErrorKind =
  | 'noSpeech'
  | 'permission'
  | 'network'
  /** The device has no recognizer, or dictation is disabled. */
  | 'unavailable'
  /** Any other recognizer failure, including a missing on-device language pack. */
  | 'service';

export interface SpeechOptions {
  preferOnDevice: boolean;
  contextualStrings: string[];
}

/** transcripts holds the recognizer's alternatives, best first, and can be empty. */
export interface SpeechListener {
  onPartialResult(transcripts: string[]): void;
  onFinalResult(transcripts: string[]): void;
  onError(kind: SpeechErrorKind): void;
}

export interface SpeechRecognizer {
  /** Call only after the permissions are granted; on iOS it would prompt for them. */
  isAvailable(): Promise<boolean>;
  /** Releases any earlier attempt, then opens the microphone. */
  start(options: SpeechOptions, listener: SpeechListener): Promise<void>;
  /** Ends the audio input. A final result usually follows, but can be missing. */
  stop(): Promise<void>;
  /** Releases the microphone and the audio session. Idempotent. */
  release(): Promise<void>;
}

/** The microphone permission, plus speech recognition on iOS. */
export interface VoicePermissions {
  /** Resolves whether all are granted, without a prompt. */
  check(): Promise<boolean>;
  /** Prompts where the system still allows it; resolves whether all are granted. */
  request(): Promise<boolean>;
  openSettings(): Promise<void>;
}
