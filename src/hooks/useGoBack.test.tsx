import {fireEvent, screen} from '@testing-library/react-native';

import {openSampleCourt} from '../../dev/testing/gateCodeSteps';
import {pressButton, runEvent} from '../../dev/testing/renderApp';

it('closes only the sheet for a double tap on its backdrop', async () => {
  await openSampleCourt();
  await pressButton('Edit gate code');
  const backdrop = screen.getByRole('button', {name: 'Dismiss'});

  await runEvent(() => {
    fireEvent.press(backdrop);
    fireEvent.press(backdrop);
  });

  expect(screen.getByRole('button', {name: 'Navigate'})).toBeOnTheScreen();
});
