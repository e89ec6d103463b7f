import {screen} from '@testing-library/react-native';

import {createAppRuntime} from '@/runtime';

import {createAppWithMap} from '../../dev/testing/mapSteps';
import {pressButton, runEvent} from '../../dev/testing/renderApp';

async function startNavigation(app = createAppWithMap()) {
  await app.openProperty();
  await pressButton('Navigate');
  return app;
}

function isPropertyOpen() {
  return screen.queryByRole('button', {name: 'Navigate'}) !== null;
}

it.each([
  [59, true],
  [61, false],
])(
  'on a launch %p minutes after Navigate, reopens the property: %p',
  async (minuteCount, expected) => {
    const {relaunch} = await startNavigation();
    jest.setSystemTime(Date.now() + minuteCount * 60_000);

    await relaunch();

    expect(isPropertyOpen()).toBe(expected);
  },
);

it('reopens the property once', async () => {
  const {relaunch} = await startNavigation();
  await relaunch();

  await relaunch();

  expect(isPropertyOpen()).toBe(false);
});

it('goes back from the reopened property to the list', async () => {
  const {relaunch} = await startNavigation();
  await relaunch();

  await pressButton('Back');

  expect(screen.getByRole('button', {name: /Sample Court/})).toBeOnTheScreen();
});

it('does not reopen it after the driver has returned to the running app', async () => {
  const {services, relaunch} = await startNavigation();
  await runEvent(() => services.appLifecycle.setForeground(false));
  await runEvent(() => services.appLifecycle.setForeground(true));

  await relaunch();

  expect(isPropertyOpen()).toBe(false);
});

it('does not reopen it if no navigation app opened', async () => {
  const app = createAppWithMap();
  app.services.links.installedSchemes.clear();
  await startNavigation(app);

  await app.relaunch();

  expect(isPropertyOpen()).toBe(false);
});

it('does not open a deleted property', async () => {
  const {store, property, relaunch} = await startNavigation();
  await runEvent(() => store.deleteProperty(property.id));

  await relaunch();

  expect(screen.queryByText('This property was removed')).toBeNull();
});

it('removes the stored destination on sign out', async () => {
  const {services} = await startNavigation();
  screen.unmount();

  await createAppRuntime(services).session.signOut();

  expect(services.dataStorage.getItem('activeNavigation')).toBeNull();
});
