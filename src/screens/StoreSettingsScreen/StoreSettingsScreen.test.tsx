import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  createTestApp,
  enterText,
  pressButton,
  pressTab,
  runEvent,
} from '../../../dev/testing/renderApp';

async function openStoreSettings() {
  const app = createTestApp();
  await app.launchAs('manager');
  await pressTab('Settings');
  await pressButton('Store settings');
  return app;
}

async function submitCode(code) {
  await enterText('New access code', code);
  await pressButton('Replace access code');
}

async function replaceCode(code) {
  await submitCode(code);
  await pressButton('Replace code');
}

it('says that drivers will need the new code', async () => {
  await openStoreSettings();

  expect(
    screen.getByText(
      /Current drivers will need the new code at their next unlock/,
    ),
  ).toBeOnTheScreen();
});

it('refuses a malformed code in place', async () => {
  await openStoreSettings();

  await submitCode('pepper 58');

  expect(
    screen.getByText('Enter 6 to 12 letters and digits'),
  ).toBeOnTheScreen();
});

it('keeps the old code on Cancel', async () => {
  const {store} = await openStoreSettings();
  await submitCode('PEPPER58');

  await pressButton('Cancel');

  expect(store.accessCode).toBe('DRIVER1');
});

it('replaces the code once confirmed', async () => {
  const {store} = await openStoreSettings();

  await replaceCode('PEPPER58');

  expect(store.accessCode).toBe('PEPPER58');
});

it('shows the new code in capitals', async () => {
  await openStoreSettings();

  await replaceCode(' pepper58 ');

  expect(screen.getByText('PEPPER58')).toBeOnTheScreen();
});

it('keeps the manager signed in', async () => {
  await openStoreSettings();
  await replaceCode('PEPPER58');

  await pressButton('Done');
  await advanceTime(10_000);

  expect(screen.getByText('Test Store · Manager')).toBeOnTheScreen();
});

it('shows the new code only once', async () => {
  await openStoreSettings();
  await replaceCode('PEPPER58');
  await pressButton('Done');

  await pressButton('Store settings');

  expect(screen.getByLabelText('New access code')).toHaveDisplayValue('');
});

it('explains a code that is in use', async () => {
  await openStoreSettings();

  await replaceCode('MANAGER1');

  expect(screen.getByText(/That code is already in use/)).toBeOnTheScreen();
});

it('shows an error for a 403', async () => {
  const {services} = await openStoreSettings();
  jest
    .spyOn(services.transport, 'fetch')
    .mockResolvedValueOnce(
      Response.json(
        {errorCode: 'manager_required', message: 'Forbidden'},
        {status: 403},
      ),
    );

  await replaceCode('PEPPER58');

  expect(screen.getByText(/Only a manager can do this/)).toBeOnTheScreen();
});

it('is refused offline and keeps the code', async () => {
  const {services} = await openStoreSettings();
  await runEvent(() => services.connectivity.setConnected(false));

  await replaceCode('PEPPER58');

  expect(
    screen.getByText('Manager changes need a connection'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('New access code')).toHaveDisplayValue(
    'PEPPER58',
  );
});

it('asks before discarding a typed code', async () => {
  await openStoreSettings();
  await enterText('New access code', 'PEPPER58');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
