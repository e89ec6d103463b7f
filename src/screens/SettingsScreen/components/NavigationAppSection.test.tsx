import {fireEvent, screen} from '@testing-library/react-native';

import {createAppWithMap} from '../../../../dev/testing/mapSteps';
import {
  pressButton,
  pressTab,
  runEvent,
} from '../../../../dev/testing/renderApp';

async function openSettingsWithWaze() {
  const app = createAppWithMap();
  app.services.links.installedSchemes.add('waze');
  await app.launchAs('driver');
  await pressTab('Settings');
  return app;
}

async function chooseApp(name) {
  await runEvent(() => fireEvent.press(screen.getByRole('radio', {name})));
}

async function cycleForeground({appLifecycle}) {
  await runEvent(() => appLifecycle.setForeground(false));
  await runEvent(() => appLifecycle.setForeground(true));
}

it('offers only installed apps', async () => {
  await openSettingsWithWaze();

  expect(screen.getByRole('radio', {name: 'Waze'})).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {name: 'Google Maps'})).toBeNull();
});

it('offers an app that was installed meanwhile', async () => {
  const {services} = await openSettingsWithWaze();
  services.links.installedSchemes.add('comgooglemaps');

  await cycleForeground(services);

  expect(screen.getByRole('radio', {name: 'Google Maps'})).toBeOnTheScreen();
});

it('marks the chosen app as selected', async () => {
  await openSettingsWithWaze();

  await chooseApp('Waze');

  expect(screen.getByRole('radio', {name: 'Waze'})).toBeChecked();
});

it('navigates with the chosen app after a relaunch', async () => {
  const {services, relaunch} = await openSettingsWithWaze();
  await chooseApp('Waze');
  await relaunch();
  await pressButton(/Sample Court/);

  await pressButton('Navigate');

  expect(services.links.openedUrls).toEqual([
    'waze://?ll=33.15,-96.62&navigate=yes',
  ]);
});

it('selects "Device default" once the chosen app is uninstalled', async () => {
  const {services} = await openSettingsWithWaze();
  await chooseApp('Waze');
  services.links.installedSchemes.delete('waze');

  await cycleForeground(services);

  expect(screen.getByRole('radio', {name: 'Device default'})).toBeChecked();
});
