/** Room for a field's label above its input, and for its message below. */
const MAX_MARGIN = 56;

/** A vertical range in the coordinates of the scrolled content. */
export interface VerticalRange {
  top: number;
  height: number;
}

/** Returns the scroll offset nearest to viewport.top at which input is visible. */
export function getRevealOffset(
  input: VerticalRange,
  viewport: VerticalRange,
): number {
  const freeHeight = viewport.height - input.height;
  const margin = Math.max(0, Math.min(MAX_MARGIN, freeHeight / 2));
  const maxOffset = input.top - margin;
  const minOffset = input.top - freeHeight + margin;
  return Math.max(0, minOffset, Math.min(maxOffset, viewport.top));
}
