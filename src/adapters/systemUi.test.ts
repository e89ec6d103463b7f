import {Appearance} from 'react-native';
import BootSplash from 'react-native-bootsplash';

import {createSystemUi} from './systemUi';

jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the %s theme as the color scheme %s', (preference, colorScheme) => {
  jest.spyOn(Appearance, 'setColorScheme');

  createSystemUi().applyTheme(preference);

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(colorScheme);
});

it('fades the launch screen out', () => {
  createSystemUi().hideLaunchScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
});
