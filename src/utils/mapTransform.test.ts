import {
  clampTransform,
  computeMapLayout,
  panTransform,
  toggleZoom,
  zoomTransform,
} from './mapTransform';

const VIEWPORT_SIZE = {width: 400, height: 600};
/** Fitted to 400 × 300, with a maximum zoom of 5. */
const LAYOUT = computeMapLayout({width: 2000, height: 1500}, VIEWPORT_SIZE);
const FITTED = {zoom: 1, x: 0, y: 0};

/** The point of the fitted map, from its center, that is drawn at viewportPoint. */
function getMapPoint({zoom, x, y}, viewportPoint) {
  return {
    x: (viewportPoint.x - VIEWPORT_SIZE.width / 2 - x) / zoom,
    y: (viewportPoint.y - VIEWPORT_SIZE.height / 2 - y) / zoom,
  };
}

describe('computeMapLayout', () => {
  it.each([
    [
      {width: 2000, height: 1000},
      {width: 400, height: 200},
    ],
    [
      {width: 500, height: 2000},
      {width: 150, height: 600},
    ],
    [
      {width: 100, height: 100},
      {width: 400, height: 400},
    ],
  ])('fits %p as %p', (imageSize, expected) => {
    expect(computeMapLayout(imageSize, VIEWPORT_SIZE).fittedSize).toEqual(
      expected,
    );
  });

  it('allows zooming to one point per pixel', () => {
    expect(LAYOUT.fittedSize.width * LAYOUT.maxZoom).toBe(2000);
  });

  it('allows a zoom of 3 for a small image', () => {
    expect(
      computeMapLayout({width: 400, height: 300}, VIEWPORT_SIZE).maxZoom,
    ).toBe(3);
  });
});

describe('zoomTransform', () => {
  const ZOOMED = {zoom: 3, x: 40, y: -20};
  const FOCAL_POINT = {x: 120, y: 350};

  it.each([
    ['zooming in', 1.5],
    ['zooming out', 0.9],
    ['the maximum zoom limits the factor', 10],
  ])('keeps the map still under the focal point when %s', (_, factor) => {
    const expected = getMapPoint(ZOOMED, FOCAL_POINT);

    const transform = zoomTransform(ZOOMED, factor, FOCAL_POINT, LAYOUT);

    expect(getMapPoint(transform, FOCAL_POINT)).toEqual({
      x: expect.closeTo(expected.x),
      y: expect.closeTo(expected.y),
    });
  });

  it('stops at the maximum zoom', () => {
    expect(zoomTransform(ZOOMED, 10, FOCAL_POINT, LAYOUT).zoom).toBe(5);
  });

  it('stops zooming out at the whole, centered map', () => {
    expect(zoomTransform(ZOOMED, 0.1, FOCAL_POINT, LAYOUT)).toEqual({
      zoom: 1,
      x: expect.closeTo(0),
      y: expect.closeTo(0),
    });
  });
});

describe('panTransform', () => {
  it('moves the map with the finger', () => {
    expect(
      panTransform({zoom: 4, x: 10, y: 10}, {x: 30, y: -50}, LAYOUT),
    ).toEqual({zoom: 4, x: 40, y: -40});
  });

  it("stops at the map's edges", () => {
    expect(
      panTransform({zoom: 4, x: 0, y: 0}, {x: 9000, y: -9000}, LAYOUT),
    ).toEqual({zoom: 4, x: 600, y: -300});
  });

  it('keeps the map centered on an axis where it fits', () => {
    expect(
      panTransform({zoom: 1.5, x: 0, y: 0}, {x: 50, y: 50}, LAYOUT),
    ).toEqual({zoom: 1.5, x: 50, y: 0});
  });
});

describe('toggleZoom', () => {
  it('zooms in on the tapped point', () => {
    expect(toggleZoom(FITTED, {x: 300, y: 320}, LAYOUT)).toEqual({
      zoom: 2.5,
      x: -150,
      y: -30,
    });
  });

  it('returns a zoomed map to the whole map', () => {
    expect(
      toggleZoom({zoom: 1.2, x: 30, y: 0}, {x: 10, y: 10}, LAYOUT),
    ).toEqual(FITTED);
  });
});

it('clamps a transform to a layout that has changed', () => {
  const layout = computeMapLayout({width: 400, height: 600}, VIEWPORT_SIZE);

  expect(clampTransform({zoom: 5, x: 800, y: 10}, layout)).toEqual({
    zoom: 3,
    x: 400,
    y: 10,
  });
});
