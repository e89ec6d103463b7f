import {expect} from '@playwright/test';

import type {Phone} from '../support/Phone';
import {renderLandscapeMap} from '../support/samples';
import {captureScreen, test, unlockAsManager} from './fixtures';

async function openNewPropertyEditor(phone: Phone): Promise<void> {
  await phone.getButton('Add property').first().click();
  await expect(phone.getHeading('Add property')).toBeVisible();
}

async function lookUpAddress(phone: Phone, street: string): Promise<void> {
  await phone.getField('Street address').fill(street);
  await phone.getButton('Look up').click();
}

test('manager-list', async ({managerPhone: phone}) => {
  await captureScreen(phone, 'manager-list');
});

test('manager-list-empty, property-editor, property-editor-uploading', async ({
  phone,
  store,
}) => {
  await unlockAsManager(phone, store);
  await expect(phone.getHeading('No properties yet')).toBeVisible();
  await captureScreen(phone, 'manager-list-empty');

  await openNewPropertyEditor(phone);
  await captureScreen(phone, 'property-editor-blank');

  await phone.getField('Name').fill('Sample Court');
  await phone.getField('Gate code').fill('#4321');
  await lookUpAddress(phone, '1250 N Sample Rd');
  await expect(phone.getText(/^Found /)).toBeVisible();
  await captureScreen(phone, 'property-editor');

  await phone.pickMapFromGallery(renderLandscapeMap());
  await phone.getField('Notes').fill('Leasing office is by the pool.');
  await phone.updateSettings({network: 'timeout'});
  await phone.getButton('Save').click();
  await expect(phone.getButton('Uploading map…')).toBeVisible();
  await captureScreen(phone, 'property-editor-uploading');
});

test('property-editor-errors, property-editor-lookup', async ({
  managerPhone: phone,
}) => {
  await openNewPropertyEditor(phone);
  await phone.getButton('Save').click();
  await expect(phone.getText('Enter the street address')).toBeVisible();
  await captureScreen(phone, 'property-editor-errors');

  await phone.getField('Name').fill('Main Street Lofts');
  await lookUpAddress(phone, '100 Main St');
  await expect(phone.getText(/addresses match/)).toBeVisible();
  await captureScreen(phone, 'property-editor-lookup-matches');

  await lookUpAddress(phone, '9 Oak Ln');
  await expect(phone.getText(/^Address not found/)).toBeVisible();
  await captureScreen(phone, 'property-editor-lookup-no-match');

  await phone.getField('Latitude').fill('32.7767');
  await phone.getField('Longitude').fill('-96.797');
  await phone.getText(/delivery area/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'property-editor-outside-area');
});

test('property-editor-no-pin-map', async ({managerPhone: phone}) => {
  await phone.page.evaluate(() => {
    window.previewDevice.services.PinMapView = null;
  });
  await openNewPropertyEditor(phone);
  await phone.getField('Latitude').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'property-editor-no-pin-map');
});

test('property-editor-scrolled, delete-confirmation, manager-offline', async ({
  managerPhone: phone,
}) => {
  await phone.openProperty('Sample Court');
  await expect(phone.getMapImage()).toBeVisible();
  await phone.getButton('Edit property').click();
  await phone.getButton('Delete property').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'property-editor-scrolled');

  await phone.getButton('Delete property').click();
  await expect(phone.getHeading('Delete this property?')).toBeVisible();
  await captureScreen(phone, 'delete-confirmation');

  await phone.getButton('Cancel').click();
  await phone.updateSettings({network: 'offline'});
  await phone.getField('Notes').fill('Leasing office is by the pool.');
  await phone.getButton('Save').click();
  await expect(
    phone.getText('Manager changes need a connection'),
  ).toBeVisible();
  await captureScreen(phone, 'manager-offline');
});

test('store-settings', async ({phone, store}) => {
  await unlockAsManager(phone, store);
  await phone.openTab('Settings');
  await phone.getButton('Store settings').click();
  await phone.getField('New access code').fill('PEPPER58');
  await captureScreen(phone, 'store-settings');

  await phone.getButton('Replace access code').click();
  await expect(phone.getHeading('Replace the access code?')).toBeVisible();
  await captureScreen(phone, 'store-settings-confirmation');

  await phone.getButton('Replace code').click();
  await expect(phone.getHeading('Access code replaced')).toBeVisible();
  await captureScreen(phone, 'store-settings-replaced');
});
