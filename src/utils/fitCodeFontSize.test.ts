import {fitCodeFontSize} from './fitCodeFontSize';

const BOUNDS = {availableWidth: 300, minFontSize: 32, maxFontSize: 60};

it.each([
  [5, 60],
  [10, 50],
  [20, 32],
])('sets a code of %i characters at size %i', (length, expected) => {
  expect(fitCodeFontSize('1'.repeat(length), BOUNDS)).toBe(expected);
});
