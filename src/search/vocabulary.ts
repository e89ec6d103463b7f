/** Parses comma-separated entries: a canonical word, then its other spellings. */
function parseSpellings(table: string): Map<string, string> {
  const canonicalWords = new Map<string, string>();
  for (const entry of table.split(',')) {
    const [canonicalWord = '', ...spellings] = entry.trim().split(/\s+/);
    for (const spelling of [canonicalWord, ...spellings]) {
      canonicalWords.set(spelling, canonicalWord);
    }
  }
  return canonicalWords;
}

export function parseWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}

const DIRECTIONAL_SPELLINGS = parseSpellings(`
  north n, south s, east e, west w,
  northeast ne, northwest nw, southeast se, southwest sw`);

/**
 * The common suffixes of USPS Publication 28. "St" and "Dr" also abbreviate
 * "Saint" and "Doctor", so each pair shares a canonical word.
 */
const SUFFIX_SPELLINGS = parseSpellings(`
  alley aly, avenue ave av, bend bnd, boulevard blvd bl boul, bypass byp,
  causeway cswy, center ctr centre, circle cir, commons common cmn cmns,
  court ct crt, cove cv, creek crk, crescent cres, crossing xing,
  drive dr doctor, expressway expy, extension ext, freeway fwy,
  gardens gdns, glen gln, grove grv, heights hts, highway hwy, hollow holw,
  landing lndg, lane ln, loop, manor mnr, parkway pkwy pky pkway, pass, path, pike,
  place pl, plaza plz, point pt pointe, ridge rdg, road rd rode, route rte, row,
  run, square sq, street st str saint, terrace ter terr, trace trce,
  trail trl, turnpike tpke, walk, way wy weigh`);

const UNIT_SPELLINGS = parseSpellings(`
  apartment apartments apt apts, building bldg, floor, lot, number, room rm,
  suite suites ste, unit`);

const OTHER_SPELLINGS = parseSpellings(`
  association assn assoc, condominium condominiums condo condos, cooperative coop, fort ft,
  fourth forth, junior jr, mount mt, mountain mtn, senior sr,
  two ii, three iii, four iv`);

const CANONICAL_WORDS: ReadonlyMap<string, string> = new Map([
  ...DIRECTIONAL_SPELLINGS,
  ...SUFFIX_SPELLINGS,
  ...UNIT_SPELLINGS,
  ...OTHER_SPELLINGS,
]);

/** Each spelling that is shorter than its canonical word, such as "blvd", with that word. */
export const ABBREVIATIONS: readonly [string, string][] = [
  ...CANONICAL_WORDS,
].filter(
  ([spelling, word]) => spelling.length < word.length && spelling !== 'saint',
);

const LETTERS = parseWordSet(
  'a b c d east f g h i j k l m north o p q r south t u v west x y z',
);

const LETTERS_BY_HOMOPHONE = parseSpellings(`
  b be bee, c sea see, d dee, g gee, i eye, j jay, k kay, l el elle, m em,
  o oh, p pea, q cue queue, r are, t tea tee, u you, v vee, y why`);

export function getCanonicalWord(word: string): string {
  return CANONICAL_WORDS.get(word) ?? word;
}

export function isDirectional(word = ''): boolean {
  return DIRECTIONAL_SPELLINGS.has(word);
}

export function isSuffix(word = ''): boolean {
  return SUFFIX_SPELLINGS.has(word);
}

export function isUnitDesignator(word = ''): boolean {
  return UNIT_SPELLINGS.has(word);
}

/** Accepts "north", "south", "east" and "west", the canonical words of N, S, E and W. */
export function isLetter(word = ''): boolean {
  return LETTERS.has(word);
}

/** Returns the letter that `word` sounds like: "kay" gives "k". */
export function findHomophoneLetter(word = ''): string | undefined {
  return word.length > 1 ? LETTERS_BY_HOMOPHONE.get(word) : undefined;
}
