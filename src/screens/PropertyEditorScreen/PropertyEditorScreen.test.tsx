import {fireEvent, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';

import {
  getFieldValue,
  getServerProperties,
  isEditorOpen,
  movePin,
  openBlankEditor,
  openFilledEditor,
  openSavedProperty,
} from '../../../dev/testing/propertyEditorSteps';
import {
  createTestApp,
  enterText,
  pressButton,
  runEvent,
} from '../../../dev/testing/renderApp';

const pressReturnKey = label =>
  runEvent(() => fireEvent(screen.getByLabelText(label), 'submitEditing'));

/** React Native's Jest mock shares one focus function among all components. */
const getFocusedLabel = () =>
  TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];

describe('entry points', () => {
  it('offers a manager Add property in the header and in the empty list', async () => {
    await createTestApp().launchAs('manager');

    expect(screen.getAllByRole('button', {name: 'Add property'})).toHaveLength(
      2,
    );
  });

  it('keeps Add property once the store has properties', async () => {
    const app = createTestApp();
    app.store.addProperty();
    await app.launchAs('manager');

    expect(
      screen.getByRole('button', {name: 'Add property'}),
    ).toBeOnTheScreen();
  });

  it('offers a driver no Add property', async () => {
    await createTestApp().launchAs('driver');

    expect(screen.queryByRole('button', {name: 'Add property'})).toBeNull();
  });

  it('offers a driver no Edit property', async () => {
    const app = createTestApp();
    app.store.addProperty();
    await app.launchAs('driver');

    await pressButton(/^Sample Court/);

    expect(screen.queryByRole('button', {name: 'Edit property'})).toBeNull();
  });
});

