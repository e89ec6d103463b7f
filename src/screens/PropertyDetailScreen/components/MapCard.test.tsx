import {screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {themePreferenceAtom} from '@/atoms/preferences';
import {createAppStore} from '@/atoms/store';

import {
  createAppWithMap,
  getMapImageProps,
} from '../../../../dev/testing/mapSteps';
import {pressButton, runEvent} from '../../../../dev/testing/renderApp';

const IMAGE_ROUTE = 'GET /images';

function getMap() {
  return screen.getByRole('img', {name: 'Map of Sample Court'});
}

it('shows the map of a property that was never opened, after a launch offline', async () => {
  const {services, property, launchAs, relaunch} = createAppWithMap();
  await launchAs('driver');
  await runEvent(() => services.connectivity.setConnected(false));
  await relaunch();

  await pressButton(/Sample Court/);

  expect(getMapImageProps().uri).toBe(`file:///maps/${property.mapImagePath}`);
});

it('shows a map that is replaced while it is open', async () => {
  const {store, property, openProperty} = createAppWithMap();
  await openProperty();
  const mapImagePath = store.addImage();

  await runEvent(() => store.updateProperty(property.id, {mapImagePath}));

  expect(getMapImageProps().uri).toBe(`file:///maps/${mapImagePath}`);
});

it('opens the full-screen map on a tap', async () => {
  await createAppWithMap().openProperty();

  await runEvent(() => fireGestureHandler(getByGestureTestId('map-tap')));

  expect(screen.getByRole('button', {name: 'Close'})).toBeOnTheScreen();
});

it('says "No map uploaded" for a property without a map', async () => {
  await createAppWithMap({mapImagePath: null}).openProperty();

  expect(screen.getByText('No map uploaded')).toBeOnTheScreen();
});

it('shows the gate code while the map is loading', async () => {
  const {services, openProperty} = createAppWithMap();
  services.transport.setFault('timeout', {route: IMAGE_ROUTE});

  await openProperty();

  expect(screen.getByText('Loading map')).toBeOnTheScreen();
  expect(screen.getByText('#4321')).toBeOnTheScreen();
});

it("downloads the open property's map while other downloads are stalled", async () => {
  const {services, store, openProperty} = createAppWithMap();
  for (const name of ['Alder', 'Birch', 'Cedar', 'Dogwood']) {
    store.addProperty({name, mapImagePath: store.addImage()});
  }
  services.transport.setFault('timeout', {route: IMAGE_ROUTE, count: 3});

  await openProperty();

  expect(getMap()).toBeOnTheScreen();
});

async function openMissingMapOffline() {
  const {services, openProperty} = createAppWithMap();
  services.transport.setFault('serverError', {route: IMAGE_ROUTE});
  await openProperty();
  await runEvent(() => services.connectivity.setConnected(false));
  return services;
}

it('says offline that a map is not downloaded yet', async () => {
  await openMissingMapOffline();

  expect(screen.getByText('Map not downloaded yet')).toBeOnTheScreen();
  expect(
    screen.getByText("It downloads when you're back online."),
  ).toBeOnTheScreen();
});

it('shows a missing map once the phone is back online', async () => {
  const services = await openMissingMapOffline();

  await runEvent(() => services.connectivity.setConnected(true));

  expect(getMap()).toBeOnTheScreen();
});

it('repeats a failed download on "Try again"', async () => {
  const {services, openProperty} = createAppWithMap();
  services.transport.setFault('serverError', {route: IMAGE_ROUTE});
  await openProperty();
  services.transport.setFault(null);

  await pressButton('Try again');

  expect(getMap()).toBeOnTheScreen();
});

it('says when the file cannot be decoded', async () => {
  await createAppWithMap().openProperty();

  await runEvent(() => getMapImageProps().onError());

  expect(screen.getByText("We couldn't open this map")).toBeOnTheScreen();
});

it('downloads an undecodable file again on "Try again"', async () => {
  const {services, openProperty} = createAppWithMap();
  await openProperty();
  await runEvent(() => getMapImageProps().onError());
  const downloadFile = jest.spyOn(services.mapFileStorage, 'downloadFile');

  await pressButton('Try again');

  expect(downloadFile).toHaveBeenCalledTimes(1);
  expect(getMap()).toBeOnTheScreen();
});

it.each([
  ['dark', true],
  ['light', false],
] as const)('in the %s theme, dims the map: %p', async (theme, isDimmed) => {
  const {services, openProperty} = createAppWithMap();
  createAppStore(services).set(themePreferenceAtom, theme);

  await openProperty();

  expect(screen.queryByTestId('map-dimmer') !== null).toBe(isDimmed);
});
