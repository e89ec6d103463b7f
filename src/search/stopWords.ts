import {parseWordSet} from './vocabulary';

export const HESITATIONS = parseWordSet('ah eh er erm hm hmm mm uh uhh um umm');

/** Words that join the parts of a name, as in "The Inn at the Market". */
export const CONNECTORS = parseWordSet('an and at by in of on the');

const FUNCTION_WORDS = parseWordSet(`
  a about actually again all also am any are around as be been but can could
  did do does down for from had has have here how hows i id if ill im into is
  it its ive just let lets like may maybe me might my near next no not now off
  oh or our out over right should so some that thats then there theres these
  they think this those to too toward towards up us was we well were what whats
  when where wheres which who why will with would you your`);

const REQUEST_WORDS = parseWordSet(`
  access address alright bring called cancel check code codes customer
  customers deliver deliveries delivering delivery details directions display
  driving drop dropping entry fetch find gate get gimme give go going gonna got
  gotta guide head headed heading hello help hey hi info information know
  kindly load locate located location look looking lookup map maps named
  navigate navigation need ok okay open order please property pull quick
  quickly real search see select send show sorry start stop take tell thank
  thanks try trying wait wanna want yeah yep yes yo`);

/** True for a word that surrounds a request and does not name a property. */
export function isStopWord(word: string): boolean {
  return (
    FUNCTION_WORDS.has(word) ||
    REQUEST_WORDS.has(word) ||
    CONNECTORS.has(word) ||
    HESITATIONS.has(word)
  );
}
