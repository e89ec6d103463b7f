const ACCESS_CODE_PATTERN = /^[a-z0-9]{6,12}$/i;

/** Validates an access code or a manager code. Returns the message for the user, or undefined. */
export function validateAccessCode(code: string): string | undefined {
  return ACCESS_CODE_PATTERN.test(code.trim())
    ? undefined
    : 'Enter 6 to 12 letters and digits';
}