describe('adding', () => {
  it('saves every field, trimmed', async () => {
    const app = await openBlankEditor();
    await enterText('Name', ' Arbor Inn ');
    await runEvent(() =>
      fireEvent.press(screen.getByRole('radio', {name: 'Hotel'})),
    );
    await enterText('Street address', '88 W Commerce St ');
    await enterText('City', 'Berkeley ');
    await enterText('Postcode', ' 94704');
    await enterText('Latitude', '37.871');
    await enterText('Longitude', '-122.272');
    await enterText('Notes', 'Front desk\nSide door\n');

    await pressButton('Save');

    expect(getServerProperties(app)).toMatchObject([
      {
        name: 'Arbor Inn',
        type: 'hotel',
        street: '88 W Commerce St',
        city: 'Berkeley',
        postcode: '94704',
        lat: 37.871,
        lng: -122.272,
        notes: 'Front desk\nSide door',
      },
    ]);
  });

  it('saves the gate code as text', async () => {
    const app = await openFilledEditor();
    await enterText('Gate code', '009#');

    await pressButton('Save');

    const [{id}] = getServerProperties(app);
    expect(app.store.getGateCode(id).code).toBe('009#');
  });

  it('returns to a list that shows the property', async () => {
    await openFilledEditor();

    await pressButton('Save');

    expect(
      screen.getByRole('button', {name: /^Elm Terrace/}),
    ).toBeOnTheScreen();
  });

  it('uploads the map once on a double tap', async () => {
    const app = await openFilledEditor();
    await pressButton('Gallery');
    const saveButton = screen.getByRole('button', {name: 'Save'});

    await runEvent(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(app.store.images.size).toBe(1);
  });

  it('moves to the next field on the return key', async () => {
    await openBlankEditor();

    await pressReturnKey('Street address');

    expect(getFocusedLabel()).toBe('City');
  });

  it('counts the characters of the notes', async () => {
    await openBlankEditor();

    await enterText('Notes', 'By the pool');

    expect(screen.getByText('11 / 500')).toBeOnTheScreen();
  });
});

describe('field errors', () => {
  it('shows each error in place', async () => {
    await openBlankEditor();

    await pressButton('Save');

    expect(
      screen.getByText('Enter a name of 2 to 80 characters'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Enter the street address')).toBeOnTheScreen();
  });

  it('focuses the first invalid field', async () => {
    await openFilledEditor();
    await enterText('Notes', 'n'.repeat(501));
    await enterText('Postcode', '9'.repeat(21));

    await pressButton('Save');

    expect(getFocusedLabel()).toBe('Postcode');
  });

  it('removes an error as the field is corrected', async () => {
    await openBlankEditor();
    await pressButton('Save');

    await enterText('Name', 'Elm Terrace');

    expect(screen.queryByText(/Enter a name/)).toBeNull();
  });
});

describe('Save and add another', () => {
  it('creates a separate property each time', async () => {
    const app = await openFilledEditor();
    await pressButton('Save and add another');
    await enterText('Name', 'Oak Flats');
    await enterText('Street address', '7 Oak St');

    await pressButton('Save');

    expect(getServerProperties(app).map(({name}) => name)).toEqual([
      'Elm Terrace',
      'Oak Flats',
    ]);
  });

  it('keeps only the city', async () => {
    await openFilledEditor();
    await enterText('Gate code', '#4321');
    await enterText('City', 'Berkeley');
    await enterText('Postcode', '94704');
    await movePin(37.871, -122.272);

    await pressButton('Save and add another');

    expect(
      [
        'Name',
        'Gate code',
        'Street address',
        'City',
        'Postcode',
        'Latitude',
      ].map(getFieldValue),
    ).toEqual(['', '', '', 'Berkeley', '', '']);
  });

  it('does not carry the map over', async () => {
    await openFilledEditor();
    await pressButton('Gallery');

    await pressButton('Save and add another');

    expect(screen.getByText('Add a photo of the site plan')).toBeOnTheScreen();
  });

  it('starts the next form at its first field', async () => {
    await openFilledEditor();

    await pressButton('Save and add another');

    expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
  });

  it('closes the untouched next form without a question', async () => {
    await openFilledEditor();
    await enterText('City', 'Berkeley');
    await pressButton('Save and add another');

    await pressButton('Close');

    expect(
      screen.getByRole('button', {name: /^Elm Terrace/}),
    ).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('returns to a detail screen that shows the change', async () => {
    await openSavedProperty();
    await enterText('Name', 'Sample Gardens');

    await pressButton('Save');

    expect(
      screen.getByRole('heading', {name: 'Sample Gardens'}),
    ).toBeOnTheScreen();
  });

  it('has no gate code field', async () => {
    await openSavedProperty();

    expect(screen.queryByLabelText('Gate code')).toBeNull();
  });
});

describe('closing', () => {
  it('closes an unchanged form at once', async () => {
    await openSavedProperty({lat: 37.871, lng: -122.272});

    await pressButton('Close');

    expect(
      screen.getByRole('button', {name: 'Edit property'}),
    ).toBeOnTheScreen();
  });

  it('keeps the input on Keep editing', async () => {
    await openFilledEditor();
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(getFieldValue('Name')).toBe('Elm Terrace');
  });

  it('closes on Discard', async () => {
    await openFilledEditor();
    await pressButton('Close');

    await pressButton('Discard');

    expect(screen.getByText('No properties yet')).toBeOnTheScreen();
  });

  it.each([
    ['a picked map', () => pressButton('Gallery')],
    ['a moved pin', () => movePin(37.871, -122.272)],
  ])('asks before discarding %s', async (_change, makeChange) => {
    await openBlankEditor();
    await makeChange();

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('stays open during a save', async () => {
    const app = await openFilledEditor();
    app.services.transport.setFault('timeout', {route: 'POST /properties'});
    await pressButton('Save');

    await pressButton('Close');

    expect(isEditorOpen()).toBe(true);
  });
});

describe('deleting', () => {
  it('deletes nothing on Cancel', async () => {
    const {store, property} = await openSavedProperty();
    await pressButton('Delete property');

    await pressButton('Cancel');

    expect(store.getProperty(property.id).deleted).toBe(false);
  });

  it('returns to the list without the property, despite unsaved changes', async () => {
    await openSavedProperty();
    await enterText('Name', 'Sample Gardens');
    await pressButton('Delete property');

    await pressButton('Delete');

    expect(screen.getByText('No properties yet')).toBeOnTheScreen();
  });

  it('is refused offline', async () => {
    const {services} = await openSavedProperty();
    services.transport.setFault('offline');
    await pressButton('Delete property');

    await pressButton('Delete');

    expect(
      screen.getByText('Manager changes need a connection'),
    ).toBeOnTheScreen();
  });

  it('succeeds when repeated after a lost response', async () => {
    const {services} = await openSavedProperty();
    services.transport.setFault('lostResponse', {route: 'DELETE', count: 1});
    await pressButton('Delete property');
    await pressButton('Delete');

    await pressButton('Delete property');
    await pressButton('Delete');

    expect(screen.getByText('Sample Court deleted')).toBeOnTheScreen();
  });
});
