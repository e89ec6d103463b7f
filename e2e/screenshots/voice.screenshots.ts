import {expect} from '@playwright/test';

import {captureScreen, pauseTimers, test} from './fixtures';

test('voice-disclosure, voice-permission-denied', async ({
  driverPhone: phone,
}) => {
  await phone.updateSettings({voicePermission: 'denied'});
  await phone.getButton('Say an address').click();
  await expect(phone.getHeading('Find a property by voice')).toBeVisible();
  await captureScreen(phone, 'voice-disclosure');

  await phone.getButton('Continue').click();
  await expect(phone.getHeading('The microphone is off')).toBeVisible();
  await captureScreen(phone, 'voice-permission-denied');
});

test('voice-listening', async ({driverPhone: phone}) => {
  await phone.page.clock.install();
  await phone.updateSettings({voicePermission: 'granted', transcript: ''});
  await phone.getButton('Say an address').click();
  await expect(phone.getButton('Cancel')).toBeInViewport({ratio: 1});
  await pauseTimers(phone);
  await phone.page.evaluate(() =>
    window.previewDevice.services.speechRecognizer.emitPartialResult(
      'twelve fifty north sample road',
    ),
  );
  await expect(phone.getText('twelve fifty north sample road')).toBeVisible();
  await captureScreen(phone, 'voice-listening');
});

test('voice-candidates, voice-no-match', async ({driverPhone: phone}) => {
  await phone.updateSettings({
    voicePermission: 'granted',
    transcript: 'sample road',
  });
  await phone.getButton('Say an address').click();
  await expect(phone.getHeading('Which one?')).toBeVisible();
  await captureScreen(phone, 'voice-candidates');

  await phone.updateSettings({transcript: 'nine oak lane'});
  await phone.getButton('Try again').click();
  await expect(
    phone.getHeading("No property found for 'nine oak lane'"),
  ).toBeVisible();
  await captureScreen(phone, 'voice-no-match');
});

test('voice-error', async ({driverPhone: phone}) => {
  await phone.updateSettings({voicePermission: 'granted', transcript: ''});
  await phone.getButton('Say an address').click();
  await phone.page.waitForFunction(
    () => window.previewDevice.services.speechRecognizer.isListening,
  );
  await phone.page.evaluate(() =>
    window.previewDevice.services.speechRecognizer.emitError('unavailable'),
  );
  await expect(phone.getHeading("Voice search isn't available")).toBeVisible();
  await captureScreen(phone, 'voice-error');
});
