import {expect} from '@playwright/test';

import {SAMPLE_COURT} from '../support/samples';
import {captureScreen, test} from './fixtures';

test('detail, map-full-screen', async ({driverPhone: phone}) => {
  await phone.openProperty('Sample Court');
  await expect(phone.getMapImage()).toBeVisible();
  await captureScreen(phone, 'detail');

  await phone.getButton('Open full-screen map').click();
  await expect(phone.getButton('Close')).toBeVisible();
  await captureScreen(phone, 'map-full-screen');
});

test('detail-no-gate', async ({driverPhone: phone}) => {
  await phone.openProperty('Sample Road Inn');
  await expect(phone.getMapImage()).toBeVisible();
  await captureScreen(phone, 'detail-no-gate');
});

test('detail-no-code', async ({driverPhone: phone}) => {
  await phone.openProperty('Hawthorne Place');
  await expect(phone.getText('No map uploaded')).toBeVisible();
  await captureScreen(phone, 'detail-no-code');
});

test('detail-portrait-map', async ({driverPhone: phone}) => {
  await phone.openProperty('Bluestem Flats');
  await expect(phone.getMapImage()).toBeVisible();
  await captureScreen(phone, 'detail-portrait-map');
});

test('detail-map-downloading, detail-map-not-downloaded', async ({
  phone,
  sampleStore,
}) => {
  await phone.page.evaluate(() =>
    window.previewDevice.services.transport.setFault('timeout', {
      route: 'GET /api/images',
    }),
  );
  await phone.unlock(sampleStore);
  await phone.openProperty('Sample Court');
  await expect(phone.getText('Loading map')).toBeVisible();
  await captureScreen(phone, 'detail-map-downloading');

  await phone.updateSettings({network: 'offline'});
  await phone.restartApp();
  await phone.openProperty('Sample Court');
  await expect(phone.getText('Map not downloaded yet')).toBeVisible();
  await captureScreen(phone, 'detail-map-not-downloaded');
});

test('detail-removed', async ({phone, store, manager}) => {
  const property = await manager.addProperty(SAMPLE_COURT);
  await phone.unlock(store);
  await phone.openProperty('Sample Court');
  await manager.deleteProperty(property);
  await expect(phone.getHeading('This property was removed')).toBeVisible();
  await captureScreen(phone, 'detail-removed');
});

test('crash', async ({driverPhone: phone}) => {
  await phone.page.evaluate(() => {
    window.previewDevice.services.MapImageView = () => {
      throw new Error('Simulated render error');
    };
  });
  await phone.getRow('Alder Creek Apartments').click();
  await expect(phone.getHeading('Something went wrong')).toBeVisible();
  await captureScreen(phone, 'crash');
});
