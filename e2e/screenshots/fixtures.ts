import {expect} from '@playwright/test';

import {seedSampleStore} from '../../dev/sampleStore/seedSampleStore';
import {SAMPLE_STORE} from '../../dev/sampleStore/stores';
import type {TestStore} from '../../dev/sampleStore/stores';
import {test as baseTest} from '../support/fixtures';
import type {Phone} from '../support/Phone';

const SEED_TIMEOUT_MS = 180_000;

interface WorkerFixtures {
  /** Shared by the worker's scenarios. One that writes to the server uses the store fixture. */
  sampleStore: TestStore;
}

interface TestFixtures {
  /** On the sample store's Property List. */
  driverPhone: Phone;
  managerPhone: Phone;
}

/** Also waits for the toast to leave, so that it is in no screenshot. */
export async function unlockAsManager(
  phone: Phone,
  store: TestStore,
): Promise<void> {
  await phone.unlockAsManager(store);
  await expect(phone.getText('Manager tools unlocked')).toBeHidden();
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  sampleStore: [
    async ({server}, provide) => {
      await seedSampleStore(server);
      await provide(SAMPLE_STORE);
    },
    {scope: 'worker', timeout: SEED_TIMEOUT_MS},
  ],

  driverPhone: async ({sampleStore, phone}, provide) => {
    await phone.unlock(sampleStore);
    await expect(phone.getRow('Alder Creek Apartments')).toContainText(
      'Gate code',
    );
    await provide(phone);
  },

  managerPhone: async ({sampleStore, phone}, provide) => {
    await unlockAsManager(phone, sampleStore);
    await expect(phone.getRow('Alder Creek Apartments')).toContainText(
      'Gate code',
    );
    await provide(phone);
  },
});

/** Writes the current screen in both themes, as NAME-light.png and NAME-dark.png. */
export async function captureScreen(
  {page}: Phone,
  name: string,
): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    await expect(page).toHaveScreenshot(`${name}-${colorScheme}.png`);
  }
}

/** Holds a state that would time out. A timer set earlier stops only if it followed clock.install. */
export async function pauseTimers({page}: Phone): Promise<void> {
  await page.clock.setFixedTime(Date.now());
  await page.clock.pauseAt(await page.evaluate(() => Date.now()));
}
