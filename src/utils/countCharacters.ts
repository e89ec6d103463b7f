/** Counts as the API does: code points, after trimming. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}
