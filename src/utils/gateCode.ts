import {countCharacters} from './countCharacters';

const MAX_GATE_CODE_LENGTH = 20;
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\p{Cf}\p{Cs}\p{Zl}\p{Zp}]/u;

const SPOKEN_CHARACTERS: Record<string, string> = {
  '#': 'pound',
  '*': 'star',
  '-': 'dash',
  ' ': 'space',
};

/** Returns the message for the user, or undefined for a valid code. */
export function validateGateCode(code: string): string | undefined {
  if (countCharacters(code) > MAX_GATE_CODE_LENGTH) {
    return `Use at most ${MAX_GATE_CODE_LENGTH} characters`;
  }
  if (CONTROL_CHARACTER_PATTERN.test(code.trim())) {
    return 'This code has a hidden character. Clear it and type it again.';
  }
  return undefined;
}

/** Formats a code for display; null means that no code was ever saved. */
export function formatGateCode(code: string | null): string {
  if (code === null) {
    return 'No code yet';
  }
  return code === '' ? 'No gate' : code;
}

/** Formats a code for a screen reader, one character at a time. */
export function spellGateCode(code: string | null): string {
  if (!code) {
    return formatGateCode(code);
  }
  return [...code]
    .map(character => SPOKEN_CHARACTERS[character] ?? character)
    .join(', ');
}

export interface CodeDescription {
  text: string;
  spokenText: string;
}

/** Describes a code as the object of a sentence, such as "others see #4321". */
export function describeGateCode(code: string | null): CodeDescription {
  if (code) {
    return {text: code, spokenText: spellGateCode(code)};
  }
  const text = code === null ? 'no code' : 'no gate';
  return {text, spokenText: text};
}
