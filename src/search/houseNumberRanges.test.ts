import {expandHouseNumber} from './houseNumberRanges';

test.each([
  ['100-104', ['100', '104', '102']],
  ['1400-04', ['1400', '1404', '1402']],
  ['1400-1451', ['1400', '1451']],
  ['100-300', ['100', '300']],
  ['100/104', ['100', '104']],
  ['100-104', ['100104']],
  ['37-10', ['3710']],
  ['37-45', ['3745']],
])('%j includes %j', (houseNumber, expected) => {
  expect(expandHouseNumber(houseNumber)).toEqual(
    expect.arrayContaining(expected),
  );
});

test.each([
  ['100-104', '101'],
  ['100-104', '106'],
  ['100-300', '200'],
  ['100/104', '102'],
  ['1-4', '14'],
  ['37-10', '37'],
  ['37-45', '41'],
])('%j excludes %j', (houseNumber, digits) => {
  expect(expandHouseNumber(houseNumber)).not.toContain(digits);
});
