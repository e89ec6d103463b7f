export interface ImageSize {
  width: number;
  height: number;
}

/** Scales size down, never up, so that its long side is at most maxSidePx. */
export function limitImageSize(size: ImageSize, maxSidePx: number): ImageSize {
  const scale = Math.min(1, maxSidePx / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
