import {screen} from '@testing-library/react-native';

import {createTestApp, pressTab} from '../../../../dev/testing/renderApp';

it.each([
  [0, 0, 'No maps yet'],
  [1, 0, '1 map on this phone'],
  [2, 0, '2 maps on this phone'],
  [2, 1, '2 of 3 maps on this phone'],
])(
  'summarizes %p stored and %p missing maps as %p',
  async (storedCount, missingCount, expected) => {
    const {store, launchAs} = createTestApp();
    const paths = [
      null,
      ...Array.from({length: storedCount}, () => store.addImage()),
      ...Array.from(
        {length: missingCount},
        (_, index) => `missing${index}.png`,
      ),
    ];
    paths.forEach(mapImagePath => store.addProperty({mapImagePath}));
    await launchAs('driver');

    await pressTab('Settings');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);
