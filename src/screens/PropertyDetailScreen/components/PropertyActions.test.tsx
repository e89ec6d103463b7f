import {fireEvent, screen} from '@testing-library/react-native';

import {createAppWithMap} from '../../../../dev/testing/mapSteps';
import {pressButton, runEvent} from '../../../../dev/testing/renderApp';

it('navigates offline to a property without a map', async () => {
  const {services, openProperty} = createAppWithMap({mapImagePath: null});
  await openProperty();
  await runEvent(() => services.connectivity.setConnected(false));

  await pressButton('Navigate');

  expect(services.links.openedUrls).toEqual([
    'https://maps.apple.com/?daddr=33.15,-96.62&dirflg=d',
  ]);
});

it('opens one link on a double tap', async () => {
  const {services, openProperty} = createAppWithMap();
  await openProperty();
  const navigateButton = screen.getByRole('button', {name: 'Navigate'});

  await runEvent(() => {
    fireEvent.press(navigateButton);
    fireEvent.press(navigateButton);
  });

  expect(services.links.openedUrls).toHaveLength(1);
});

it('says when no navigation app opens', async () => {
  const {services, openProperty} = createAppWithMap();
  services.links.installedSchemes.clear();
  await openProperty();

  await pressButton('Navigate');

  expect(screen.getByText(/No navigation app opened/)).toBeOnTheScreen();
});
