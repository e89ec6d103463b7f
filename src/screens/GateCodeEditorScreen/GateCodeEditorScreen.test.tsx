import {fireEvent, screen} from '@testing-library/react-native';

import {
  openSampleCourt,
  saveGateCode,
} from '../../../dev/testing/gateCodeSteps';
import {enterText, pressButton, runEvent} from '../../../dev/testing/renderApp';

async function openEditor(codes?) {
  const app = await openSampleCourt(codes);
  await pressButton('Edit gate code');
  return app;
}

const getInput = () => screen.getByLabelText('Gate code');
const getSaveButton = () => screen.getByRole('button', {name: 'Save'});

it.each([
  ['009', '009'],
  ['*15150', '*15150'],
  ['  KEY 1937 ', 'KEY 1937'],
])('saves %p as %p', async (typedCode, savedCode) => {
  const app = await openSampleCourt();

  await saveGateCode(typedCode);

  expect(app.store.getGateCode(app.propertyId).code).toBe(savedCode);
});

it('saves once for a double tap on Save', async () => {
  const app = await openEditor(['#4321']);
  await enterText('Gate code', '#9999');
  const saveButton = getSaveButton();

  await runEvent(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(app.store.getGateCode(app.propertyId).version).toBe(2);
});

it('confirms a save', async () => {
  await openSampleCourt();

  await saveGateCode('#9999');

  expect(screen.getByText('Gate code saved')).toBeOnTheScreen();
});

it('keeps the typed code when the phone cannot store the edit', async () => {
  const app = await openSampleCourt();
  jest.spyOn(app.services.dataStorage, 'setItem').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  await saveGateCode('#9999');

  expect(screen.getByText(/Couldn't save on this phone/)).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('#9999');
});

it('disables Save while the code equals the prefilled one', async () => {
  await openEditor();

  await enterText('Gate code', ' #4321 ');

  expect(getSaveButton()).toBeDisabled();
});

it('prefills the pending code', async () => {
  const app = await openSampleCourt();
  await runEvent(() => app.services.connectivity.setConnected(false));
  await saveGateCode('#9999');

  await pressButton('Edit gate code');

  expect(getInput()).toHaveDisplayValue('#9999');
});

it.each([
  ['1'.repeat(21), 'Use at most 20 characters'],
  ['12\t34', /hidden character/],
  ['12\ud83d', /hidden character/],
])('refuses %p', async (code, message) => {
  await openEditor();

  await enterText('Gate code', code);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

it('saves a blank for a property with no code, without a confirmation', async () => {
  const app = await openEditor([]);

  await pressButton('Save');

  expect(app.store.getGateCode(app.propertyId).code).toBe('');
});

it('keeps an existing code until clearing it is confirmed', async () => {
  const app = await openSampleCourt();

  await saveGateCode('');

  expect(screen.getByText('Remove the gate code?')).toBeOnTheScreen();
  expect(app.store.getGateCode(app.propertyId).code).toBe('#4321');
});

it('clears an existing code once confirmed', async () => {
  const app = await openSampleCourt();
  await saveGateCode('');

  await pressButton('Remove code');

  expect(app.store.getGateCode(app.propertyId).code).toBe('');
});

it('restores the previous code with one tap', async () => {
  await openEditor();

  await pressButton('Use this');

  expect(getInput()).toHaveDisplayValue('#1107');
});

it('inserts an extra key at the cursor', async () => {
  await openEditor(['1234']);
  fireEvent(getInput(), 'selectionChange', {
    nativeEvent: {selection: {start: 0, end: 0}},
  });

  await pressButton('star');

  expect(getInput()).toHaveDisplayValue('*1234');
});

it.each([
  ['#4321', 'phone-pad'],
  ['KEY 1937', 'default'],
])('opens %p on the %s keyboard', async (code, keyboardType) => {
  await openEditor([code]);

  expect(getInput()).toHaveProp('keyboardType', keyboardType);
});

it('keeps the typed text during a live update', async () => {
  const app = await openEditor();
  await enterText('Gate code', '#99');

  await runEvent(() => app.store.setGateCode(app.propertyId, '#5555'));

  expect(getInput()).toHaveDisplayValue('#99');
});

it('does not overwrite a live update that arrived while open', async () => {
  const app = await openEditor();
  await runEvent(() => app.store.setGateCode(app.propertyId, '#5555'));

  await enterText('Gate code', '#9999');
  await pressButton('Save');

  expect(app.store.getGateCode(app.propertyId).code).toBe('#5555');
});

it('asks before a backdrop tap discards typed text', async () => {
  await openEditor();
  await enterText('Gate code', '#99');

  await pressButton('Dismiss');
  await pressButton('Keep editing');

  expect(getInput()).toHaveDisplayValue('#99');
});

it('closes on Cancel without a question', async () => {
  await openEditor();
  await enterText('Gate code', '#99');

  await pressButton('Cancel');

  expect(
    screen.getByRole('button', {name: 'Edit gate code'}),
  ).toBeOnTheScreen();
});

it("offers the server's code as the previous code of a pending edit", async () => {
  const app = await openSampleCourt(['#1107', '#4321']);
  await runEvent(() => app.services.connectivity.setConnected(false));
  await saveGateCode('#9999');
  await pressButton('Edit gate code');

  await pressButton('Use this');

  expect(screen.getByLabelText('Gate code')).toHaveDisplayValue('#4321');
});
