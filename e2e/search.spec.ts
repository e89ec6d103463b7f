import {expect} from '@playwright/test';

import {test} from './support/fixtures';

test.beforeEach(async ({phone, store, manager}) => {
  await manager.addProperty({
    name: 'Sample Court',
    type: 'apartment',
    street: '1250 North Sample Road',
  });
  await manager.addProperty({
    name: 'The Terraces',
    type: 'apartment',
    street: '318 S Sample Rd',
  });
  await manager.addProperty({
    name: 'Windmill Inn',
    type: 'hotel',
    street: '3305 Prairie Ave',
  });
  await phone.unlock(store);
  await expect(phone.getRow('Sample Court')).toBeVisible();
});

test('acceptance 4: typing part of a street name leaves only the matching rows', async ({
  phone,
}) => {
  await phone.getField('Search name or address').fill('prair');

  await expect(phone.getRow('Sample Court')).toBeHidden();
  await expect(phone.getRow('The Terraces')).toBeHidden();
  await expect(phone.getRow('Windmill Inn')).toBeVisible();
});

test('acceptance 5: saying an address opens its property directly', async ({
  phone,
}) => {
  await phone.updateSettings({
    voicePermission: 'granted',
    transcript: 'twelve fifty north sample road',
  });

  await phone.getButton('Search by voice').click();

  await expect(phone.getHeading('Sample Court')).toBeVisible();
  await expect(phone.getButton('Edit gate code')).toBeVisible();
});

test('acceptance 6: a denied microphone is explained with a settings link, and the list still works', async ({
  phone,
}) => {
  await phone.updateSettings({voicePermission: 'denied'});

  await phone.getButton('Search by voice').click();
  await phone.getButton('Continue').click();
  await expect(phone.getHeading('The microphone is off')).toBeVisible();

  await phone.getButton('Open Settings').click();
  await expect
    .poll(() =>
      phone.page.evaluate(
        () => window.previewDevice.services.voicePermissions.openSettingsCount,
      ),
    )
    .toBe(1);

  await phone.getButton('Use the list').click();
  await phone.getRow('Windmill Inn').click();
  await expect(phone.getHeading('Windmill Inn')).toBeVisible();
});

test('saying a street with two properties offers both', async ({phone}) => {
  await phone.updateSettings({
    voicePermission: 'granted',
    transcript: 'sample road',
  });

  await phone.getButton('Say an address').click();

  await expect(phone.getHeading('Which one?')).toBeVisible();
  await expect(phone.getRow('Sample Court')).toBeVisible();
  await expect(phone.getRow('The Terraces')).toBeVisible();
  await expect(phone.getRow('Windmill Inn')).toBeHidden();
});
