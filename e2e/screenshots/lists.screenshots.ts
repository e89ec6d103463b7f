import {expect} from '@playwright/test';

import {captureScreen, test} from './fixtures';

test('list', async ({driverPhone: phone}) => {
  await captureScreen(phone, 'list');

  await phone.getField('Search name or address').fill('sample');
  await expect(phone.getRow('Sample Court')).toBeVisible();
  await captureScreen(phone, 'list-filtered');

  await phone.getField('Search name or address').fill('nine oak');
  await expect(phone.getHeading('No matches')).toBeVisible();
  await captureScreen(phone, 'list-no-results');
});

test('list-offline, gate-codes-pending', async ({driverPhone: phone}) => {
  await phone.updateSettings({network: 'offline'});
  await phone.getRow('Bluestem Flats').click();
  await phone.saveGateCode('*7720');
  await phone.getButton('Back').click();
  await expect(phone.getRow('Bluestem Flats')).toContainText('Pending');
  await captureScreen(phone, 'list-offline');

  await phone.openTab('Gate codes');
  await expect(phone.getText('*7720')).toBeVisible();
  await captureScreen(phone, 'gate-codes-pending');
});

test('list-empty, gate-codes-empty', async ({phone, store}) => {
  await phone.unlock(store);
  await expect(phone.getHeading('No properties yet')).toBeVisible();
  await captureScreen(phone, 'list-empty');

  await phone.openTab('Gate codes');
  await expect(phone.getHeading('No gate codes yet')).toBeVisible();
  await captureScreen(phone, 'gate-codes-empty');
});

test('list-loading, list-load-failure', async ({phone, store}) => {
  await phone.page.evaluate(() =>
    window.previewDevice.services.transport.setFault('timeout', {
      route: 'GET /api/properties',
    }),
  );
  await phone.unlock(store);
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await captureScreen(phone, 'list-loading');

  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'list-load-failure');
});

test('gate-codes', async ({driverPhone: phone}) => {
  await phone.openTab('Gate codes');
  await expect(phone.getText('#0418')).toBeVisible();
  await captureScreen(phone, 'gate-codes');
});
