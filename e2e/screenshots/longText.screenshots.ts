import {expect} from '@playwright/test';

import {SAMPLE_COURT} from '../support/samples';
import {captureScreen, test, unlockAsManager} from './fixtures';
import {LONG_CODE, LONG_PROPERTY} from './longProperty';

test('long-list, long-gate-codes', async ({phone, store, manager}) => {
  await manager.addProperty(SAMPLE_COURT);
  await manager.addProperty(LONG_PROPERTY);
  await phone.unlock(store);
  await expect(phone.getRow(LONG_PROPERTY.name)).toContainText('Gate code');
  await captureScreen(phone, 'long-list');

  await phone.openTab('Gate codes');
  await expect(phone.getText(LONG_CODE)).toBeVisible();
  await captureScreen(phone, 'long-gate-codes');
});

test('long-detail, long-notes, long-map-full-screen', async ({
  phone,
  store,
  manager,
}) => {
  await manager.addProperty(LONG_PROPERTY);
  await phone.unlock(store);
  await phone.openProperty(LONG_PROPERTY.name);
  await expect(phone.getMapImage()).toBeVisible();
  await captureScreen(phone, 'long-detail');

  await phone
    .getText(LONG_PROPERTY.notes!)
    .evaluate(notes => notes.scrollIntoView());
  await captureScreen(phone, 'long-notes');

  await phone.getButton('Open full-screen map').click();
  await expect(phone.getButton('Close')).toBeVisible();
  await captureScreen(phone, 'long-map-full-screen');
});

test('long-code-editor, long-conflict', async ({phone, store, manager}) => {
  const property = await manager.addProperty(LONG_PROPERTY);
  await phone.unlock(store);
  await phone.openProperty(LONG_PROPERTY.name);
  await expect(phone.getText(LONG_CODE)).toBeVisible();
  await phone.typeGateCode('#8765*4321#KEY 01209');
  await captureScreen(phone, 'long-code-editor');

  await manager.saveGateCode(property, '00998877665544332211');
  await phone.getButton('Save').click();
  await expect(phone.getHeading('Which code is right?')).toBeVisible();
  await captureScreen(phone, 'long-conflict');
});

test('long-property-editor', async ({phone, store, manager}) => {
  await manager.addProperty(LONG_PROPERTY);
  await unlockAsManager(phone, store);
  await phone.openProperty(LONG_PROPERTY.name);
  await phone.getButton('Edit property').click();
  await expect(phone.getField('Name')).toBeVisible();
  await captureScreen(phone, 'long-property-editor');

  await phone.getButton('Delete property').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'long-property-editor-scrolled');
});
