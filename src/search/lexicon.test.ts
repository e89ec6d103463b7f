import {addTerm, createLexicon, findTermMatches} from './lexicon';
import {listPhrases} from './phrases';

function findTerms(term, text) {
  const lexicon = createLexicon();
  addTerm(lexicon, term, true);
  const words = text.split(' ');
  return findTermMatches(lexicon, listPhrases(words))
    .filter(({start, end}) => end - start === words.length)
    .map(match => match.term);
}

test.each([
  ['minor', 'miner'],
  ['wright', 'rite'],
  ['stewart', 'stuart'],
  ['warren', 'warrant'],
  ['roosevelt', 'rose velt'],
  ['greenwood', 'green would'],
  ['maple', 'maples'],
  ['catherine', 'kathryn'],
])('matches %j to %j', (term, text) => {
  expect(findTerms(term, text)).toEqual([term]);
});

test.each([
  ['minor', 'manor'],
  ['hill', 'hall'],
  ['pine', 'pike'],
  ['milton', 'hilton'],
  ['northgate', 'southgate'],
  ['eastlake', 'westlake'],
  ['ellis', 'wells'],
  ['roosevelt', 'roosevelt way'],
])('does not match %j to %j', (term, text) => {
  expect(findTerms(term, text)).toEqual([]);
});
