/** Converts upper-case or lower-case text to title case: "NE 45TH ST" gives "NE 45th St". */
export function formatDisplayCase(text: string): string {
  const isMixedCase =
    text !== text.toUpperCase() && text !== text.toLowerCase();
  if (isMixedCase) {
    return text;
  }
  return text
    .toLowerCase()
    .replace(/(?<![\p{L}\d'])\p{L}/gu, letter => letter.toUpperCase())
    .replace(/(?<=\b(?:Mc|O'))\p{L}/gu, letter => letter.toUpperCase())
    .replace(/\b(?:[NS][ew]|Us|Mlk)\b/g, abbreviation =>
      abbreviation.toUpperCase(),
    );
}
