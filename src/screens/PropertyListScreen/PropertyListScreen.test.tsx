import {fireEvent, screen, within} from '@testing-library/react-native';
import {DeviceEventEmitter, RefreshControl} from 'react-native';

import {
  openConflictPrompt,
  openFailedEdit,
  saveGateCode,
} from '../../../dev/testing/gateCodeSteps';
import {
  advanceTime,
  createTestApp,
  enterText,
  pressButton,
  runEvent,
} from '../../../dev/testing/renderApp';

async function launchWithProperties() {
  const app = createTestApp();
  const court = app.store.addProperty({
    name: 'Sample Court',
    street: '1250 N Sample Rd',
    gateCode: '#4321',
  });
  app.store.addProperty({
    name: 'Arbor Inn',
    street: '88 Fifth St',
    type: 'hotel',
    gateCode: '',
  });
  app.store.addProperty({name: 'Elm Terrace', street: '3120 Elm St'});
  await app.launchAs('driver');
  return {...app, court};
}

function getListedNames() {
  return screen
    .queryAllByText(/^(Sample Court|Arbor Inn|Elm Terrace)$/)
    .map(element => element.props.children);
}

async function saveCodeOffline(app, code) {
  await runEvent(() => app.services.connectivity.setConnected(false));
  await pressButton(/Sample Court/);
  await saveGateCode(code);
  await pressButton('Back');
}

it('lists properties alphabetically', async () => {
  await launchWithProperties();

  expect(getListedNames()).toEqual([
    'Arbor Inn',
    'Elm Terrace',
    'Sample Court',
  ]);
});

it.each([
  ['Sample Court', 'Gate code'],
  ['Arbor Inn', 'No gate'],
  ['Arbor Inn', 'Hotel'],
  ['Elm Terrace', 'No code yet'],
])('labels the row of %s with %p', async (name, label) => {
  await launchWithProperties();

  const row = screen.getByRole('button', {name: new RegExp(name)});

  expect(within(row).getByText(label)).toBeOnTheScreen();
});

it('filters rows by a normalized query', async () => {
  await launchWithProperties();

  await enterText('Search name or address', 'north samp');

  expect(getListedNames()).toEqual(['Sample Court']);
});

it('shows a no-results state', async () => {
  await launchWithProperties();

  await enterText('Search name or address', 'zebra');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

it('shows a skeleton during the first load', async () => {
  const app = createTestApp();
  app.services.transport.setFault('timeout', {route: 'GET /properties'});

  await app.launchAs('driver');

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

it('loads the list on Retry after a failed first load', async () => {
  const app = createTestApp();
  app.store.addProperty({name: 'Sample Court'});
  app.services.transport.setFault('serverError', {route: 'GET /properties'});
  await app.launchAs('driver');
  app.services.transport.setFault(null);

  await pressButton('Retry');

  expect(getListedNames()).toEqual(['Sample Court']);
});

it('shows the cache at launch while every request hangs', async () => {
  const app = await launchWithProperties();
  app.services.transport.setFault('timeout');

  await app.relaunch();

  expect(getListedNames()).toHaveLength(3);
});

it('gives the time of the last sync while offline', async () => {
  const app = await launchWithProperties();

  await runEvent(() => app.services.connectivity.setConnected(false));
  await advanceTime(12 * 60_000);

  expect(
    screen.getByText("You're offline. Last synced 12 minutes ago."),
  ).toBeOnTheScreen();
});

it('refreshes on pull', async () => {
  const app = await launchWithProperties();
  app.services.transport.requestLog.length = 0;

  await runEvent(() =>
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
  );

  expect(app.services.transport.requestLog).toContainEqual(
    expect.stringContaining('GET /gatecodes'),
  );
});

it('hides the floating voice button with the keyboard open', async () => {
  await launchWithProperties();

  await runEvent(() =>
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: {screenY: 500},
    }),
  );

  expect(screen.queryByText('Say an address')).not.toBeOnTheScreen();
});

it('marks the row of a pending edit', async () => {
  const app = await launchWithProperties();

  await saveCodeOffline(app, '#9999');

  const row = screen.getByRole('button', {name: /Sample Court/});
  expect(within(row).getByText('Pending')).toBeOnTheScreen();
});

it('shows a banner, and no prompt, for a conflict after the driver left the property', async () => {
  const app = await launchWithProperties();
  await saveCodeOffline(app, '#9999');
  app.store.setGateCode(app.court.id, '#5555');

  await runEvent(() => app.services.connectivity.setConnected(true));

  expect(
    screen.getByText('1 gate code change needs your attention.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Which code is right?')).not.toBeOnTheScreen();
});

describe('an edit for a deleted property', () => {
  async function dropEdit() {
    const app = await launchWithProperties();
    await saveCodeOffline(app, '#9999');
    app.store.deleteProperty(app.court.id);
    await runEvent(() => app.services.connectivity.setConnected(true));
    return app;
  }

  it('is reported', async () => {
    await dropEdit();

    expect(
      screen.getByText(/A manager removed Sample Court/),
    ).toBeOnTheScreen();
  });

  it('is not reported again once dismissed', async () => {
    const app = await dropEdit();

    await pressButton('OK');
    await app.relaunch();

    expect(screen.queryByText(/A manager removed/)).not.toBeOnTheScreen();
  });
});

it('shows the banner on Property List for a failed edit', async () => {
  const app = await openFailedEdit();

  await app.relaunch();

  expect(screen.getByText(/needs your attention/)).toBeOnTheScreen();
});

it('marks the Property List row of an edit in conflict', async () => {
  const app = await openConflictPrompt();
  await app.relaunch();

  expect(screen.getByRole('button', {name: /Conflict/})).toBeOnTheScreen();
});
