import {screen} from '@testing-library/react-native';

import {
  openFailedEdit,
  openSampleCourt,
  saveGateCode,
} from '../../../dev/testing/gateCodeSteps';
import {
  advanceTime,
  pressButton,
  runEvent,
} from '../../../dev/testing/renderApp';

it.each([
  '#4321',
  'Previous code #1107',
  '1250 N Sample Rd, Fairview 75069',
  'Leasing office is by the pool.',
])('shows %p', async text => {
  await openSampleCourt();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('spells the code for a screen reader', async () => {
  await openSampleCourt();

  expect(screen.getByLabelText('pound, 4, 3, 2, 1')).toBeOnTheScreen();
});

it.each([
  [[''], 'No gate'],
  [[], 'No code yet'],
])('shows saved codes %p as %p', async (codes, text) => {
  await openSampleCourt(codes);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it("shows another driver's change live", async () => {
  const app = await openSampleCourt();

  await runEvent(() => app.store.setGateCode(app.propertyId, '2580#'));

  expect(screen.getByText('2580#')).toBeOnTheScreen();
});

it('advances the update time while open', async () => {
  await openSampleCourt();

  await advanceTime(5 * 60_000);

  expect(screen.getByText('updated 5 minutes ago')).toBeOnTheScreen();
});

it('reads "updated just now" when the phone clock is three minutes slow', async () => {
  const app = await openSampleCourt();
  const updatedAt = new Date(Date.now() + 3 * 60_000).toISOString();

  await runEvent(() =>
    app.store.setGateCode(app.propertyId, '#1', {updatedAt}),
  );

  expect(screen.getByText('updated just now')).toBeOnTheScreen();
});

it('shows the offline banner after a failed request', async () => {
  const app = await openSampleCourt();

  await runEvent(() => app.services.transport.setFault('offline'));

  expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
});

it("shows a save at once, beside the server's code, while its request hangs", async () => {
  const app = await openSampleCourt();
  app.services.transport.setFault('timeout');

  await saveGateCode('#9999');

  expect(screen.getByText('#9999')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText('Other drivers still see #4321')).toBeOnTheScreen();
});

it("returns to the server's code when an offline edit is discarded", async () => {
  const app = await openSampleCourt();
  await runEvent(() => app.services.connectivity.setConnected(false));
  await saveGateCode('#9999');

  await pressButton('Discard');

  expect(screen.getByText('#4321')).toBeOnTheScreen();
});

describe('after five failed attempts', () => {
  it('marks the edit as not sent', async () => {
    await openFailedEdit();

    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });

  it('saves the edit on Retry', async () => {
    const app = await openFailedEdit();
    app.services.transport.setFault(null);

    await pressButton('Retry');

    expect(app.store.getGateCode(app.propertyId).code).toBe('#9999');
  });
});

it('explains a deletion while open', async () => {
  const app = await openSampleCourt();

  await runEvent(() => app.store.deleteProperty(app.propertyId));

  expect(screen.getByText('This property was removed')).toBeOnTheScreen();
});

it('shows a code of 20 characters with no line limit', async () => {
  const code = '#1234*5678#KEY 90210';
  await openSampleCourt([code]);

  expect(screen.getByText(code).props.numberOfLines).toBeUndefined();
});

it('sets the code in the monospace font', async () => {
  await openSampleCourt();

  expect(screen.getByText('#4321').props.className).toContain('font-code');
});
