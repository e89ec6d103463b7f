import {formatOrdinal, readDigits, replaceNumberWords} from './numbers';

test.each([
  ['twelve fifty', '1250'],
  ['one two five zero', '1250'],
  ['twenty nine oh one', '2901'],
  ['twelve hundred', '1200'],
  ['forty seven hundred and seven', '4707'],
  ['two thousand and forty', '2040'],
  ['twelve thousand three hundred five', '12305'],
  ['one thirty four twenty six', '13426'],
  ['ten five hundred', '10500'],
  ['one double five', '155'],
  ['twenty for fifty', '2450'],
  ['won ate to', '182'],
  ['3 00', '300'],
])('readDigits reads %j as %s', (text, expected) => {
  expect(readDigits(text.split(' '))).toBe(expected);
});

test.each(['1st', '2nd', '3rd', '4th', '11th', '12th', '21st', '113th'])(
  'formatOrdinal writes %s',
  expected => {
    expect(formatOrdinal(expected.slice(0, -2))).toBe(expected);
  },
);

test.each([
  ['sixty fifth street', '65th street'],
  ['highway one oh one', 'highway 101'],
  ['homes for two', 'homes for 2'],
])('replaceNumberWords rewrites %j', (text, expected) => {
  expect(replaceNumberWords(text.split(' ')).join(' ')).toBe(expected);
});
