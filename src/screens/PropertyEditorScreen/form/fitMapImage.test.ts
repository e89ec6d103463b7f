import {createFakeImagePicker} from '../../../../dev/fakes/imagePicker';
import {fitMapImage} from './fitMapImage';

const IMAGE = {
  uri: 'file:///map.jpg',
  width: 2000,
  height: 1500,
  byteCount: 1_500_000,
};

const fitImage = overrides =>
  fitMapImage({...IMAGE, ...overrides}, createFakeImagePicker());

it('leaves an image at the limits unchanged', async () => {
  expect(await fitImage({})).toEqual(IMAGE);
});

it('scales the long side down to 2,000 px', async () => {
  expect(await fitImage({width: 1000, height: 4000})).toMatchObject({
    width: 500,
    height: 2000,
  });
});

it('lowers the quality before the resolution', async () => {
  expect(await fitImage({byteCount: 2_800_000})).toMatchObject({
    width: 2000,
    byteCount: 1_400_000,
  });
});

it('lowers the resolution when the quality is not enough', async () => {
  expect(await fitImage({byteCount: 4_000_000})).toMatchObject({
    width: 1600,
    byteCount: 1_280_000,
  });
});

it('rejects an image that stays too large', async () => {
  await expect(fitImage({byteCount: 90_000_000})).rejects.toThrow(
    'did not compress to 1500000 bytes',
  );
});
