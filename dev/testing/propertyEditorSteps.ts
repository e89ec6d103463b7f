import {fireEvent, screen} from '@testing-library/react-native';

import type {PropertySeed} from '../fakeApi/FakeStore';
import {FakePinMapView} from '../fakes/mapViews';
import {createTestApp, enterText, pressButton, runEvent} from './renderApp';

type TestApp = ReturnType<typeof createTestApp>;

export async function openBlankEditor(app = createTestApp()) {
  await app.launchAs('manager');
  const [addButton] = screen.getAllByRole('button', {name: 'Add property'});
  await runEvent(() => fireEvent.press(addButton!));
  return app;
}

/** A new property whose required fields are filled in. */
export async function openFilledEditor(app = createTestApp()) {
  await openBlankEditor(app);
  await enterText('Name', 'Elm Terrace');
  await enterText('Street address', '3120 Elm St');
  return app;
}

/** Edits Sample Court, at 1250 North Sample Road. */
export async function openSavedProperty(
  seed: PropertySeed = {},
  app = createTestApp(),
) {
  const property = app.store.addProperty(seed);
  await app.launchAs('manager');
  await pressButton(/^Sample Court/);
  await pressButton('Edit property');
  return {...app, property};
}

export function getFieldValue(label: string) {
  return screen.getByLabelText(label).props.value;
}

export function getPinMap() {
  return screen.UNSAFE_getByType(FakePinMapView);
}

export async function movePin(lat: number, lng: number) {
  await runEvent(() => getPinMap().props.onPositionChange({lat, lng}));
}

export function getServerProperties({store}: Pick<TestApp, 'store'>) {
  return store.listProperties().properties;
}

export function isEditorOpen() {
  return screen.queryByLabelText('Street address') !== null;
}
