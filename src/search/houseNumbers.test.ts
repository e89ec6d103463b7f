import {expandHouseNumber, readHouseNumbers} from './houseNumbers';

test.each([
  ['twelve fifty', ['1250']],
  ['go to two oh one', ['201']],
  ['for two oh one', ['4201', '201']],
  ['for 201', ['201']],
  ['one two for nine', ['1249']],
  ['unit 4 1250', ['41250', '1250']],
  ['hello', []],
])('reads the house numbers that end %j', (text, expected) => {
  const words = text.split(' ');
  expect(
    readHouseNumbers(words, words.length).map(({digits}) => digits),
  ).toEqual(expected);
});

test('a range covers one side of the street', () => {
  const numbers = expandHouseNumber('100-104');
  expect(numbers.filter(number => number.length === 3)).toEqual([
    '100',
    '102',
    '104',
  ]);
});

test('a hyphenated number that is no range is one number', () => {
  expect(expandHouseNumber('37-10')).toEqual(['3710']);
});
