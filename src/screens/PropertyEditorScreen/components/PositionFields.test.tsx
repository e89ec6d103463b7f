import {screen} from '@testing-library/react-native';

import {
  getFieldValue,
  getPinMap,
  getServerProperties,
  movePin,
  openBlankEditor,
  openFilledEditor,
  openSavedProperty,
} from '../../../../dev/testing/propertyEditorSteps';
import {
  createTestApp,
  enterText,
  pressButton,
  runEvent,
} from '../../../../dev/testing/renderApp';

const SAVED_POSITION = {lat: 37.87123456789, lng: -122.27123456789};
const OUTSIDE_MESSAGE = /outside your store's 15 km delivery area/;

describe('the pin', () => {
  it('starts at the center of the delivery area', async () => {
    await openBlankEditor();

    expect(getPinMap().props.position).toEqual({lat: 37.87, lng: -122.27});
  });

  it('is not saved until it is moved', async () => {
    const app = await openFilledEditor();

    await pressButton('Save');

    expect(getServerProperties(app)).toMatchObject([{lat: null, lng: null}]);
  });

  it('fills the fields when it is moved', async () => {
    await openBlankEditor();

    await movePin(37.8712345, -122.2767891);

    expect(['Latitude', 'Longitude'].map(getFieldValue)).toEqual([
      '37.87123',
      '-122.27679',
    ]);
  });

  it('follows the fields', async () => {
    await openBlankEditor();

    await enterText('Latitude', '37.88');
    await enterText('Longitude', '-122.28');

    expect(getPinMap().props.position).toEqual({lat: 37.88, lng: -122.28});
  });

  it('is saved unchanged when it was not touched', async () => {
    const app = await openSavedProperty(SAVED_POSITION);
    await enterText('Name', 'Sample Gardens');

    await pressButton('Save');

    expect(getServerProperties(app)).toMatchObject([
      {name: 'Sample Gardens', ...SAVED_POSITION},
    ]);
  });
});

describe('without a street map', () => {
  it('saves typed coordinates in a build with no Mapbox token', async () => {
    const app = await openFilledEditor(createTestApp({PinMapView: null}));
    await enterText('Latitude', '37.88');
    await enterText('Longitude', '-122.28');

    await pressButton('Save');

    expect(getServerProperties(app)).toMatchObject([
      {lat: 37.88, lng: -122.28},
    ]);
  });

  it('shows a notice beside a map whose tiles fail', async () => {
    await openBlankEditor();

    await runEvent(() => getPinMap().props.onLoadError());

    expect(
      screen.getByText(/The street map isn't available/),
    ).toBeOnTheScreen();
    expect(getPinMap()).toBeDefined();
  });
});

describe('validation', () => {
  it('uses a keypad that has a minus sign', async () => {
    await openBlankEditor();

    expect(screen.getByLabelText('Longitude')).toHaveProp(
      'keyboardType',
      'numbers-and-punctuation',
    );
  });

  it('explains a pin outside the delivery area at once', async () => {
    await openBlankEditor();

    await movePin(38.5, -122.27);

    expect(screen.getByText(OUTSIDE_MESSAGE)).toBeOnTheScreen();
  });

  it('sends no position outside the delivery area', async () => {
    const app = await openFilledEditor();
    await movePin(38.5, -122.27);

    await pressButton('Save');

    expect(app.services.transport.requestLog).not.toContain('POST /properties');
  });

  it('removes the error once the pin is back inside', async () => {
    await openFilledEditor();
    await movePin(38.5, -122.27);
    await pressButton('Save');

    await movePin(37.88, -122.27);

    expect(screen.queryByText(OUTSIDE_MESSAGE)).toBeNull();
  });

  it('explains a position that only the server finds outside', async () => {
    const app = await openFilledEditor();
    await movePin(37.95, -122.27);
    jest.replaceProperty(app.store, 'deliveryArea', {
      lat: 37.87,
      lng: -122.27,
      radiusKm: 1,
    });

    await pressButton('Save');

    expect(
      screen.getByText("The pin is outside your store's delivery area."),
    ).toBeOnTheScreen();
  });

  it("removes a blank longitude's error when the latitude is cleared", async () => {
    await openFilledEditor();
    await enterText('Latitude', '37.88');
    await pressButton('Save');
    expect(screen.getByText(/Enter both/)).toBeOnTheScreen();

    await enterText('Latitude', '');

    expect(screen.queryByText(/Enter both/)).toBeNull();
  });
});

describe('after the street changes', () => {
  async function changeStreet(street = '77 Oak St') {
    const app = await openSavedProperty(SAVED_POSITION);
    await enterText('Street address', street);
    return app;
  }

  it('warns that the pin is at the old address', async () => {
    await changeStreet();

    expect(
      screen.getByText(/The pin is still at 1250 North Sample Road/),
    ).toBeOnTheScreen();
  });

  it('does not warn for another spelling of the address', async () => {
    await changeStreet('1250 N Sample Rd');

    expect(screen.queryByText(/The pin is still at/)).toBeNull();
  });

  it('saves nothing if the old pin is declined', async () => {
    const app = await changeStreet();
    await pressButton('Save');

    await pressButton('Keep editing');

    expect(getServerProperties(app)).toEqual([app.property]);
  });

  it('saves the old pin once confirmed', async () => {
    const app = await changeStreet();
    await pressButton('Save');

    await pressButton('Save with the old pin');

    expect(getServerProperties(app)).toMatchObject([
      {street: '77 Oak St', ...SAVED_POSITION},
    ]);
  });

  it('saves no position after Clear pin', async () => {
    const app = await changeStreet();
    await pressButton('Clear pin');

    await pressButton('Save');

    expect(getServerProperties(app)).toMatchObject([{lat: null, lng: null}]);
  });

  it('saves a moved pin without a question', async () => {
    const app = await changeStreet();
    await movePin(37.88, -122.28);

    await pressButton('Save');

    expect(getServerProperties(app)).toMatchObject([
      {lat: 37.88, lng: -122.28},
    ]);
  });
});
