// These functions run on the UI thread. A worklet is not hoisted, so each one
// is declared above its callers.

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** x and y offset the map's center from the viewport's. At zoom 1 the whole map fits. */
export interface MapTransform extends Point {
  zoom: number;
}

export interface MapLayout {
  viewportSize: Size;
  /** The map's size in points at zoom 1. */
  fittedSize: Size;
  maxZoom: number;
}

const DOUBLE_TAP_ZOOM = 2.5;
const MIN_MAX_ZOOM = 3;

/** Fits an image of imageSize pixels. Zooming ends at one point per pixel, or 3× for a small image. */
export function computeMapLayout(
  imageSize: Size,
  viewportSize: Size,
): MapLayout {
  const scale = Math.min(
    viewportSize.width / imageSize.width,
    viewportSize.height / imageSize.height,
  );
  return {
    viewportSize,
    fittedSize: {
      width: imageSize.width * scale,
      height: imageSize.height * scale,
    },
    maxZoom: Math.max(MIN_MAX_ZOOM, 1 / scale),
  };
}

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** The offset at which the map's edge meets the viewport's; 0 on an axis where the map fits. */
export function getMaxOffset(zoom: number, layout: MapLayout): Point {
  'worklet';
  const {fittedSize, viewportSize} = layout;
  return {
    x: Math.max(0, (fittedSize.width * zoom - viewportSize.width) / 2),
    y: Math.max(0, (fittedSize.height * zoom - viewportSize.height) / 2),
  };
}

export function clampTransform(
  transform: MapTransform,
  layout: MapLayout,
): MapTransform {
  'worklet';
  const zoom = clampNumber(transform.zoom, 1, layout.maxZoom);
  const maxOffset = getMaxOffset(zoom, layout);
  return {
    zoom,
    x: clampNumber(transform.x, -maxOffset.x, maxOffset.x),
    y: clampNumber(transform.y, -maxOffset.y, maxOffset.y),
  };
}

export function panTransform(
  {zoom, x, y}: MapTransform,
  change: Point,
  layout: MapLayout,
): MapTransform {
  'worklet';
  return clampTransform({zoom, x: x + change.x, y: y + change.y}, layout);
}

/**
 * Multiplies the zoom by factor, keeping the map still under focalPoint, which
 * is measured from the viewport's top left corner.
 */
export function zoomTransform(
  transform: MapTransform,
  factor: number,
  focalPoint: Point,
  layout: MapLayout,
): MapTransform {
  'worklet';
  const zoom = clampNumber(transform.zoom * factor, 1, layout.maxZoom);
  const appliedFactor = zoom / transform.zoom;
  const focalX = focalPoint.x - layout.viewportSize.width / 2;
  const focalY = focalPoint.y - layout.viewportSize.height / 2;
  return clampTransform(
    {
      zoom,
      x: focalX + (transform.x - focalX) * appliedFactor,
      y: focalY + (transform.y - focalY) * appliedFactor,
    },
    layout,
  );
}

/** Zooms in on tapPoint, or back to the whole map if it is zoomed. */
export function toggleZoom(
  transform: MapTransform,
  tapPoint: Point,
  layout: MapLayout,
): MapTransform {
  'worklet';
  return transform.zoom > 1
    ? {zoom: 1, x: 0, y: 0}
    : zoomTransform(transform, DOUBLE_TAP_ZOOM, tapPoint, layout);
}
