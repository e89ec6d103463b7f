/** A wider range spans blocks, so the numbers inside it can be other buildings. */
const MAX_RANGE_WIDTH = 100;
/** In "37-45", as in Queens, the groups can be the halves of one number. */
const MAX_HALF_LENGTH = 2;

/** Lists the numbers between two on the same side of a street. */
function listNumbersBetween(first: number, last: number): string[] {
  const width = last - first;
  if (width > MAX_RANGE_WIDTH || width % 2 !== 0) {
    return [];
  }
  return Array.from({length: width / 2 - 1}, (_, index) =>
    String(first + 2 * (index + 1)),
  );
}

/**
 * Lists the digits that denote a stored house number. "100-104" and "1400-04"
 * are ranges, "100/104" is two numbers, and "37-10" is 3710.
 */
export function expandHouseNumber(houseNumber: string): string[] {
  const [first = '', second] = houseNumber.split(/\D/);
  if (second === undefined) {
    return first === '' ? [] : [first];
  }
  const last = first.slice(0, -second.length) + second;
  const spokenWhole = first + second;
  if (Number(last) <= Number(first)) {
    return [spokenWhole];
  }
  // Read as a whole, "1-4" would be the house numbers 14 and 124.
  if (second.length === 1) {
    return [first, last];
  }
  const spokenWithTo = `${first}2${second}`;
  const canBeOneNumber =
    second.length <= MAX_HALF_LENGTH && first.length <= MAX_HALF_LENGTH + 1;
  const innerNumbers =
    houseNumber.includes('-') && !canBeOneNumber
      ? listNumbersBetween(Number(first), Number(last))
      : [];
  return [first, last, ...innerNumbers, spokenWhole, spokenWithTo];
}
