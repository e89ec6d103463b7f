import {normalizeAddress} from './normalizeAddress';

test.each([
  ['1250 N. Sample Rd.', ' 1250  north sample ROAD '],
  ['9 Fifth Ave', '9 5th Avenue'],
  ['9 Sixty-Fifth St', '9 65 Street'],
  ['9 St James Ct', '9 Saint James Court'],
  ['9 Bay View Pl', '9 Bayview Place'],
  ['9 MLK Way', '9 Dr. Martin Luther King Jr. Way'],
  ['9 Elm St Apt 4', '9 Elm St, Springfield'],
])('treats %j and %j as one address', (first, second) => {
  expect(normalizeAddress(first)).toBe(normalizeAddress(second));
});

test.each([
  ['9 Elm St', '9 Elm Ct'],
  ['9 N Elm St', '9 S Elm St'],
  ['9A Elm St', '9B Elm St'],
  ['91 1st St', '9 11th St'],
])('separates %j from %j', (first, second) => {
  expect(normalizeAddress(first)).not.toBe(normalizeAddress(second));
});
