import {splitWords, tokenize} from './tokenize';

test.each([
  ["Peña O'Connor", ['pena', 'oconnor']],
  ['1,250 Elm', ['1250', 'elm']],
  ['$12.50', ['12', '50']],
  ['12A 5th', ['12', 'a', '5th']],
  ['🍕 ?!', []],
])('splitWords splits %j', (text, expected) => {
  expect(splitWords(text)).toEqual(expected);
});

test.each([
  ['N.E. Elm St.', 'northeast elm street'],
  ['south west Elm Blvd', 'southwest elm boulevard'],
  ['Inn & Suites #4', 'inn and suite unit 4'],
  ['M L King Jr Way', 'martin luther king junior way'],
  ['12 1/2 Elm', '12 half elm'],
  ['constructor', 'constructor'],
])('tokenize normalizes %j', (text, expected) => {
  expect(tokenize(text).join(' ')).toBe(expected);
});
