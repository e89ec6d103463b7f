import {expect} from '@playwright/test';

import {getSampleProperty} from '../../dev/sampleStore/properties';
import {SAMPLE_COURT} from '../support/samples';
import {captureScreen, pauseTimers, test} from './fixtures';

const LONGEST_RETRY_DELAY_MS = 120_000;

test('code-editor', async ({driverPhone: phone}) => {
  await phone.openProperty('Sample Court');
  await phone.typeGateCode('#9999');
  await captureScreen(phone, 'code-editor');

  await phone.getField('Gate code').fill('1234567890'.repeat(2) + '#');
  await captureScreen(phone, 'code-editor-invalid');

  await phone.getField('Gate code').clear();
  await phone.getButton('Save').click();
  await expect(phone.getHeading('Remove the gate code?')).toBeVisible();
  await captureScreen(phone, 'code-editor-remove-confirmation');
});

test('detail-saved', async ({phone, store, manager}) => {
  await manager.addProperty(SAMPLE_COURT);
  await phone.unlock(store);
  await phone.openProperty('Sample Court');
  await expect(phone.getMapImage()).toBeVisible();
  await phone.typeGateCode('#9999');
  await pauseTimers(phone);
  await phone.getButton('Save').click();
  await expect(phone.getText('Gate code saved')).toBeVisible();
  await phone.page.clock.runFor(2_000);
  await captureScreen(phone, 'detail-saved');
});

test('detail-pending', async ({managerPhone: phone}) => {
  await phone.openProperty('Sample Court');
  await expect(phone.getMapImage()).toBeVisible();
  await phone.updateSettings({network: 'offline'});
  await phone.saveGateCode('#9999');
  await expect(phone.getText('Pending')).toBeVisible();
  await captureScreen(phone, 'detail-pending');
});

test('detail-failed', async ({driverPhone: phone}) => {
  await phone.page.clock.install();
  await phone.restartApp();
  await phone.openProperty('Elm Terrace');
  await phone.page.evaluate(() =>
    window.previewDevice.services.transport.setFault('serverError', {
      route: 'PUT',
    }),
  );
  await phone.saveGateCode('#9999');
  await expect(async () => {
    await phone.page.clock.fastForward(LONGEST_RETRY_DELAY_MS);
    expect(await phone.getButton('Retry').isVisible()).toBe(true);
  }).toPass();
  await captureScreen(phone, 'detail-failed');
});

test('conflict, detail-conflict, list-conflict', async ({
  phone,
  store,
  manager,
}) => {
  const property = await manager.addProperty({
    ...SAMPLE_COURT,
    gateCode: {code: '#1107'},
  });
  await manager.addProperty(getSampleProperty('Elm Terrace'));
  await phone.unlock(store);
  await phone.getRow('Sample Court').click();
  await expect(phone.getMapImage()).toBeVisible();
  await phone.typeGateCode('#9999');
  await manager.saveGateCode(property, '#4321');
  await phone.getButton('Save').click();
  await expect(phone.getHeading('Which code is right?')).toBeVisible();
  await captureScreen(phone, 'conflict');

  await phone.getButton('Decide later').click();
  await captureScreen(phone, 'detail-conflict');

  await phone.getButton('Back').click();
  await captureScreen(phone, 'list-conflict');
});
