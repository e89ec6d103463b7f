import {mkdir, rename, rm, writeFile} from 'node:fs/promises';
import {dirname, resolve} from 'node:path';

import type {Area} from './addressPoints';
import {buildAddressIndex, type BuildResult} from './buildAddressIndex';
import {readAddressRows} from './readAddressRows';

function formatSkippedRows({skippedRowCounts}: BuildResult): string {
  const total = [...skippedRowCounts.values()].reduce(
    (sum, count) => sum + count,
    0,
  );
  const reasons = [...skippedRowCounts]
    .sort()
    .map(([reason, count]) => `\n  ${reason}: ${count}`);
  return `Rows skipped: ${total}${reasons.join('')}`;
}

async function replaceFile(path: string, content: string): Promise<void> {
  const temporaryPath = `${path}.${process.pid}.tmp`;
  await mkdir(dirname(path), {recursive: true});
  try {
    await writeFile(temporaryPath, content);
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, {force: true});
  }
}

/**
 * Builds the index of `inputPath` and returns a report. The file at
 * `outputPath` is replaced in one step, and only if the build succeeds.
 */
export async function writeAddressIndex(
  inputPath: string,
  outputPath: string,
  area?: Area,
): Promise<string> {
  if (resolve(inputPath) === resolve(outputPath)) {
    throw new Error(
      `--output must differ from the input file, got ${outputPath}`,
    );
  }
  const result = await buildAddressIndex(
    await readAddressRows(inputPath),
    area,
  );
  if (result.keptRowCount === 0) {
    throw new Error(
      `No row has a usable address. ${formatSkippedRows(result)}`,
    );
  }

  const content = `${JSON.stringify(result.index)}\n`;
  await replaceFile(outputPath, content);

  const addressCount = result.index.streets.reduce(
    (sum, street) => sum + street.houseNumbers.length,
    0,
  );
  return [
    `Rows kept: ${result.keptRowCount}`,
    formatSkippedRows(result),
    `Addresses after collapsing units: ${addressCount}`,
    `Wrote ${outputPath} (${Math.ceil(Buffer.byteLength(content) / 1000)} kB)`,
  ].join('\n');
}
