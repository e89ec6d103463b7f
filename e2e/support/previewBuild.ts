import path from 'node:path';

import {build, preview} from 'vite';
import type {PreviewServer} from 'vite';

const configFile = path.join(__dirname, '../../dev/preview/vite.config.mts');

export async function buildPreview(outputDirectory: string): Promise<void> {
  await build({
    configFile,
    logLevel: 'error',
    build: {outDir: outputDirectory, minify: false},
  });
}

/** Serves the output of buildPreview on a free port, with /api forwarded to apiUrl. */
export function servePreview(
  outputDirectory: string,
  apiUrl: string,
): Promise<PreviewServer> {
  return preview({
    configFile,
    logLevel: 'silent',
    build: {outDir: outputDirectory},
    server: {proxy: {'/api/': {target: apiUrl}}},
    preview: {port: 0},
  });
}
