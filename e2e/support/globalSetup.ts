import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {buildPreview} from './previewBuild';

/** Builds the preview once for all workers, and returns the teardown. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'gatebook-preview-'),
  );
  process.env.E2E_PREVIEW_DIRECTORY = outputDirectory;
  await buildPreview(outputDirectory);
  return () => rm(outputDirectory, {recursive: true});
}
