import {screen} from '@testing-library/react-native';

import {getStreetNameKey, parseStreet} from '@/search/parseAddress';

import {
  getFieldValue,
  getServerProperties,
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

function buildStreet(street, city, postcode, latitude) {
  const nameKey = getStreetNameKey(parseStreet(street).nameWords);
  return {
    nameKey,
    street,
    city,
    postcode,
    houseNumbers: ['100'],
    latitudes: [latitude],
    longitudes: [-122.27],
  };
}

const ADDRESS_INDEX = {
  formatVersion: 1,
  streets: [
    buildStreet('N Sample Rd', 'Berkeley', '94704', 37.871),
    buildStreet('Main St', 'Berkeley', '94704', 37.872),
    buildStreet('Main St', 'Albany', '94706', 37.889),
  ],
};

const getLookupValues = () =>
  ['City', 'Postcode', 'Latitude', 'Longitude'].map(getFieldValue);

async function lookUpStreet(
  street,
  loadAddressIndex = async () => ADDRESS_INDEX,
) {
  const app = await openBlankEditor(createTestApp({loadAddressIndex}));
  await enterText('Street address', street);
  await pressButton('Look up');
  return app;
}

describe('Look up', () => {
  it('does not load the index when the editor opens', async () => {
    const loadAddressIndex = jest.fn();

    await openFilledEditor(createTestApp({loadAddressIndex}));

    expect(loadAddressIndex).not.toHaveBeenCalled();
  });

  it('fills the city, postcode and coordinates from a single match', async () => {
    await lookUpStreet('100 north sample road');

    expect(getLookupValues()).toEqual([
      'Berkeley',
      '94704',
      '37.87100',
      '-122.27000',
    ]);
  });

  it('keeps a complete street as typed', async () => {
    await lookUpStreet('100 North Sample Road');

    expect(getFieldValue('Street address')).toBe('100 North Sample Road');
  });

  it('completes a street that lacks its directional and suffix', async () => {
    await lookUpStreet('100 Sample');

    expect(getFieldValue('Street address')).toBe('100 N Sample Rd');
  });

  it('fills nothing while several addresses match', async () => {
    await lookUpStreet('100 Main St');

    expect(getLookupValues()).toEqual(['', '', '', '']);
  });

  it('fills the fields from the chosen match', async () => {
    await lookUpStreet('100 Main St');

    await pressButton('100 Main St, Albany 94706');

    expect(getLookupValues()).toEqual([
      'Albany',
      '94706',
      '37.88900',
      '-122.27000',
    ]);
  });

  it('removes the matches when the street changes', async () => {
    await lookUpStreet('100 Main St');

    await enterText('Street address', '200 Main St');

    expect(screen.queryByText(/addresses match/)).toBeNull();
  });

  it('asks for the pin when nothing matches', async () => {
    await lookUpStreet('9 Nowhere Ln');

    expect(screen.getByText(/Place the pin yourself/)).toBeOnTheScreen();
  });

  it('asks for the pin when the index cannot be loaded', async () => {
    await lookUpStreet('100 Main St', () =>
      Promise.reject(new Error('Unreadable index')),
    );

    expect(screen.getByText(/Place the pin yourself/)).toBeOnTheScreen();
  });

  it('asks for a street when it is blank', async () => {
    await lookUpStreet(' ');

    expect(screen.getByText('Enter the street address')).toBeOnTheScreen();
  });

  it('removes that error once a street is typed', async () => {
    await lookUpStreet(' ');

    await enterText('Street address', '1');

    expect(screen.queryByText('Enter the street address')).toBeNull();
  });

  it('ignores a result that arrives after the street changed', async () => {
    let resolveIndex;
    await lookUpStreet(
      '100 N Sample Rd',
      () => new Promise(resolve => (resolveIndex = resolve)),
    );
    await enterText('Street address', '9 Nowhere Ln');

    await runEvent(() => resolveIndex(ADDRESS_INDEX));

    expect(getLookupValues()).toEqual(['', '', '', '']);
  });
});

describe('duplicate address', () => {
  const WARNING = 'Sample Court already has this address.';

  async function enterExistingAddress() {
    const app = createTestApp();
    app.store.addProperty({city: 'Berkeley'});
    await openFilledEditor(app);
    await enterText('Street address', '1250 n sample rd');
    return app;
  }

  it('warns for another spelling of an existing address', async () => {
    await enterExistingAddress();

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  it('still saves', async () => {
    const app = await enterExistingAddress();

    await pressButton('Save');

    expect(getServerProperties(app)).toHaveLength(2);
  });

  it('does not warn for the same street in another city', async () => {
    await enterExistingAddress();

    await enterText('City', 'Albany');

    expect(screen.queryByText(WARNING)).toBeNull();
  });

  it('does not warn about the edited property itself', async () => {
    await openSavedProperty();

    expect(screen.queryByText(WARNING)).toBeNull();
  });
});
