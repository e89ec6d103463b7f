import {screen} from '@testing-library/react-native';

import type {PropertySeed} from '../fakeApi/FakeStore';
import {FakeMapImageView} from '../fakes/mapViews';
import {createTestApp, pressButton} from './renderApp';

/** An app, not yet launched, whose store has "Sample Court" with a map, coordinates and "#4321". */
export function createAppWithMap(fields: PropertySeed = {}) {
  const app = createTestApp();
  const property = app.store.addProperty({
    name: 'Sample Court',
    gateCode: '#4321',
    lat: 33.15,
    lng: -96.62,
    mapImagePath: app.store.addImage(),
    ...fields,
  });

  async function openProperty() {
    await app.launchAs('driver');
    await pressButton(/Sample Court/);
  }

  return {...app, property, openProperty};
}

/** The props of the topmost screen's map image. */
export function getMapImageProps() {
  return screen.UNSAFE_getAllByType(FakeMapImageView).at(-1)!.props;
}
