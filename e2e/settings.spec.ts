import {expect} from '@playwright/test';

import {test} from './support/fixtures';
import {SAMPLE_COURT} from './support/samples';

const LIGHT_THEME_TEXT_COLOR = 'rgb(20, 22, 27)';
const DARK_THEME_TEXT_COLOR = 'rgb(242, 244, 248)';

test('acceptance 9: Navigate opens the chosen app routed to the property', async ({
  phone,
  store,
  manager,
}) => {
  await manager.addProperty(SAMPLE_COURT);
  await phone.unlock(store);
  await phone.openTab('Settings');
  await phone.getRadio('Waze').click();
  await phone.openTab('Properties');
  await phone.openProperty('Sample Court');

  await phone.getButton('Navigate').click();

  await expect
    .poll(() => phone.getOpenedUrls())
    .toEqual(['waze://?ll=33.1421,-96.61975&navigate=yes']);
});

test('acceptance 10: the dark theme stays after a restart', async ({
  phone,
  store,
}) => {
  await phone.unlock(store);
  await phone.openTab('Settings');
  await expect(phone.getHeading('Settings')).toHaveCSS(
    'color',
    LIGHT_THEME_TEXT_COLOR,
  );

  await phone.getRadio('Dark').click();
  await expect(phone.getHeading('Settings')).toHaveCSS(
    'color',
    DARK_THEME_TEXT_COLOR,
  );
  await phone.restartApp();

  await expect(phone.getHeading('Properties')).toHaveCSS(
    'color',
    DARK_THEME_TEXT_COLOR,
  );
  await phone.openTab('Settings');
  await expect(phone.getRadio('Dark')).toBeChecked();
});

test('a double tap on Sign out does not confirm it', async ({phone, store}) => {
  await phone.unlock(store);
  await phone.openTab('Settings');
  await phone.getButton('Sign out').click();
  const confirmButton = phone
    .getSheet()
    .getByRole('button', {name: 'Sign out'});
  await confirmButton.click({trial: true});
  const {x, y, width} = (await confirmButton.boundingBox())!;
  await phone.getButton('Cancel').click();

  // With the timers paused, the second tap is immediate however slow the machine is.
  await phone.page.clock.install();
  await phone.page.clock.pauseAt(Date.now() + 1_000);
  await phone.getButton('Sign out').dispatchEvent('click');
  await phone.page.clock.runFor(300);
  await phone.page.mouse.click(x + width / 2, y + 20);
  await phone.page.clock.resume();

  await expect(phone.getHeading('Sign out?')).toBeVisible();
});

test('the backdrop above a full-height sheet is a 48-point target', async ({
  phone,
  store,
}) => {
  await phone.unlock(store);
  await phone.openTab('Settings');
  await phone.getButton('Sign out').click();

  await phone.page.setViewportSize({width: 320, height: 240});

  await expect(phone.getButton('Dismiss')).toHaveCSS('height', '48px');
});
