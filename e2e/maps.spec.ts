import {expect} from '@playwright/test';

import {test} from './support/fixtures';
import {
  LANDSCAPE_MAP_SIZE,
  PORTRAIT_MAP_SIZE,
  renderPortraitMap,
  SAMPLE_COURT,
} from './support/samples';

test('acceptance 12: a viewed property shows its map and gate code offline', async ({
  phone,
  store,
  manager,
}) => {
  await manager.addProperty(SAMPLE_COURT);
  await phone.unlock(store);
  await phone.openProperty('Sample Court');
  await expect(phone.getMapImage()).toBeVisible();

  await phone.updateSettings({network: 'offline'});
  await phone.restartApp();
  await phone.openProperty('Sample Court');

  await expect(phone.getText(/You're offline/)).toBeVisible();
  await expect(phone.getText('#4321')).toBeVisible();
  await expect.poll(() => phone.getMapPixelSize()).toEqual(LANDSCAPE_MAP_SIZE);
});

test('a property that was never opened shows its map offline', async ({
  phone,
  store,
  manager,
}) => {
  await manager.addProperty(SAMPLE_COURT);
  await phone.unlock(store);
  await phone.waitForMapFiles(1);

  await phone.updateSettings({network: 'offline'});
  await phone.restartApp();
  await phone.openProperty('Sample Court');

  await expect.poll(() => phone.getMapPixelSize()).toEqual(LANDSCAPE_MAP_SIZE);
});

test('a replaced map shows its new image offline after one sync', async ({
  phone,
  store,
  manager,
}) => {
  const property = await manager.addProperty(SAMPLE_COURT);
  await phone.unlock(store);
  await phone.waitForMapFiles(1);
  const [oldFileName] = await phone.listMapFileNames();

  await manager.replaceMap(property, renderPortraitMap());
  await expect
    .poll(() => phone.listMapFileNames())
    .toEqual([expect.not.stringContaining(oldFileName!)]);
  await phone.updateSettings({network: 'offline'});
  await phone.restartApp();
  await phone.openProperty('Sample Court');

  await expect.poll(() => phone.getMapPixelSize()).toEqual(PORTRAIT_MAP_SIZE);
});

test('signing out leaves no map file', async ({phone, store, manager}) => {
  await manager.addProperty(SAMPLE_COURT);
  await phone.unlock(store);
  await phone.waitForMapFiles(1);

  await phone.openTab('Settings');
  await phone.getButton('Sign out').click();
  await phone.getSheet().getByRole('button', {name: 'Sign out'}).click();

  await expect(phone.getField('Store access code')).toBeVisible();
  await expect.poll(() => phone.listMapFileNames()).toEqual([]);
});

test('the full-screen button of a portrait map is above the action bar', async ({
  phone,
  store,
  manager,
}) => {
  const property = await manager.addProperty(SAMPLE_COURT);
  await manager.replaceMap(property, renderPortraitMap());
  await phone.page.setViewportSize({width: 390, height: 720});
  await phone.unlock(store);
  await phone.openProperty('Sample Court');
  await expect.poll(() => phone.getMapPixelSize()).toEqual(PORTRAIT_MAP_SIZE);

  await expect(phone.getButton('Open full-screen map')).toBeInViewport({
    ratio: 1,
  });
});
