import bundledIndex from '@/assets/addressIndex.json';

import {lookUpAddress} from './lookUpAddress';

function createStreet(nameKey, street, houseNumbers) {
  return {
    nameKey,
    street,
    city: 'Springfield',
    postcode: '12345',
    houseNumbers,
    latitudes: houseNumbers.map((_, index) => 40 + index),
    longitudes: houseNumbers.map((_, index) => -80 - index),
  };
}

const index = {
  formatVersion: 1,
  streets: [
    createStreet('sample', 'N Sample Rd', ['12', '12A', '1250']),
    createStreet('elm', 'Elm St', ['5']),
    createStreet('elm', 'Elm St N', ['5', '7']),
    createStreet('elm', 'Elm Ct', ['5']),
  ],
};

test('returns the position, city and postcode of another spelling', () => {
  expect(lookUpAddress(index, '1250 north sample road, apt 4')).toEqual([
    {
      street: '1250 N Sample Rd',
      city: 'Springfield',
      postcode: '12345',
      lat: 42,
      lng: -82,
    },
  ]);
});

test.each([
  ['5 Elm', ['5 Elm St', '5 Elm St N', '5 Elm Ct']],
  ['5 Elm Street', ['5 Elm St']],
  ['5 Elm Ct Springfield IL 12345', ['5 Elm Ct']],
  ['5 Elm Ct 12345', ['5 Elm Ct']],
  ['5 Elm Ct, Apt 4, Springfield CT', ['5 Elm Ct']],
  ['5 Elm St, N', ['5 Elm St N']],
  ['12a Sample', ['12A N Sample Rd']],
  ['12 Sample', ['12 N Sample Rd']],
])('%j finds %j', (query, expected) => {
  expect(lookUpAddress(index, query).map(({street}) => street)).toEqual(
    expected,
  );
});

test.each([
  '1251 N Sample Rd',
  '1250 S Sample Rd',
  '1250 N Sample Ave',
  '1250 N Simple Rd',
  '7 Elm St',
  '5 Elm St, S',
  '5 Elm Ct, Shelbyville',
  '5 Elm Ct, Springfield Heights',
  '5 Elm Ct, Springfield, IL 54321',
  '5 Elm Springfield Rd',
  '5 Elm Floor Dr',
  'Elm St',
  '',
])('%j does not resolve to a different address', query => {
  expect(lookUpAddress(index, query)).toEqual([]);
});

test('reads the format of the bundled index', () => {
  expect(lookUpAddress(bundledIndex, '1 Nonexistent St')).toEqual([]);
});

test('refuses an index of another format', () => {
  expect(() => lookUpAddress({...index, formatVersion: 2}, '5 Elm')).toThrow(
    'formatVersion must be 1, got 2',
  );
});
