import path from 'node:path';

import {defineConfig} from '@playwright/test';

import baseConfig from '../../playwright.config';
import type {PreviewOptions} from '../support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');

// toHaveScreenshot waits for a stable frame. With updateSnapshots it writes the file and compares nothing.
export default defineConfig<PreviewOptions>(baseConfig, {
  testDir: '.',
  testMatch: '*.screenshots.ts',
  updateSnapshots: 'all',
  snapshotPathTemplate: `${OUTPUT_DIRECTORY}/{projectName}/{arg}{ext}`,
  expect: {toHaveScreenshot: {scale: 'device'}},
  use: {deviceScaleFactor: 2, contextOptions: {reducedMotion: 'reduce'}},
  projects: [
    {
      name: '390x844',
      use: {viewport: {width: 390, height: 844}, previewQuery: 'insets=47,34'},
    },
    {
      name: '320x568',
      use: {viewport: {width: 320, height: 568}, previewQuery: 'insets=20,0'},
    },
  ],
});
