import {screen, within} from '@testing-library/react-native';

import {saveGateCode} from '../../../dev/testing/gateCodeSteps';
import {createAppWithMap} from '../../../dev/testing/mapSteps';
import {pressButton, runEvent} from '../../../dev/testing/renderApp';

async function openFullScreenMap() {
  const app = createAppWithMap();
  await app.openProperty();
  await pressButton('Open full-screen map');
  return app;
}

it('shows the map with the gate code', async () => {
  await openFullScreenMap();

  expect(
    screen.getByRole('img', {name: 'Map of Sample Court'}),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('pound, 4, 3, 2, 1')).toBeOnTheScreen();
});

it("shows another driver's new code", async () => {
  const {store, property} = await openFullScreenMap();

  await runEvent(() => store.setGateCode(property.id, '#7777'));

  expect(screen.getByText('#7777')).toBeOnTheScreen();
});

it("labels a pending code and keeps the server's code beside it", async () => {
  const {services, openProperty} = createAppWithMap();
  await openProperty();
  await runEvent(() => services.connectivity.setConnected(false));
  await saveGateCode('#9999');

  await pressButton('Open full-screen map');

  expect(screen.getByText('#9999')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText('Other drivers see #4321')).toBeOnTheScreen();
});

it('returns to the property on Close', async () => {
  await openFullScreenMap();

  await pressButton('Close');

  expect(screen.getByRole('button', {name: 'Navigate'})).toBeOnTheScreen();
});

it('disables the back swipe, which would compete with a drag', async () => {
  await openFullScreenMap();

  const topScreen = screen.UNSAFE_getAllByProps({gestureEnabled: false}).at(-1);

  expect(
    within(topScreen).getByRole('button', {name: 'Close'}),
  ).toBeOnTheScreen();
});

it('says when the map is removed', async () => {
  const {store, property} = await openFullScreenMap();

  await runEvent(() => store.updateProperty(property.id, {mapImagePath: null}));

  expect(screen.getByText('No map uploaded')).toBeOnTheScreen();
});

it('says when the property is removed', async () => {
  const {store, property} = await openFullScreenMap();

  await runEvent(() => store.deleteProperty(property.id));

  expect(screen.getByText('This property was removed')).toBeOnTheScreen();
});
