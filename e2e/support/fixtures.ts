import {randomBytes, randomInt} from 'node:crypto';

import {test as baseTest, expect} from '@playwright/test';
import type {BrowserContext} from '@playwright/test';

import {startRealServer} from '../../dev/realServer';
import type {RealServer} from '../../dev/realServer';
import {createManagerClient} from '../../dev/sampleStore/managerClient';
import type {ManagerClient} from '../../dev/sampleStore/managerClient';
import {SAMPLE_STORE} from '../../dev/sampleStore/stores';
import type {TestStore} from '../../dev/sampleStore/stores';
import {Phone} from './Phone';
import {servePreview} from './previewBuild';

const WORKER_SETUP_TIMEOUT_MS = 120_000;

/** A worker runs one test at a time, so a test may restart or restore its server. */
interface WorkerFixtures {
  server: RealServer;
  previewUrl: string;
}

export interface PreviewOptions {
  /** The query string of the preview's URL. */
  previewQuery: string;
}

interface TestFixtures extends PreviewOptions {
  /** An empty store that no other test uses. */
  store: TestStore;
  manager: ManagerClient;
  /** Launches a fresh install in a browser context of its own. */
  launchPhone(): Promise<Phone>;
  phone: Phone;
}

export function generateCode(): string {
  return randomBytes(5).toString('hex').toUpperCase();
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  previewQuery: ['', {option: true}],

  server: [
    async ({}, provide) => {
      const server = await startRealServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'worker', timeout: WORKER_SETUP_TIMEOUT_MS},
  ],

  previewUrl: [
    async ({server}, provide) => {
      const preview = await servePreview(
        process.env.E2E_PREVIEW_DIRECTORY!,
        server.url,
      );
      await provide(preview.resolvedUrls!.local[0]!);
      await preview.close();
    },
    {scope: 'worker', timeout: WORKER_SETUP_TIMEOUT_MS},
  ],

  store: async ({server}, provide) => {
    const store = {
      ...SAMPLE_STORE,
      accessCode: generateCode(),
      managerCode: generateCode(),
    };
    await server.createStore(store);
    await provide(store);
  },

  manager: async ({server, store}, provide) => {
    await provide(await createManagerClient(server.url, store));
  },

  launchPhone: async ({browser, previewUrl, previewQuery}, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async () => {
      // The server limits failed unlocks per client address, so each phone has its own.
      const context = await browser.newContext({
        extraHTTPHeaders: {
          'X-Forwarded-For': `10.${randomInt(256)}.${randomInt(256)}.1`,
        },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      await page.goto(`${previewUrl}?${previewQuery}`);
      return new Phone(page);
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  phone: async ({launchPhone}, provide) => {
    await provide(await launchPhone());
  },
});
