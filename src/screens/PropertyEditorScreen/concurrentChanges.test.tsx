import {screen} from '@testing-library/react-native';

import {getMapImageProps} from '../../../dev/testing/mapSteps';
import {
  getFieldValue,
  getServerProperties,
  movePin,
  openSavedProperty,
} from '../../../dev/testing/propertyEditorSteps';
import {
  createTestApp,
  enterText,
  pressButton,
  runEvent,
} from '../../../dev/testing/renderApp';

function changeOnServer({store, property}, fields) {
  return runEvent(() => store.updateProperty(property.id, fields));
}

function openPropertyWithMap() {
  const app = createTestApp();
  return openSavedProperty({mapImagePath: app.store.addImage()}, app);
}

it('keeps typed text when the property changes on the server', async () => {
  const app = await openSavedProperty();
  await enterText('Name', 'Sample Gardens');

  await changeOnServer(app, {name: 'Other'});

  expect(getFieldValue('Name')).toBe('Sample Gardens');
});

it("keeps another manager's changes to untouched fields", async () => {
  const app = await openPropertyWithMap();
  const otherChanges = {
    name: 'Sample Gardens',
    lat: 37.872,
    lng: -122.273,
    mapImagePath: app.store.addImage(),
  };
  await enterText('Notes', 'Use the side gate');
  await changeOnServer(app, otherChanges);

  await pressButton('Save');

  expect(getServerProperties(app)).toMatchObject([
    {...otherChanges, notes: 'Use the side gate'},
  ]);
});

it('keeps a change that the phone has not received yet', async () => {
  const app = await openSavedProperty();
  app.services.transport.setFault('timeout', {route: 'WS /events'});
  await enterText('Notes', 'Use the side gate');
  await changeOnServer(app, {name: 'Sample Gardens'});

  await pressButton('Save');

  expect(getServerProperties(app)).toMatchObject([
    {name: 'Sample Gardens', notes: 'Use the side gate'},
  ]);
});

it('saves nothing if the current record cannot be read', async () => {
  const app = await openSavedProperty({notes: ''});
  await enterText('Notes', 'Use the side gate');
  app.services.transport.setFault('serverError', {route: 'GET /properties'});

  await pressButton('Save');

  expect(getServerProperties(app)).toMatchObject([{notes: ''}]);
});

it("does not combine a moved pin with another manager's street", async () => {
  const app = await openSavedProperty();
  await movePin(37.871, -122.272);
  await changeOnServer(app, {street: '7 Oak St', lat: 37.9, lng: -122.3});

  await pressButton('Save');

  expect(getServerProperties(app)).toMatchObject([
    {street: app.property.street, lat: 37.871, lng: -122.272},
  ]);
});

it('restores a value that an attempt with a lost response changed', async () => {
  const app = await openSavedProperty();
  await enterText('Name', 'Sample Gardens');
  app.services.transport.setFault('lostResponse', {route: 'PUT', count: 1});
  await pressButton('Save');
  await enterText('Name', 'Sample Court');

  await pressButton('Save');

  expect(getServerProperties(app)).toMatchObject([{name: 'Sample Court'}]);
});

it('shows the map that another manager uploaded', async () => {
  const app = await openPropertyWithMap();
  const mapImagePath = app.store.addImage();

  await changeOnServer(app, {mapImagePath});

  expect(screen.getByRole('img', {name: 'Map'})).toBeOnTheScreen();
  expect(getMapImageProps().uri).toContain(mapImagePath);
});

it('explains a save of a property that was deleted meanwhile', async () => {
  const {store, property} = await openSavedProperty();
  await runEvent(() => store.deleteProperty(property.id));

  await pressButton('Save');

  expect(
    screen.getByText('Another manager has deleted this property.'),
  ).toBeOnTheScreen();
});
