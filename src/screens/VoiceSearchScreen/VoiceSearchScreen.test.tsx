import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import * as voiceIndex from '@/search/voiceIndex';

import {
  advanceTime,
  createTestApp,
  pressButton,
  runEvent,
} from '../../../dev/testing/renderApp';
import {FINAL_RESULT_TIMEOUT_MS, NO_SPEECH_TIMEOUT_MS} from './recognizeSpeech';

async function launchWithPermission(status = 'granted') {
  const app = createTestApp();
  const court = app.store.addProperty({
    name: 'Sample Court',
    street: '1250 North Sample Road',
    gateCode: '#4321',
  });
  app.store.addProperty({
    name: 'The Terraces',
    street: '318 S Sample Rd',
    gateCode: '#7720',
  });
  app.services.voicePermissions.status = status;
  await app.launchAs('driver');
  return {...app, court, recognizer: app.services.speechRecognizer};
}

async function openVoiceSearch(status?) {
  const app = await launchWithPermission(status);
  await pressButton('Say an address');
  return app;
}

async function denyPermission() {
  const app = await openVoiceSearch('denied');
  await pressButton('Continue');
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('shows the live transcript', async () => {
  const {recognizer} = await openVoiceSearch();

  await runEvent(() => recognizer.emitPartialResult('twelve fifty north'));

  expect(screen.getByText('twelve fifty north')).toBeOnTheScreen();
});

it("passes the store's names as contextual strings", async () => {
  const {recognizer} = await openVoiceSearch();

  expect(recognizer.startCalls[0].contextualStrings).toContain('Sample Court');
});

it('opens a direct match', async () => {
  const {recognizer} = await openVoiceSearch();

  await runEvent(() =>
    recognizer.emitFinalResult('twelve fifty north sample road'),
  );

  expect(screen.getByText('#4321')).toBeOnTheScreen();
});

it('announces a direct match', async () => {
  const {recognizer} = await openVoiceSearch();

  await runEvent(() => recognizer.emitFinalResult('the terraces'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Opening The Terraces',
  );
});

it('opens one screen for a run of partial results', async () => {
  const {recognizer} = await openVoiceSearch();
  for (const transcript of ['12', '1250', '1250 north sample road']) {
    await runEvent(() => recognizer.emitPartialResult(transcript));
  }
  await advanceTime(3000);

  await pressButton('Back');

  expect(screen.getByLabelText('Search name or address')).toBeOnTheScreen();
});

it('does not claim to listen before the microphone is open', async () => {
  const {recognizer} = await launchWithPermission();
  recognizer.start = () => new Promise(() => {});

  await pressButton('Say an address');

  expect(screen.getByText('Getting ready…')).toBeOnTheScreen();
});

it('only lists the match of a transcript that an error cut short', async () => {
  const {recognizer} = await openVoiceSearch();
  await runEvent(() => recognizer.emitPartialResult('1250 north sample'));

  await runEvent(() => recognizer.emitError('network'));

  expect(screen.getByText('Is it this one?')).toBeOnTheScreen();
});

it('does not open the microphone if the app enters the background during the permission check', async () => {
  const {recognizer, services} = await launchWithPermission();
  services.voicePermissions.check = () =>
    new Promise(resolve => setTimeout(resolve, 500, true));
  await pressButton('Say an address');

  await runEvent(() => services.appLifecycle.setForeground(false));
  await advanceTime(500);

  expect(recognizer.startCalls).toEqual([]);
});

it('opens the chosen candidate', async () => {
  const {recognizer} = await openVoiceSearch();
  await runEvent(() => recognizer.emitFinalResult('sample road'));

  await pressButton(/The Terraces/);

  expect(screen.getByText('#7720')).toBeOnTheScreen();
});

it('quotes a transcript that matches nothing', async () => {
  const {recognizer} = await openVoiceSearch();

  await runEvent(() => recognizer.emitFinalResult('nine oak lane'));

  expect(
    screen.getByText("No property found for 'nine oak lane'"),
  ).toBeOnTheScreen();
});

it('listens again on Try again', async () => {
  const {recognizer} = await openVoiceSearch();
  await runEvent(() => recognizer.emitFinalResult('nine oak lane'));

  await pressButton('Try again');

  expect(recognizer.isListening).toBe(true);
});

it('keeps the index after a gate code change', async () => {
  const app = await openVoiceSearch();
  await runEvent(() => app.recognizer.emitFinalResult('nine oak lane'));
  const buildSpy = jest.spyOn(voiceIndex, 'buildVoiceIndex');
  await runEvent(() => app.store.setGateCode(app.court.id, '#5555'));
  await pressButton('Try again');

  await runEvent(() => app.recognizer.emitFinalResult('sample court'));

  expect(screen.getByText('#5555')).toBeOnTheScreen();
  expect(buildSpy).not.toHaveBeenCalled();
});

it('releases the microphone when the sheet closes', async () => {
  const {recognizer} = await openVoiceSearch();

  await pressButton('Cancel');

  expect(recognizer.isListening).toBe(false);
});

it('releases the microphone when the app enters the background', async () => {
  const {recognizer, services} = await openVoiceSearch();

  await runEvent(() => services.appLifecycle.setForeground(false));

  expect(recognizer.isListening).toBe(false);
});

it('discloses audio processing before the first permission request', async () => {
  const {services} = await openVoiceSearch('undetermined');

  expect(
    screen.getByText(/Apple or Google processes the audio/),
  ).toBeOnTheScreen();
  expect(services.voicePermissions.status).toBe('undetermined');
});

it('listens once the permission is granted', async () => {
  const {recognizer} = await openVoiceSearch('undetermined');

  await pressButton('Continue');

  expect(recognizer.isListening).toBe(true);
});

it('links to the system settings when the permission is denied', async () => {
  const {services} = await denyPermission();

  await pressButton('Open Settings');

  expect(services.voicePermissions.openSettingsCount).toBe(1);
});

it('listens on return from the system settings with the permission granted', async () => {
  const {recognizer, services} = await denyPermission();
  await runEvent(() => services.appLifecycle.setForeground(false));
  services.voicePermissions.status = 'granted';

  await runEvent(() => services.appLifecycle.setForeground(true));

  expect(recognizer.isListening).toBe(true);
});

it('leads back to the list from a notice', async () => {
  await denyPermission();

  await pressButton('Use the list');

  expect(screen.getByLabelText('Search name or address')).toBeOnTheScreen();
});

it('reports that nothing was heard', async () => {
  await openVoiceSearch();

  await advanceTime(NO_SPEECH_TIMEOUT_MS + FINAL_RESULT_TIMEOUT_MS);

  expect(screen.getByText("We didn't hear anything")).toBeOnTheScreen();
});

it('reports a missing recognizer', async () => {
  const {recognizer} = await launchWithPermission();
  recognizer.hasRecognizer = false;

  await pressButton('Say an address');

  expect(screen.getByText("Voice search isn't available")).toBeOnTheScreen();
});

it('attributes a recognition error to the connection while offline', async () => {
  const {recognizer, services} = await openVoiceSearch();
  await runEvent(() => services.connectivity.setConnected(false));

  await runEvent(() => recognizer.emitError('service'));
  await runEvent(() => recognizer.emitError('service'));

  expect(screen.getByText('Voice search needs a connection')).toBeOnTheScreen();
});
