import {readHouseNumbers} from './houseNumbers';

test.each([
  ['twelve fifty', ['1250']],
  ['go to two oh one', ['201']],
  ['for two oh one', ['4201', '201']],
  ['for 201', ['201']],
  ['one two for nine', ['1249']],
  ['unit 4 1250', ['1250']],
  ['take me to fifty', ['50']],
  ['room 12', []],
  ['hello', []],
])('reads the house numbers that end %j', (text, expected) => {
  const words = text.split(' ');
  expect(
    readHouseNumbers(words, words.length).map(({digits}) => digits),
  ).toEqual(expected);
});
