import {screen} from '@testing-library/react-native';

import {
  getFieldValue,
  getServerProperties,
  openBlankEditor,
  openFilledEditor,
} from '../../../dev/testing/propertyEditorSteps';
import {
  advanceTime,
  enterText,
  pressButton,
  runEvent,
} from '../../../dev/testing/renderApp';

const OFFLINE_MESSAGE = 'Manager changes need a connection';

async function saveWithFault(app, fault, route = 'POST /properties') {
  app.services.transport.setFault(fault, {route, count: 1});
  await pressButton('Save');
}

function getSavedGateCode(app) {
  const [{id}] = getServerProperties(app);
  return app.store.getGateCode(id)?.code;
}

it('warns as soon as the phone is offline', async () => {
  const app = await openBlankEditor();

  await runEvent(() => app.services.connectivity.setConnected(false));

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

it.each(['offline', 'timeout', 'serverError', 'htmlReply'])(
  'keeps the input after the fault %s',
  async fault => {
    const app = await openFilledEditor();

    await saveWithFault(app, fault);
    await advanceTime(10_000);

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(getFieldValue('Name')).toBe('Elm Terrace');
  },
);

it('sends a save although the offline flag is still set', async () => {
  const app = await openFilledEditor();
  await runEvent(() => app.services.connectivity.setConnected(false));
  app.services.transport.setFault(null);

  await pressButton('Save');

  expect(getServerProperties(app)).toHaveLength(1);
});

it('creates one property when a save is repeated after a lost response', async () => {
  const app = await openFilledEditor();
  await saveWithFault(app, 'lostResponse');
  await enterText('Name', 'Elm Gardens');

  await pressButton('Save');

  expect(getServerProperties(app)).toMatchObject([{name: 'Elm Gardens'}]);
});

it('does not report its own earlier attempt as a duplicate address', async () => {
  const app = await openFilledEditor();

  await saveWithFault(app, 'lostResponse');

  expect(screen.queryByText(/already has this address/)).toBeNull();
});

it.each([
  ['lostResponse', '#2222', '#2222'],
  ['lostResponse', '', ''],
  ['offline', '#2222', '#2222'],
  ['offline', '', undefined],
])(
  'after the fault %s, saves the gate code corrected to "%s"',
  async (fault, correctedCode, expectedCode) => {
    const app = await openFilledEditor();
    await enterText('Gate code', '#1111');
    await saveWithFault(app, fault);
    await enterText('Gate code', correctedCode);

    await pressButton('Save');

    expect(getSavedGateCode(app)).toBe(expectedCode);
    expect(screen.queryByText(/Pending|Conflict/)).toBeNull();
  },
);

it('corrects the gate code although the refresh after the save fails', async () => {
  const app = await openFilledEditor();
  await enterText('Gate code', '#1111');
  await saveWithFault(app, 'lostResponse');
  await enterText('Gate code', '#2222');
  app.services.transport.setFault('serverError', {route: 'GET'});

  await pressButton('Save');

  expect(getSavedGateCode(app)).toBe('#2222');
});

it('sends no record when the upload fails', async () => {
  const app = await openFilledEditor();
  await pressButton('Gallery');

  await saveWithFault(app, 'offline', 'POST /images');

  expect(getServerProperties(app)).toEqual([]);
});

it('uploads the map once when the record is retried', async () => {
  const app = await openFilledEditor();
  await pressButton('Gallery');
  await saveWithFault(app, 'offline');

  await pressButton('Save');

  expect([...app.store.images.keys()]).toEqual([
    getServerProperties(app)[0].mapImagePath,
  ]);
});

it('uploads a map that was replaced after a failed save', async () => {
  const app = await openFilledEditor();
  await pressButton('Gallery');
  await saveWithFault(app, 'offline');
  app.services.imagePicker.nextResult = {
    status: 'picked',
    image: {
      uri: 'file:///second.jpg',
      width: 800,
      height: 600,
      byteCount: 1000,
    },
  };
  await pressButton('Camera');

  await pressButton('Save');

  const [, secondPath] = app.store.images.keys();
  expect(getServerProperties(app)).toMatchObject([{mapImagePath: secondPath}]);
});

it('uploads the map again once the server has pruned it', async () => {
  const app = await openFilledEditor();
  await pressButton('Gallery');
  await saveWithFault(app, 'offline');
  app.store.images.clear();
  await pressButton('Save');

  await pressButton('Save');

  expect(getServerProperties(app)).toMatchObject([
    {mapImagePath: expect.any(String)},
  ]);
});
