import {alignName} from './alignName';
import {parseName} from './parseName';

function alignWords(name, text) {
  const matches = text
    .split(' ')
    .map((term, start) => ({term, start, end: start + 1, isExact: true}));
  return alignName(parseName(name, ['springfield']), matches);
}

test.each([
  ['The Maxwell Hotel', 'maxwell', {isComplete: true}],
  ['The Maxwell Hotel', 'hotel maxwell', {isInOrder: true}],
  ['Park Meridian', 'meridian park', {isInOrder: false}],
  ['Cedar Grove', 'cedar', {isComplete: false, hasDistinctiveWord: true}],
  ['Cedar House', 'house', {hasDistinctiveWord: false}],
  ['Springfield Hilton', 'springfield', {hasDistinctiveWord: false}],
  ['Allegro 2', 'allegro', {omitsLabel: true}],
  ['Motel 6', '6', {isComplete: false}],
])('aligns %j with %j', (name, text, expected) => {
  expect(alignWords(name, text)).toMatchObject(expected);
});
