import {parseWordSet} from './vocabulary';

const HESITATIONS = parseWordSet('ah eh er erm hm hmm mm uh uhh um umm');

/** Words that join the parts of a name, as in "The Inn at the Market". */
export const CONNECTORS = parseWordSet('an and at by in of on the');

export const LOCATIVES = parseWordSet('at by in near off on');

const FUNCTION_WORDS = parseWordSet(`
  a about actually again all also am any are around as be been but can could
  did do does down for from had has have here how hows i id if ill im inside
  into is it its ive just let lets like may maybe me might my near next no not
  now off oh or our out outside over right should so some that thats then
  there theres these they think this those to too toward towards up us was we
  well were what whats when where wheres which who why will with would you
  your`);

const REQUEST_WORDS = parseWordSet(`
  access address alright arrive arrived arriving bring called cancel check
  code codes customer customers deliver deliveries delivering delivery details
  directions display driving drop dropping entrance entry fetch find gate
  gatebook get gimme give go going gonna got gotta guide head headed heading
  hello help hey hi info information know kindly lives load locate located
  location look looking lookup map maps named navigate navigation need ok okay
  open order please property pull pulled quick quickly real says search see
  select send show site sorry start stop take tell thank thanks try trying
  wait wanna want yeah yep yes yo zip`);

/** Words after which "the Maxwell" is the object of a request, unlike "I" in "where do I park". */
const WORDS_BEFORE_OBJECT = parseWordSet(`
  about also at be by for in inside into is it its me near of oh on outside so
  to toward towards up us well whats wheres with`);

const DETERMINERS = parseWordSet(
  'another got have last next other that the this which',
);

/** Words that select one of a property's entrances, as in "back gate". */
const ENTRANCE_POSITIONS = parseWordSet('back front main rear side');
const ENTRANCES = parseWordSet('door entrance entry gate');

export const CORRECTION_WORDS = parseWordSet(
  'actually correction mean meant no not sorry wait',
);

function isEntrance(firstWord: string, secondWord: string): boolean {
  return ENTRANCE_POSITIONS.has(firstWord) && ENTRANCES.has(secondWord);
}

/** "Route" is also a street suffix, as in "Route 9". */
function isRouteRequest(word: string, nextWord: string): boolean {
  return word === 'route' && (nextWord === 'me' || nextWord === 'to');
}

/** True for a word that surrounds a request and does not name a property. */
export function isStopWord(word: string): boolean {
  return (
    FUNCTION_WORDS.has(word) || REQUEST_WORDS.has(word) || CONNECTORS.has(word)
  );
}

/**
 * Like `isStopWord`, but "gate" after another word is part of a name, as in
 * "Golden Gate", and "back gate" is not.
 */
export function isStopWordAt(words: readonly string[], index: number): boolean {
  const previousWord = words[index - 1] ?? '';
  const word = words[index] ?? '';
  const nextWord = words[index + 1] ?? '';
  if (word !== 'gate') {
    return (
      isStopWord(word) ||
      isRouteRequest(word, nextWord) ||
      isEntrance(word, nextWord) ||
      isEntrance(previousWord, word)
    );
  }
  return (
    index === 0 ||
    isStopWord(previousWord) ||
    isEntrance(previousWord, word) ||
    nextWord.startsWith('code')
  );
}

/** True for the "one" of "that one" and "the one on Elm", but not of "the one oh four". */
function isPronoun(words: readonly string[], index: number): boolean {
  const nextWord = words[index + 1];
  return (
    words[index] === 'one' &&
    DETERMINERS.has(words[index - 1] ?? '') &&
    (nextWord === undefined || (isStopWord(nextWord) && nextWord !== 'oh'))
  );
}

/** Removes hesitations, which can split a number, and the pronoun "one", which can pass for one. */
export function removeFillers(words: readonly string[]): string[] {
  return words.filter(
    (word, index) => !HESITATIONS.has(word) && !isPronoun(words, index),
  );
}

/** True for a word that asks for something, as "find" and "where" do. */
export function isRequestWord(word: string): boolean {
  return REQUEST_WORDS.has(word) || word === 'where' || word === 'wheres';
}

/** True if a name can follow `word` in a request. */
export function canPrecedeName(word: string): boolean {
  return REQUEST_WORDS.has(word) || WORDS_BEFORE_OBJECT.has(word);
}
