import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  createTestApp,
  enterText,
  pressButton,
  runEvent,
} from '../../../dev/testing/renderApp';

async function submitCode(code) {
  await enterText('Store access code', code);
  await pressButton('Unlock');
}

async function submitWrongCodes(count) {
  for (let index = 0; index < count; index += 1) {
    await submitCode('WRONG99');
  }
}

it('opens the property list for a code pasted with spaces in another case', async () => {
  const app = createTestApp();
  await app.launch();

  await submitCode(` ${app.store.accessCode.toLowerCase()} `);

  expect(screen.getByText('No properties yet')).toBeOnTheScreen();
});

it('reports a wrong code', async () => {
  await createTestApp().launch();

  await submitCode('WRONG99');

  expect(screen.getByText('Code not recognised')).toBeOnTheScreen();
});

it.each(['', 'ABC12', 'ABCDEFGHIJ123', 'ABC-123'])(
  'rejects the malformed code %p without a request',
  async code => {
    const app = createTestApp();
    await app.launch();

    await submitCode(code);

    expect(
      screen.getByText('Enter 6 to 12 letters and digits'),
    ).toBeOnTheScreen();
    expect(app.services.transport.requestLog).toEqual([]);
  },
);

it('asks for a connection when offline', async () => {
  const app = createTestApp();
  app.services.connectivity.setConnected(false);
  await app.launch();

  await submitCode(app.store.accessCode);

  expect(
    screen.getByText('Connect to the internet to unlock'),
  ).toBeOnTheScreen();
});

it('counts down the lockout after five wrong codes', async () => {
  await createTestApp().launch();
  await submitWrongCodes(5);

  await advanceTime(6000);

  expect(
    screen.getByRole('button', {name: 'Try again in 54 s'}),
  ).toBeDisabled();
});

it('keeps the lockout after a restart', async () => {
  const app = createTestApp();
  await app.launch();
  await submitWrongCodes(5);

  await app.relaunch();

  expect(screen.getByRole('button', {name: /Try again in/})).toBeDisabled();
});

it('enables Unlock when the lockout ends', async () => {
  await createTestApp().launch();
  await submitWrongCodes(5);

  await advanceTime(60_000);

  expect(screen.getByRole('button', {name: 'Unlock'})).toBeEnabled();
});

it('disables Unlock for the Retry-After of a 429', async () => {
  const app = createTestApp();
  app.services.transport.fetch = async () =>
    Response.json(
      {errorCode: 'too_many_attempts', message: 'Too many attempts'},
      {status: 429, headers: {'Retry-After': '45'}},
    );
  await app.launch();

  await submitCode('WRONG99');

  expect(
    screen.getByRole('button', {name: 'Try again in 45 s'}),
  ).toBeDisabled();
});

it('explains a revoked session', async () => {
  const app = createTestApp();
  await app.launchAs('driver');

  await runEvent(() => app.store.replaceAccessCode('NEWCODE1'));

  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});
