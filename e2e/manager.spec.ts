import {expect} from '@playwright/test';

import {getSampleProperty} from '../dev/sampleStore/properties';
import {test} from './support/fixtures';
import {
  LANDSCAPE_MAP_SIZE,
  renderLandscapeMap,
  SAMPLE_COURT,
} from './support/samples';

test("acceptance 3: a property that a manager adds appears with its map in a driver's list", async ({
  launchPhone,
  store,
}) => {
  const driverPhone = await launchPhone();
  await driverPhone.unlock(store);
  await expect(driverPhone.getHeading('No properties yet')).toBeVisible();
  const managerPhone = await launchPhone();
  await managerPhone.unlockAsManager(store);

  await managerPhone.getButton('Add property').first().click();
  await managerPhone.getField('Name').fill('Sample Court');
  await managerPhone.getRadio('Apartment').click();
  await managerPhone.getField('Street address').fill('1250 North Sample Road');
  await managerPhone.getButton('Look up').click();
  await expect(managerPhone.getField('Latitude')).toHaveValue(/^33\.14210*$/);
  await expect(managerPhone.getField('Longitude')).toHaveValue(
    /^-96\.619750*$/,
  );
  await managerPhone.pickMapFromGallery(renderLandscapeMap());
  await managerPhone.getButton('Save').click();

  await expect(driverPhone.getRow('Sample Court')).toContainText('Apartment');
  await driverPhone.openProperty('Sample Court');
  await expect(driverPhone.getText(/Fairview 75069/)).toBeVisible();
  await expect
    .poll(() => driverPhone.getMapPixelSize())
    .toEqual(LANDSCAPE_MAP_SIZE);
});

test("a deleted property leaves a driver's open detail screen and both lists", async ({
  launchPhone,
  store,
  manager,
}) => {
  await manager.addProperty(SAMPLE_COURT);
  await manager.addProperty(getSampleProperty('Elm Terrace'));
  const driverPhone = await launchPhone();
  await driverPhone.unlock(store);
  await driverPhone.getRow('Sample Court').click();
  await expect(driverPhone.getText('#4321')).toBeVisible();
  const managerPhone = await launchPhone();
  await managerPhone.unlockAsManager(store);

  await managerPhone.openProperty('Sample Court');
  await managerPhone.getButton('Edit property').click();
  await managerPhone.getButton('Delete property').click();
  await managerPhone.getButton('Delete').click();

  await expect(
    driverPhone.getHeading('This property was removed'),
  ).toBeVisible();
  await expect(driverPhone.getText('#4321')).toBeHidden();
  await driverPhone.getButton('Back to the list').click();
  for (const tabName of ['Properties', 'Gate codes'] as const) {
    await driverPhone.openTab(tabName);
    await expect(driverPhone.getRow('Elm Terrace')).toBeVisible();
    await expect(driverPhone.getRow('Sample Court')).toBeHidden();
  }
});

test('dragging the pin north-east raises both coordinates', async ({
  phone,
  store,
  manager,
}) => {
  await manager.addProperty(SAMPLE_COURT);
  await phone.unlockAsManager(store);
  await phone.openProperty('Sample Court');
  await phone.getButton('Edit property').click();
  const pinMap = phone.page.getByTestId('pin-map');

  await pinMap.dragTo(pinMap, {targetPosition: {x: 300, y: 20}});

  const getDegrees = async (fieldName: string) =>
    Number(await phone.getField(fieldName).inputValue());
  await expect
    .poll(() => getDegrees('Latitude'))
    .toBeGreaterThan(SAMPLE_COURT.coordinates!.lat);
  await expect
    .poll(() => getDegrees('Longitude'))
    .toBeGreaterThan(SAMPLE_COURT.coordinates!.lng);
});

test('on a narrow phone, Save is as wide as Save and add another', async ({
  phone,
  store,
}) => {
  await phone.page.setViewportSize({width: 320, height: 568});
  await phone.unlockAsManager(store);

  await phone.getButton('Add property').first().click();

  const getWidth = async (name: string) =>
    (await phone.getButton(name).boundingBox())!.width;
  expect(await getWidth('Save')).toBe(await getWidth('Save and add another'));
});
