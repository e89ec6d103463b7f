import {expect} from '@playwright/test';

import {test} from './support/fixtures';
import {SAMPLE_COURT} from './support/samples';

/** The maximum time for a live change to reach an open screen. */
const LIVE_UPDATE_TIMEOUT_MS = 5_000;

test('acceptance 7: the second save from one version shows both codes', async ({
  launchPhone,
  store,
  manager,
}) => {
  const property = await manager.addProperty(SAMPLE_COURT);
  await manager.saveGateCode(property, '#3333');
  expect(await manager.findGateCode(property)).toMatchObject({version: 3});
  const phoneA = await launchPhone();
  const phoneB = await launchPhone();
  for (const phone of [phoneA, phoneB]) {
    await phone.unlock(store);
    await phone.openProperty('Sample Court');
    await expect(phone.getText('#3333')).toBeVisible();
  }

  await phoneB.typeGateCode('#9999');
  await phoneA.saveGateCode('#4321');
  await expect
    .poll(() => manager.findGateCode(property))
    .toMatchObject({code: '#4321', version: 4});
  await phoneB.getButton('Save').click();

  await expect(phoneB.getHeading('Which code is right?')).toBeVisible();
  await expect(phoneB.getText('Keep #4321')).toBeVisible();
  await expect(phoneB.getText('Keep #9999')).toBeVisible();
  expect(await manager.findGateCode(property)).toMatchObject({
    code: '#4321',
    version: 4,
  });
});

test('acceptance 8: an offline edit is pending, then saved and shown on another device', async ({
  launchPhone,
  store,
  manager,
}) => {
  const property = await manager.addProperty(SAMPLE_COURT);
  const offlinePhone = await launchPhone();
  const otherPhone = await launchPhone();
  for (const phone of [offlinePhone, otherPhone]) {
    await phone.unlock(store);
    await phone.openProperty('Sample Court');
    await expect(phone.getText('#4321')).toBeVisible();
  }

  await offlinePhone.updateSettings({network: 'offline'});
  await offlinePhone.saveGateCode('#9999');
  await expect(offlinePhone.getText('Pending')).toBeVisible();
  await expect(offlinePhone.getText('#9999')).toBeVisible();
  expect(await manager.findGateCode(property)).toMatchObject({code: '#4321'});

  await offlinePhone.updateSettings({network: 'online'});
  await expect(offlinePhone.getText('Pending')).toBeHidden();
  await expect(otherPhone.getText('#9999')).toBeVisible({
    timeout: LIVE_UPDATE_TIMEOUT_MS,
  });
  expect(await manager.findGateCode(property)).toMatchObject({
    code: '#9999',
    version: 3,
  });
});

test("keeping the driver's code in a conflict saves it against the latest version", async ({
  phone,
  store,
  manager,
}) => {
  const property = await manager.addProperty(SAMPLE_COURT);
  await phone.unlock(store);
  await phone.openProperty('Sample Court');
  await expect(phone.getText('#4321')).toBeVisible();
  await phone.typeGateCode('#9999');
  await manager.saveGateCode(property, '#5555');
  await phone.getButton('Save').click();

  await phone.getButton(/^Keep your code/).click();

  await expect
    .poll(() => manager.findGateCode(property))
    .toMatchObject({code: '#9999', previousCode: '#5555', version: 4});
});

test('an offline edit survives a restart and is saved on reconnect', async ({
  phone,
  store,
  manager,
}) => {
  const property = await manager.addProperty(SAMPLE_COURT);
  await phone.unlock(store);
  await phone.openProperty('Sample Court');
  await expect(phone.getText('#4321')).toBeVisible();
  await phone.updateSettings({network: 'offline'});
  await phone.saveGateCode('KEY 009');

  await phone.restartApp();
  await expect(phone.getRow('Sample Court')).toContainText('Pending');
  await phone.updateSettings({network: 'online'});

  await expect
    .poll(() => manager.findGateCode(property))
    .toMatchObject({code: 'KEY 009', version: 3});
});
