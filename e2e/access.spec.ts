import {expect} from '@playwright/test';

import {generateCode, test} from './support/fixtures';
import {SAMPLE_COURT} from './support/samples';

test('acceptance 1: a wrong code is not recognised, and five disable Unlock for 60 s', async ({
  phone,
}) => {
  const startTime = Date.now();
  await phone.page.clock.setFixedTime(startTime);

  for (const code of ['WRONG1', 'WRONG2', 'WRONG3', 'WRONG4', 'WRONG5']) {
    await Promise.all([
      phone.page.waitForResponse('**/api/unlock'),
      phone.submitAccessCode(code),
    ]);
    await expect(phone.getText('Code not recognised')).toBeVisible();
  }
  await expect(phone.getButton('Try again in 60 s')).toBeDisabled();

  await phone.page.clock.setFixedTime(startTime + 59_000);
  await expect(phone.getButton('Try again in 1 s')).toBeDisabled();

  await phone.page.clock.setFixedTime(startTime + 60_000);
  await expect(phone.getButton('Unlock')).toBeEnabled();
});

test('acceptance 2: the correct code opens an empty store', async ({
  phone,
  store,
}) => {
  await phone.unlock(store);

  await expect(phone.getHeading('No properties yet')).toBeVisible();
});

test('acceptance 11: replacing the access code locks out a driver who reopens the app', async ({
  launchPhone,
  store,
}) => {
  const newAccessCode = generateCode();
  const driverPhone = await launchPhone();
  await driverPhone.unlock(store);
  // In the background the socket is closed, so only the launch can detect the change.
  await driverPhone.setForeground(false);

  const managerPhone = await launchPhone();
  await managerPhone.unlockAsManager(store);
  await managerPhone.openTab('Settings');
  await managerPhone.getButton('Store settings').click();
  await managerPhone.getField('New access code').fill(newAccessCode);
  await managerPhone.getButton('Replace access code').click();
  await managerPhone.getButton('Replace code').click();
  await expect(managerPhone.getHeading('Access code replaced')).toBeVisible();

  await driverPhone.restartApp();
  await expect(driverPhone.getField('Store access code')).toBeVisible();
  await driverPhone.submitAccessCode(store.accessCode);
  await expect(driverPhone.getText('Code not recognised')).toBeVisible();

  await driverPhone.submitAccessCode(newAccessCode);
  await expect(driverPhone.getHeading('Properties')).toBeVisible();
});

test('unlocking offline asks for a connection', async ({phone, store}) => {
  await phone.updateSettings({network: 'offline'});

  await phone.submitAccessCode(store.accessCode);

  await expect(
    phone.getText('Connect to the internet to unlock'),
  ).toBeVisible();
});

test('a restore under a running app ends with the restored codes', async ({
  phone,
  store,
  manager,
  server,
}) => {
  const property = await manager.addProperty(SAMPLE_COURT);
  const backupFile = await server.runCommand('create-backup');
  await manager.saveGateCode(property, '#9999');
  await phone.unlock(store);
  await phone.openProperty('Sample Court');
  await expect(phone.getText('#9999')).toBeVisible();

  await server.restart(() => server.runCommand('restore-backup', backupFile));

  await expect(phone.getText(/You were signed out/)).toBeVisible();
  await phone.unlock(store);
  await phone.openProperty('Sample Court');
  await expect(phone.getText('#4321')).toBeVisible();
  await expect(phone.getText('Previous code #1107')).toBeVisible();
  await expect(phone.getText(/#9999/)).toBeHidden();
});
