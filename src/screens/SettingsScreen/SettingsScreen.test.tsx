import {fireEvent, screen} from '@testing-library/react-native';
import {StatusBar, useColorScheme} from 'react-native';

import {
  openSampleCourt,
  saveGateCode,
} from '../../../dev/testing/gateCodeSteps';
import {
  createTestApp,
  pressButton,
  pressTab,
  runEvent,
} from '../../../dev/testing/renderApp';

async function openSettings() {
  const app = createTestApp();
  await app.launchAs('driver');
  await pressTab('Settings');
  return app;
}

async function chooseTheme(name) {
  await runEvent(() => fireEvent.press(screen.getByRole('radio', {name})));
}

const getStatusBarStyle = () =>
  screen.UNSAFE_getByType(StatusBar).props.barStyle;

beforeEach(() => useColorScheme.mockReturnValue('light'));

it('shows the app version', async () => {
  await openSettings();

  expect(screen.getByText('Gatebook 1.0.0')).toBeOnTheScreen();
});

it('applies the dark theme at once', async () => {
  await openSettings();

  await chooseTheme('Dark');

  expect(getStatusBarStyle()).toBe('light-content');
});

it('passes the theme to the system UI', async () => {
  const app = await openSettings();

  await chooseTheme('Dark');

  expect(app.services.systemUi.appliedTheme).toBe('dark');
});

it('keeps the theme after a restart', async () => {
  const app = await openSettings();
  await chooseTheme('Dark');

  await app.relaunch();

  expect(getStatusBarStyle()).toBe('light-content');
});

it('follows a dark system theme by default', async () => {
  useColorScheme.mockReturnValue('dark');

  await openSettings();

  expect(getStatusBarStyle()).toBe('light-content');
});

it('signs out once confirmed', async () => {
  await openSettings();
  await pressButton('Sign out');

  await pressButton('Sign out');

  expect(screen.getByLabelText('Store access code')).toBeOnTheScreen();
});

it('stays signed in when the confirmation is dismissed', async () => {
  await openSettings();
  await pressButton('Sign out');

  await pressButton('Dismiss');

  expect(screen.getByText('Test Store · Driver')).toBeOnTheScreen();
});

it('warns about unsent edits before signing out', async () => {
  const app = await openSampleCourt();
  await runEvent(() => app.services.connectivity.setConnected(false));
  await saveGateCode('#9999');
  await pressButton('Back');
  await pressTab('Settings');

  await pressButton('Sign out');

  expect(
    screen.getByText(/1 gate code change hasn't been sent/),
  ).toBeOnTheScreen();
});
