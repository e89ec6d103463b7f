import {screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import * as gateCodeText from '@/utils/gateCode';

import {
  openConflictPrompt,
  openSampleCourt,
} from '../../../dev/testing/gateCodeSteps';
import {
  advanceTime,
  createTestApp,
  enterText,
  pressButton,
  pressTab,
  runEvent,
} from '../../../dev/testing/renderApp';

async function openGateCodes() {
  const app = createTestApp();
  const court = app.store.addProperty({
    name: 'Sample Court',
    street: '1250 N Sample Rd',
    gateCode: '#4321',
  });
  app.store.addProperty({
    name: 'Canyon Ridge',
    street: '4321 Fifth St',
    gateCode: 'KEY 1937',
  });
  app.store.addProperty({name: 'Arbor Inn', street: '88 Oak St', gateCode: ''});
  app.store.addProperty({name: 'Elm Terrace', street: '3120 Elm St'});
  await app.launchAs('driver');
  await pressTab('Gate codes');
  return {...app, court};
}

function getListedNames() {
  return screen
    .queryAllByText(/^(Sample Court|Canyon Ridge|Arbor Inn|Elm Terrace)$/)
    .map(element => element.props.children);
}

async function saveFromRow(code) {
  await pressButton(/Sample Court/);
  await enterText('Gate code', code);
  await pressButton('Save');
}

afterEach(() => jest.restoreAllMocks());

it('lists only properties that have a code, by name', async () => {
  await openGateCodes();

  expect(getListedNames()).toEqual(['Canyon Ridge', 'Sample Court']);
});

it.each([
  ['5th', ['Canyon Ridge']],
  ['key 19', ['Canyon Ridge']],
  ['#4321', ['Sample Court']],
  ['4321', ['Canyon Ridge', 'Sample Court']],
])('filters by %p', async (query, expectedNames) => {
  await openGateCodes();

  await enterText('Search name, address or code', query);

  expect(getListedNames()).toEqual(expectedNames);
});

it('shows an empty state for a store with no codes', async () => {
  await createTestApp().launchAs('driver');

  await pressTab('Gate codes');

  expect(screen.getByText('No gate codes yet')).toBeOnTheScreen();
});

it('edits a code from its row', async () => {
  const app = await openGateCodes();

  await saveFromRow('#9999');

  expect(app.store.getGateCode(app.court.id).code).toBe('#9999');
});

it('opens the editor only after the search keyboard has hidden', async () => {
  await openGateCodes();
  const keyboardEvent = {endCoordinates: {screenY: 500}};
  await runEvent(() =>
    DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent),
  );

  await pressButton(/Sample Court/);
  expect(screen.queryByText('Edit gate code')).not.toBeOnTheScreen();

  await runEvent(() =>
    DeviceEventEmitter.emit('keyboardDidHide', keyboardEvent),
  );
  expect(screen.getByText('Edit gate code')).toBeOnTheScreen();
});

it("shows the server's code beside a pending one", async () => {
  const app = await openGateCodes();
  await runEvent(() => app.services.connectivity.setConnected(false));

  await saveFromRow('#9999');

  expect(screen.getByText('others see #4321')).toBeOnTheScreen();
});

it('opens the prompt for a late conflict while the driver is still on the tab', async () => {
  const app = await openGateCodes();
  await runEvent(() => app.services.connectivity.setConnected(false));
  await saveFromRow('#9999');
  app.store.setGateCode(app.court.id, '#5555');

  await runEvent(() => app.services.connectivity.setConnected(true));

  expect(screen.getByText('Which code is right?')).toBeOnTheScreen();
});

// Each render of a row spells that row's code, so the calls identify the rendered rows.
describe('row renders', () => {
  it('are limited to the changed row for a live event', async () => {
    const app = await openGateCodes();
    const spellSpy = jest.spyOn(gateCodeText, 'spellGateCode');

    await runEvent(() => app.store.setGateCode(app.court.id, '#5555'));

    expect(spellSpy.mock.calls).toEqual([['#5555']]);
  });

  it('do not occur for an unchanged poll', async () => {
    const app = await openGateCodes();
    await runEvent(() =>
      app.services.transport.setFault('offline', {route: 'WS /events'}),
    );
    app.services.transport.requestLog.length = 0;
    const spellSpy = jest.spyOn(gateCodeText, 'spellGateCode');

    await advanceTime(5000);

    expect(app.services.transport.requestLog).toContainEqual(
      expect.stringContaining('GET /gatecodes'),
    );
    expect(spellSpy).not.toHaveBeenCalled();
  });
});

it("gives an old cache's age on Gate Codes while the refresh hangs", async () => {
  const app = await openSampleCourt();
  app.services.transport.setFault('timeout');
  jest.setSystemTime(Date.now() + 24 * 3_600_000);

  await app.relaunch();
  await pressTab('Gate codes');

  expect(screen.getByText('1 gate · synced a day ago')).toBeOnTheScreen();
});

it('shows the offline banner on Gate Codes', async () => {
  const app = await openSampleCourt();
  await app.relaunch();
  await pressTab('Gate codes');

  await runEvent(() => app.services.connectivity.setConnected(false));

  expect(screen.getByText(/You're offline. Last synced/)).toBeOnTheScreen();
});

it('opens the prompt from a marked Gate Codes row', async () => {
  const app = await openConflictPrompt();
  await app.relaunch();
  await pressTab('Gate codes');

  await pressButton(/Conflict/);

  expect(screen.getByText('Which code is right?')).toBeOnTheScreen();
});
