import {expect} from '@playwright/test';

import {SAMPLE_STORE} from '../../dev/sampleStore/stores';
import {generateCode} from '../support/fixtures';
import {captureScreen, test} from './fixtures';

test('access-code', async ({phone}) => {
  await phone.getField('Store access code').fill(SAMPLE_STORE.accessCode);
  await captureScreen(phone, 'access-code');

  await phone.submitAccessCode('N24');
  await expect(phone.getText(/Ask your manager/)).toBeHidden();
  await captureScreen(phone, 'access-code-invalid');

  await phone.updateSettings({network: 'offline'});
  await phone.submitAccessCode(SAMPLE_STORE.accessCode);
  await expect(
    phone.getText('Connect to the internet to unlock'),
  ).toBeVisible();
  await captureScreen(phone, 'access-code-offline');
});

test('access-code-locked', async ({phone}) => {
  await phone.page.clock.setFixedTime(Date.now());
  for (const code of ['NORTH38', 'NORTH39', 'NORTH40', 'NORTH41', 'NORTH42']) {
    await Promise.all([
      phone.page.waitForResponse('**/api/unlock'),
      phone.submitAccessCode(code),
    ]);
  }
  await expect(phone.getButton(/^Try again in/)).toBeVisible();
  await captureScreen(phone, 'access-code-locked');
});

test('access-code-session-ended', async ({phone, store, manager}) => {
  await phone.unlock(store);
  await manager.replaceAccessCode(generateCode());
  await expect(phone.getText(/You were signed out/)).toBeVisible();
  await captureScreen(phone, 'access-code-session-ended');
});
