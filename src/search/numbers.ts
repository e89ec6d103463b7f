function indexWords(text: string, step: number): [string, number][] {
  return text
    .trim()
    .split(/\s+/)
    .map((word, index) => [word, (index + 1) * step]);
}

export const CARDINALS: ReadonlyMap<string, number> = new Map([
  ...indexWords(
    `one two three four five six seven eight nine ten eleven twelve thirteen
     fourteen fifteen sixteen seventeen eighteen nineteen`,
    1,
  ),
  ...indexWords(
    'ten twenty thirty forty fifty sixty seventy eighty ninety',
    10,
  ),
  ['zero', 0],
  ['hundred', 100],
  ['thousand', 1000],
]);

export const ORDINALS: ReadonlyMap<string, number> = new Map([
  ...indexWords(
    `first second third fourth fifth sixth seventh eighth ninth tenth eleventh
     twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth
     nineteenth`,
    1,
  ),
  ...indexWords(
    `tenth twentieth thirtieth fortieth fiftieth sixtieth seventieth eightieth
     ninetieth`,
    10,
  ),
  ['hundredth', 100],
]);

const HOMOPHONES: ReadonlyMap<string, number> = new Map(
  Object.entries({
    o: 0,
    oh: 0,
    owe: 0,
    won: 1,
    to: 2,
    too: 2,
    for: 4,
    fore: 4,
    ate: 8,
  }),
);

const REPEAT_COUNTS: ReadonlyMap<string, number> = new Map([
  ['double', 2],
  ['triple', 3],
]);

export function isNumeral(word = ''): boolean {
  const firstCharacter = word.charAt(0);
  return firstCharacter >= '0' && firstCharacter <= '9';
}

export function isOrdinal(word = ''): boolean {
  return isNumeral(word) ? !isNumeral(word.slice(-1)) : ORDINALS.has(word);
}

/** True for a numeral, a cardinal or an ordinal, but not for a homophone. */
export function isNumber(word = ''): boolean {
  return isNumeral(word) || CARDINALS.has(word) || ORDINALS.has(word);
}

function isMultiplier(word = ''): boolean {
  return word === 'hundred' || word === 'hundredth' || word === 'thousand';
}

/** True if `words[index]` can be part of a spoken number, homophones included. */
export function isNumberPart(words: readonly string[], index: number): boolean {
  const word = words[index] ?? '';
  if (word === 'and') {
    return isMultiplier(words[index - 1]) && isNumber(words[index + 1]);
  }
  if (REPEAT_COUNTS.has(word)) {
    return isNumberPart(words, index + 1);
  }
  return isNumber(word) || HOMOPHONES.has(word);
}

function getDigits(word: string): string {
  if (isNumeral(word)) {
    return isOrdinal(word) ? word.slice(0, -2) : word;
  }
  return String(
    CARDINALS.get(word) ?? ORDINALS.get(word) ?? HOMOPHONES.get(word) ?? '',
  );
}

/** Concatenates groups below one hundred: "one twenty five oh six" gives 12506. */
function readGroups(words: readonly string[]): string {
  let digits = '';
  let previousWord = '';
  for (const word of words) {
    const wordDigits = getDigits(word);
    if (previousWord.endsWith('ty') && /^[1-9]$/.test(wordDigits)) {
      digits = digits.slice(0, -1);
    }
    digits += wordDigits.repeat(REPEAT_COUNTS.get(previousWord) ?? 1);
    previousWord = word;
  }
  return digits;
}

/**
 * Reads the words of one number as digits, whether spoken in pairs, digit by
 * digit or with "hundred" and "thousand", or written as several numerals.
 */
export function readDigits(words: readonly string[]): string {
  const thousandIndex = words.indexOf('thousand');
  const multiplierIndex =
    thousandIndex >= 0 ? thousandIndex : words.findIndex(isMultiplier);
  if (multiplierIndex < 0) {
    return readGroups(words);
  }
  const leadingDigits = readDigits(words.slice(0, multiplierIndex)) || '1';
  const trailingDigits = readDigits(words.slice(multiplierIndex + 1));
  return (
    leadingDigits + trailingDigits.padStart(thousandIndex >= 0 ? 3 : 2, '0')
  );
}

export function formatOrdinal(digits: string): string {
  const isTeen = digits.charAt(digits.length - 2) === '1';
  const ending = ['th', 'st', 'nd', 'rd'][Number(digits.slice(-1))];
  return digits + (isTeen ? 'th' : (ending ?? 'th'));
}

/** Reads the words of one number as a numeral such as "1250" or "125th". */
export function readNumeral(words: readonly string[]): string {
  const digits = readDigits(words);
  return isOrdinal(words.at(-1)) ? formatOrdinal(digits) : digits;
}

function continuesNumber(words: readonly string[], index: number): boolean {
  const word = words[index];
  return (
    !isOrdinal(words[index - 1]) &&
    isNumberPart(words, index) &&
    !isNumeral(word) &&
    word !== 'to' &&
    word !== 'for'
  );
}

/** Replaces each number that is written in words with its numeral. */
export function replaceNumberWords(words: readonly string[]): string[] {
  const result: string[] = [];
  let start = 0;
  while (start < words.length) {
    const word = words[start] ?? '';
    let end = start + 1;
    if (isNumber(word) && !isNumeral(word)) {
      while (continuesNumber(words, end)) {
        end += 1;
      }
    }
    result.push(isNumber(word) ? readNumeral(words.slice(start, end)) : word);
    start = end;
  }
  return result;
}
