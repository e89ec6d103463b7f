import {splitMergedOrdinal} from './mergedOrdinals';

function listSplits(text) {
  return splitMergedOrdinal(text.split(' ')).map(words => words.join(' '));
}

test('lists each house number and street', () => {
  expect(listSplits('125th')).toEqual([
    '12 5th',
    '120 5th',
    '1 25th',
    '100 25th',
  ]);
});

test.each([
  '45th street',
  'north 125th street',
  '900 125th street',
  'hilton on 125th',
])('leaves the street of %j whole', text => {
  expect(listSplits(text)).toEqual([]);
});
