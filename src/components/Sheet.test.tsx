import {screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {
  createTestApp,
  pressButton,
  pressTab,
  runEvent,
} from '../../dev/testing/renderApp';

async function dragSheet(translationY) {
  await createTestApp().launchAs('driver');
  await pressTab('Settings');
  await pressButton('Sign out');
  await runEvent(() =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      {translationY: 0},
      {translationY},
    ]),
  );
}

it('closes after a long drag', async () => {
  await dragSheet(200);

  expect(screen.queryByText('Sign out?')).not.toBeOnTheScreen();
});

it('stays open after a short drag', async () => {
  await dragSheet(20);

  expect(screen.getByText('Sign out?')).toBeOnTheScreen();
});
