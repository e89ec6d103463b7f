import {parseAddress} from './parseAddress';

test.each([
  [
    '1250 N Sample Rd',
    {
      houseNumber: '1250',
      preDirectional: 'north',
      nameWords: ['sample'],
      suffix: 'road',
    },
  ],
  ['9 Elm Ave. S.W.', {suffix: 'avenue', postDirectional: 'southwest'}],
  ['9 North St', {preDirectional: '', nameWords: ['north']}],
  ['9 Court St', {nameWords: ['court'], suffix: 'street'}],
  ['9 Avenue N', {nameWords: ['avenue', 'north'], postDirectional: ''}],
  ['9 Broadway', {nameWords: ['broadway'], suffix: ''}],
  ['12A Elm St', {houseNumber: '12', houseLetter: 'a'}],
  ['12 A St', {houseLetter: '', nameWords: ['a']}],
  ['100 - 110 Elm St', {houseNumber: '100-110'}],
  ['100 & 110 Elm St', {houseNumber: '100&110', nameWords: ['elm']}],
  ['0040 03RD ST', {houseNumber: '40', nameWords: ['3rd']}],
  ['9 Elm St, NW', {postDirectional: 'northwest'}],
  ['9 Elm St, West Plano', {postDirectional: ''}],
  ['9 Elm St (rear)', {nameWords: ['elm'], suffix: 'street'}],
  ['9 Valley Floor Dr', {nameWords: ['valley', 'floor']}],
  ['5th Ave', {houseNumber: '', nameWords: ['5th']}],
  ['One Market Plaza', {houseNumber: '1', nameWords: ['market']}],
])('parses %j', (text, expected) => {
  expect(parseAddress(text)).toMatchObject(expected);
});
