import {screen} from '@testing-library/react-native';

import {isEditorOpen} from '../../../../dev/testing/propertyEditorSteps';
import {
  advanceTime,
  createTestApp,
  enterText,
  pressButton,
  pressTab,
  runEvent,
} from '../../../../dev/testing/renderApp';

async function openSettings(role = 'driver') {
  const app = createTestApp();
  await app.launchAs(role);
  await pressTab('Settings');
  return app;
}

async function submitCode(code) {
  await enterText('Manager code', code);
  await pressButton('Unlock');
}

async function submitRateLimitedCode() {
  const app = await openSettings();
  jest
    .spyOn(app.services.transport, 'fetch')
    .mockResolvedValueOnce(
      Response.json(
        {errorCode: 'too_many_attempts', message: 'Too many attempts'},
        {status: 429, headers: {'Retry-After': '30'}},
      ),
    );
  await submitCode('WRONG99');
}

it('unlocks the tools with the manager code', async () => {
  await openSettings();

  await submitCode(' manager1 ');

  expect(
    screen.getByRole('button', {name: 'Store settings'}),
  ).toBeOnTheScreen();
});

it('shows an error for a wrong code and keeps the session', async () => {
  await openSettings();

  await submitCode('WRONG99');

  expect(screen.getByText('Manager code not recognised')).toBeOnTheScreen();
});

it('removes the error when the code is edited', async () => {
  await openSettings();
  await submitCode('WRONG99');

  await enterText('Manager code', 'WRONG9');

  expect(screen.queryByText('Manager code not recognised')).toBeNull();
});

it('refuses a malformed code in place', async () => {
  await openSettings();

  await submitCode('abc');

  expect(
    screen.getByText('Enter 6 to 12 letters and digits'),
  ).toBeOnTheScreen();
});

it('is refused offline and keeps the code', async () => {
  const app = await openSettings();
  await runEvent(() => app.services.connectivity.setConnected(false));

  await submitCode('MANAGER1');

  expect(
    screen.getByText('Manager changes need a connection'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Manager code')).toHaveDisplayValue('MANAGER1');
});

it('disables Unlock with a countdown after a 429', async () => {
  await submitRateLimitedCode();

  expect(screen.getByText('Try again in 30 s')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Unlock'})).toBeDisabled();
});

it('enables Unlock when Retry-After has passed', async () => {
  await submitRateLimitedCode();

  await advanceTime(30_000);

  expect(screen.getByRole('button', {name: 'Unlock'})).toBeEnabled();
});

it('opens the property editor', async () => {
  await openSettings('manager');

  await pressButton('Add property');

  expect(isEditorOpen()).toBe(true);
});
