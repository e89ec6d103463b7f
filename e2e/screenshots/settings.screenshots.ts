import {expect} from '@playwright/test';

import {captureScreen, test} from './fixtures';

test('settings, settings-wrong-manager-code', async ({driverPhone: phone}) => {
  await phone.openTab('Settings');
  await expect(phone.getRadio('Waze')).toBeVisible();
  await captureScreen(phone, 'settings');

  await phone.getField('Manager code').fill('WRONG24');
  await phone.getButton('Unlock').click();
  await expect(phone.getText('Manager code not recognised')).toBeVisible();
  await captureScreen(phone, 'settings-wrong-manager-code');
});

test('settings-manager', async ({managerPhone: phone}) => {
  await phone.openTab('Settings');
  await captureScreen(phone, 'settings-manager');
});

test('sign-out-confirmation', async ({driverPhone: phone}) => {
  await phone.openTab('Settings');
  await phone.getButton('Sign out').click();
  await expect(phone.getHeading('Sign out?')).toBeVisible();
  await captureScreen(phone, 'sign-out-confirmation');
});
