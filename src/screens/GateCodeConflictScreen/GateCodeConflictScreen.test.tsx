import {screen} from '@testing-library/react-native';

import {openConflictPrompt} from '../../../dev/testing/gateCodeSteps';
import {pressButton, runEvent} from '../../../dev/testing/renderApp';

it('opens by itself with both codes', async () => {
  await openConflictPrompt();

  expect(screen.getByText('Keep #5555')).toBeOnTheScreen();
  expect(screen.getByText('Keep #9999')).toBeOnTheScreen();
});

it('writes nothing when the saved code is kept', async () => {
  const app = await openConflictPrompt();

  await pressButton(/Keep saved code/);

  expect(app.store.getGateCode(app.propertyId).version).toBe(2);
  expect(screen.getByText('#5555')).toBeOnTheScreen();
});

it("saves the driver's code when it is kept", async () => {
  const app = await openConflictPrompt();

  await pressButton(/Keep your code/);

  expect(app.store.getGateCode(app.propertyId)).toMatchObject({
    code: '#9999',
    version: 3,
  });
});

it('conflicts again with a change made while the prompt was open', async () => {
  const app = await openConflictPrompt();
  await runEvent(() => app.store.setGateCode(app.propertyId, '#7777'));

  await pressButton(/Keep your code/);

  expect(screen.getByText('Keep #7777')).toBeOnTheScreen();
});

it('stays closed after Decide later', async () => {
  await openConflictPrompt();

  await pressButton('Decide later');

  expect(screen.queryByText('Which code is right?')).not.toBeOnTheScreen();
});

it('reopens from the mark on Property Detail', async () => {
  await openConflictPrompt();
  await pressButton('Decide later');

  await pressButton('Review');

  expect(screen.getByText('Which code is right?')).toBeOnTheScreen();
});

it('closes when the property is deleted', async () => {
  const app = await openConflictPrompt();

  await runEvent(() => app.store.deleteProperty(app.propertyId));

  expect(screen.getByText('This property was removed')).toBeOnTheScreen();
});
