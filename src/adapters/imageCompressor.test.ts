import {stat} from '@dr.pogodin/react-native-fs';
import {Image} from 'react-native-compressor';

import {compressImage} from './imageCompressor';

jest.mock('@dr.pogodin/react-native-fs', () => ({stat: jest.fn()}));
jest.mock('react-native-compressor', () => ({Image: {compress: jest.fn()}}));

const SOURCE = {
  uri: 'file:///source.jpg',
  width: 1200,
  height: 1800,
  byteCount: 1_900_000,
};

beforeEach(() => {
  Image.compress.mockResolvedValue('file:///output.jpg');
  stat.mockResolvedValue({size: 700_000});
});

it('returns the scaled file with its size', async () => {
  expect(await compressImage(SOURCE, {maxSidePx: 900, quality: 0.6})).toEqual({
    uri: 'file:///output.jpg',
    width: 600,
    height: 900,
    byteCount: 700_000,
  });
});

it('does not scale a smaller image up', async () => {
  await compressImage(SOURCE, {maxSidePx: 2000, quality: 0.6});

  expect(Image.compress.mock.lastCall[1]).toMatchObject({
    maxWidth: 1200,
    maxHeight: 1800,
    quality: 0.6,
  });
});

it('keeps the source dimensions when the library returns the source file', async () => {
  Image.compress.mockResolvedValue(SOURCE.uri);
  stat.mockResolvedValue({size: SOURCE.byteCount});

  expect(await compressImage(SOURCE, {maxSidePx: 900, quality: 1})).toEqual(
    SOURCE,
  );
});
