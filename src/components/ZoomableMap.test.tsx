import {fireEvent, render, screen} from '@testing-library/react-native';
import {PixelRatio} from 'react-native';
import {GestureHandlerRootView, State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {ServicesContext} from '@/services/ServicesContext';

import {getMapImageProps} from '../../dev/testing/mapSteps';
import {
  advanceTime,
  createTestApp,
  runEvent,
} from '../../dev/testing/renderApp';
import {ZoomableMap} from './ZoomableMap';

/** Renders a map in a 400 × 300 viewport; the image has not loaded yet. */
async function renderMap() {
  render(
    <ServicesContext value={createTestApp().services}>
      <GestureHandlerRootView>
        <ZoomableMap
          uri="file:///map.png"
          accessibilityLabel="Map"
          onError={jest.fn()}
        />
      </GestureHandlerRootView>
    </ServicesContext>,
  );
  await runEvent(() =>
    fireEvent(screen.getByRole('img'), 'layout', {
      nativeEvent: {layout: {width: 400, height: 300}},
    }),
  );
}

async function renderLoadedMap() {
  await renderMap();
  await runEvent(() => getMapImageProps().onLoad({width: 2000, height: 1500}));
}

function getImageStyle() {
  return screen.root.find(node => node.props.jestAnimatedStyle !== undefined)
    .props.jestAnimatedStyle.value;
}

/** The drawn width in points, and the offset from the viewport's center. */
function getImageFrame() {
  const {translateX, translateY, scale} = Object.assign(
    {},
    ...getImageStyle().transform,
  );
  return {
    width: Math.round(getMapImageProps().width * scale),
    x: Math.round(translateX) || 0,
    y: Math.round(translateY) || 0,
  };
}

async function performGesture(testId, events) {
  await runEvent(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(500);
}

async function doubleTapCenter() {
  await performGesture('map-double-tap', [
    {state: State.ACTIVE, x: 200, y: 150},
  ]);
}

it("lays the image out at a map's largest pixel size", async () => {
  await renderLoadedMap();

  expect(getMapImageProps().width * PixelRatio.get()).toBe(2000);
});

it('hides the image until its size is known', async () => {
  await renderMap();

  expect(getImageStyle().opacity).toBe(0);
});

it('fits the loaded image to the viewport', async () => {
  await renderLoadedMap();

  expect(getImageStyle().opacity).toBe(1);
  expect(getImageFrame()).toEqual({width: 400, x: 0, y: 0});
});

it('pinches about the focal point', async () => {
  await renderLoadedMap();

  await performGesture(
    'map-pinch',
    [1, 1, 2].map(scale => ({scale, focalX: 100, focalY: 100})),
  );

  expect(getImageFrame()).toEqual({width: 800, x: 100, y: 50});
});

it('zooms in and out on a double tap', async () => {
  await renderLoadedMap();

  await doubleTapCenter();
  expect(getImageFrame().width).toBe(1000);

  await doubleTapCenter();
  expect(getImageFrame().width).toBe(400);
});

it('pans a zoomed map as far as its edge', async () => {
  await renderLoadedMap();
  await doubleTapCenter();

  await performGesture(
    'map-pan',
    [0, 0, 900].map(translationX => ({
      translationX,
      translationY: 0,
      velocityX: 0,
      velocityY: 0,
    })),
  );

  expect(getImageFrame()).toEqual({width: 1000, x: 300, y: 0});
});

it('leaves a one-finger drag to the page until the map is zoomed', async () => {
  await renderLoadedMap();
  expect(getByGestureTestId('map-pan').config.minPointers).toBe(2);

  await doubleTapCenter();
  expect(getByGestureTestId('map-pan').config.minPointers).toBe(1);
});
