import path from 'node:path';

import {defineConfig} from '@playwright/test';

import {findChromium} from './e2e/support/findChromium';

// Playwright empties outputDir at start, so concurrent runs each need their own. Workers inherit the value.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: path.join(__dirname, 'test-results', process.env.E2E_RUN_ID),
  globalSetup: path.join(__dirname, 'e2e/support/globalSetup.ts'),
  tsconfig: path.join(__dirname, 'dev/tsconfig.json'),
  fullyParallel: true,
  workers: '50%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
      ],
    },
  },
});
