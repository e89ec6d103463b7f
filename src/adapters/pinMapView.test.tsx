import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {act, render, screen} from '@testing-library/react-native';

import {createPinMapView} from './pinMapView';

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  MapView: 'MapView',
  PointAnnotation: 'PointAnnotation',
  StyleURL: {Light: 'light-style', Dark: 'dark-style'},
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
}));

const props = {
  position: {lat: 33.1, lng: -96.6},
  colorScheme: 'light',
  pinColor: '#0B62E0',
  onPositionChange: jest.fn(),
  onLoadError: jest.fn(),
};

async function renderMap(PinMapView = createPinMapView('pk.token')) {
  render(<PinMapView {...props} />);
  await act(async () => {});
  return PinMapView;
}

function getProps(type) {
  return screen.UNSAFE_getByType(type).props;
}

beforeEach(() => jest.resetAllMocks());

it('creates no map view until the token is set', async () => {
  setAccessToken.mockReturnValue(new Promise(() => {}));

  await renderMap();

  expect(setAccessToken).toHaveBeenCalledWith('pk.token');
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
  expect(screen.toJSON()).toBeNull();
});

it('disables telemetry once for all maps', async () => {
  await renderMap(await renderMap());

  expect(setTelemetryEnabled.mock.calls).toEqual([[false]]);
});

it('moves the pin and the camera to a new position, longitude first', async () => {
  const PinMapView = await renderMap();

  screen.rerender(<PinMapView {...props} position={{lat: 34, lng: -97}} />);

  expect(getProps('PointAnnotation').coordinate).toEqual([-97, 34]);
  expect(getProps('Camera').centerCoordinate).toEqual([-97, 34]);
});

it.each([
  ['PointAnnotation', 'onDragEnd'],
  ['MapView', 'onPress'],
])('reports the position of %s.%s', async (type, handlerName) => {
  await renderMap();

  getProps(type)[handlerName]({geometry: {coordinates: [-97, 34]}});

  expect(props.onPositionChange).toHaveBeenCalledWith({lat: 34, lng: -97});
});

it('uses the dark style in the dark color scheme', async () => {
  const PinMapView = await renderMap();

  screen.rerender(<PinMapView {...props} colorScheme="dark" />);

  expect(getProps('MapView').styleURL).toBe('dark-style');
});

it('reports a tile error', async () => {
  await renderMap();

  getProps('MapView').onMapLoadingError();

  expect(props.onLoadError).toHaveBeenCalledTimes(1);
});

it('reports a failure to set the token', async () => {
  setAccessToken.mockRejectedValue(new Error('failed'));

  await renderMap();

  expect(props.onLoadError).toHaveBeenCalledTimes(1);
});
