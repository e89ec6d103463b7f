import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {lookUpAddress} from '@/search/lookUpAddress';

import {writeAddressIndex} from '../../scripts/addressIndex/writeAddressIndex';
import addressIndex from './addressIndex.json';
import {SAMPLE_PROPERTIES} from './properties';

test('addressIndex.json is the index that the builder makes from addresses.csv', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'gatebook-index-'));
  const outputPath = path.join(directory, 'index.json');

  await writeAddressIndex(path.join(__dirname, 'addresses.csv'), outputPath);
  const builtIndex = JSON.parse(await readFile(outputPath, 'utf8'));
  await rm(directory, {recursive: true});

  expect(addressIndex).toEqual(builtIndex);
});

test('looks up each sample address at the coordinates of its property', () => {
  for (const {street, coordinates} of SAMPLE_PROPERTIES) {
    expect(lookUpAddress(addressIndex, street)).toMatchObject([
      {...coordinates},
    ]);
  }
});
