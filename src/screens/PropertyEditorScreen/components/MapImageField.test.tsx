import {screen} from '@testing-library/react-native';

import {FakeMapImageView} from '../../../../dev/fakes/mapViews';
import {
  getServerProperties,
  openBlankEditor,
  openFilledEditor,
  openSavedProperty,
} from '../../../../dev/testing/propertyEditorSteps';
import {
  createTestApp,
  enterText,
  pressButton,
} from '../../../../dev/testing/renderApp';

const LARGE_PHOTO = {
  uri: 'file:///photo.jpg',
  width: 4000,
  height: 3000,
  byteCount: 5_000_000,
};

const getPreviewUri = () =>
  screen.UNSAFE_getAllByType(FakeMapImageView).at(-1).props.uri;

async function pickWithResult(result) {
  const app = await openFilledEditor();
  app.services.imagePicker.nextResult = result;
  await pressButton('Camera');
  return app;
}

function openPropertyWithMap() {
  const app = createTestApp();
  return openSavedProperty({mapImagePath: app.store.addImage()}, app);
}

it.each([
  ['Gallery', 'gallery'],
  ['Camera', 'camera'],
])('opens the source of the %s button', async (label, expectedSource) => {
  const app = await openBlankEditor();

  await pressButton(label);

  expect(app.services.imagePicker.pickedSources).toEqual([expectedSource]);
});

it('previews the compressed copy of a large photo', async () => {
  await pickWithResult({status: 'picked', image: LARGE_PHOTO});

  expect(getPreviewUri()).toBe('file:///photo.jpg.compressed.jpg');
});

it('holds Save back during compression', async () => {
  const app = await openFilledEditor();
  app.services.imagePicker.nextResult = {status: 'picked', image: LARGE_PHOTO};
  app.services.imagePicker.compressImage = () => new Promise(() => {});

  await pressButton('Camera');

  expect(screen.getByRole('button', {name: 'Preparing map…'})).toBeDisabled();
});

it.each([
  ['POST /images', 'Uploading map…'],
  ['POST /properties', 'Saving…'],
])('names the step during %s', async (route, expectedLabel) => {
  const app = await openFilledEditor();
  await pressButton('Gallery');
  app.services.transport.setFault('timeout', {route});

  await pressButton('Save');

  expect(screen.getByRole('button', {name: expectedLabel})).toBeDisabled();
});

it('keeps the picked map when a second pick is cancelled', async () => {
  const app = await openBlankEditor();
  await pressButton('Gallery');
  app.services.imagePicker.nextResult = {status: 'cancelled'};

  await pressButton('Gallery');

  expect(getPreviewUri()).toBe('file:///picked/map.jpg');
});

it('links to the system settings when permission is denied', async () => {
  const app = await pickWithResult({status: 'permissionDenied'});

  await pressButton('Open settings');

  expect(app.services.voicePermissions.openSettingsCount).toBe(1);
});

it('points to the gallery when there is no camera', async () => {
  await pickWithResult({status: 'cameraUnavailable'});

  expect(screen.getByText(/Choose from the gallery/)).toBeOnTheScreen();
});

it('explains an image that cannot be read', async () => {
  await pickWithResult(new Error('Unreadable image'));

  expect(screen.getByText(/That image couldn't be used/)).toBeOnTheScreen();
});

it('previews the saved map', async () => {
  await openPropertyWithMap();

  expect(screen.getByLabelText('Map')).toBeOnTheScreen();
});

it('keeps an untouched map without an upload', async () => {
  const app = await openPropertyWithMap();
  await enterText('Name', 'Sample Gardens');

  await pressButton('Save');

  expect(getServerProperties(app)).toMatchObject([
    {name: 'Sample Gardens', mapImagePath: app.property.mapImagePath},
  ]);
  expect(app.store.images.size).toBe(1);
});

it('replaces the saved map', async () => {
  const app = await openPropertyWithMap();
  await pressButton('Gallery');

  await pressButton('Save');

  const [, newPath] = app.store.images.keys();
  expect(getServerProperties(app)).toMatchObject([{mapImagePath: newPath}]);
});

it('removes the saved map', async () => {
  const app = await openPropertyWithMap();
  await pressButton('Remove map');

  await pressButton('Save');

  expect(getServerProperties(app)).toMatchObject([{mapImagePath: null}]);
});
