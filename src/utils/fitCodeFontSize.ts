/** Advance width of every JetBrains Mono glyph, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.6;

export interface CodeFontBounds {
  availableWidth: number;
  minFontSize: number;
  maxFontSize: number;
}

/** Returns the largest font size at which code fits one line; at minFontSize it can wrap. */
export function fitCodeFontSize(
  code: string,
  {availableWidth, minFontSize, maxFontSize}: CodeFontBounds,
): number {
  const fittingSize = Math.floor(
    availableWidth / (code.length * GLYPH_WIDTH_RATIO),
  );
  return Math.max(minFontSize, Math.min(maxFontSize, fittingSize));
}
