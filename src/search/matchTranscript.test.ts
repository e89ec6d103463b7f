import fc from 'fast-check';

import {
  matchTranscript,
  matchTranscripts,
  selectResult,
} from './matchTranscript';
import {buildVoiceIndex} from './voiceIndex';

function buildIndex(streetsByName) {
  return buildVoiceIndex(
    Object.entries(streetsByName).map(([name, street]) => ({
      id: name,
      name,
      street,
      city: 'West Plano',
      postcode: '75024',
      type: 'hotel',
    })),
  );
}

/** Returns the opened name, or the array of candidate names. */
function summarizeResult(result) {
  if (result.kind === 'direct') {
    return result.property.name;
  }
  return result.kind === 'none' ? [] : result.properties.map(({name}) => name);
}

function matchNames(streetsByName, transcript) {
  return summarizeResult(
    matchTranscript(buildIndex(streetsByName), transcript),
  );
}

const SAMPLE_STORE = {
  'Sample Court': '1250 N Sample Rd',
  'Birch Flats': '1400 N Sample Rd',
  'The Maxwell': '300 Roy St',
};

describe('addresses', () => {
  test.each([
    'twelve fifty north sample road',
    'one two five oh north sample road',
    'one thousand two hundred and fifty north sample road',
    'won to five zero north sample road',
    '12:50 North Sample Road.',
    '12 50 N Sample Rd',
    '12-50 north sample road',
    '1,250 north sample road',
    '$12.50 north sample road',
    '1250 sample',
    '1250 sample road north',
    'twelve uh fifty north sampel road',
    "what's the gate code for 1250 north sample road thanks buddy",
    '1250 north sample road apartment fourteen hundred',
    'unit 4 1250 north sample road',
    '1250 sample road west plano texas 75024',
    '1250 sample 75024',
    '1250 sample third floor',
    'got one for 1250 north sample road',
    '1400 north sample road no sorry 1250 north sample road',
  ])('%j opens the property', transcript => {
    expect(matchNames(SAMPLE_STORE, transcript)).toBe('Sample Court');
  });

  test.each([
    ['1250 North Sample Road', 'twelve fifty north sample road'],
    ['816 NE 43rd St', 'eight sixteen forty third street'],
    ['620 N 130th St', 'six twenty one thirtieth street'],
    ['9 E 105th St', 'nine east one hundred and fifth street'],
    ['12300 31st Ave', 'twelve thousand three hundred thirty first avenue'],
    ['1007 First Ave.', '1007 1st avenue'],
    ['1250 6th Ave', 'twelve fifty six avenue'],
    ['120 5th Ave', '125th avenue'],
    ['901 5th Ave N', '9015th avenue north'],
    ['40 North St', 'forty north street'],
    ['40 Court St', 'forty court street'],
    ['40 St James Ct', 'forty saint james court'],
    ['40 Dr Phillips Blvd', 'forty doctor phillips boulevard'],
    ['40 Martin Luther King Jr Way', 'forty MLK way'],
    ['40 Avenue B', 'forty avenue b'],
    ['40 Seven Hills Ln', 'forty seven hills lane'],
    ['40 Highway 101', 'forty highway one oh one'],
    ['40 Westlake Cir', 'forty west lake circle'],
    ['40 Elm Pkwy', 'forty elm park way'],
    ['40 Wright Trl', 'forty right trail'],
    ['12A Elm Ter', 'twelve a elm terrace'],
    ['100-110 Elm Loop', 'one oh four elm loop'],
    ['1400-1451 E 55th St', 'fourteen hundred east 55th street'],
    ['40 K St, NW', 'forty kay street northwest'],
    ['40 Elm St West Plano TX', 'forty elm street'],
    ['40 Elm St, Suite 2', 'forty elm street'],
  ])('%j opens for %j', (street, transcript) => {
    expect(matchNames({Arbor: street}, transcript)).toBe('Arbor');
  });

  test.each([
    ['1250 N Sample Rd', '1215 north sample road'],
    ['1250 N Sample Rd', '1250 south sample road'],
    ['1250 N Sample Rd', '1250 north sample lane'],
    ['1250 N Sample Rd', '1250 north walnut road'],
    ['1250 N Sample Rd', '1250 north sample road no wait 1260'],
    ['1250 Sample Rd', '1250 north sample road'],
    ['250 Sample Rd', 'one two five zero sample road'],
    ['4201 Sample Rd', 'gate code for two oh one sample road'],
    ['4233 9th Ave NE', '4233 7th Ave NE'],
    ['1250 11th Ave', 'twelve fifty one first avenue'],
    ['120 112th St', 'one twenty one 12th street'],
    ['120 5th St', 'north one twenty fifth street'],
    ['3 105th St', 'three hundred fifth street'],
    ['1 101st St', 'southeast one hundred and first street'],
    ['40 Oak St', 'forty oak hill street'],
    ['40 Park St', 'forty park gate'],
    ['40 North St', 'forty north saint james court'],
    ['40 North St', 'forty north forty fifth street'],
    ['40 Avenue B', 'forty avenue d'],
    ['40 Highway 1', 'forty highway one oh one'],
    ['12A Elm St', '12B elm street'],
    ['1 Elm St', 'the one on elm street'],
    ['2 Elm St', 'take me to elm street'],
    ['250 Elm St', 'pull up to fifty elm street'],
    ['6 Elm St', 'motel 6 on elm street'],
    ['12 Elm St', 'apartment 12 on elm street'],
    ['12 Elm St', 'room 12 elm street'],
    ['40 Eastlake Ave', 'forty westlake avenue'],
    ['32 Westgate Dr', 'three two oh westgate drive'],
    ['12 Westgate Dr', 'twelve b westgate drive'],
  ])('%j does not open for %j', (street, transcript) => {
    expect(
      matchTranscript(buildIndex({Arbor: street}), transcript).kind,
    ).not.toBe('direct');
  });

  test('a street alone lists its properties', () => {
    expect(matchNames(SAMPLE_STORE, 'sample road').sort()).toEqual([
      'Birch Flats',
      'Sample Court',
    ]);
  });

  test('a street with one property gives a list of one', () => {
    expect(matchNames(SAMPLE_STORE, 'roy street')).toEqual(['The Maxwell']);
  });

  test('a house number alone lists its property', () => {
    expect(matchNames(SAMPLE_STORE, 'fourteen hundred')).toEqual([
      'Birch Flats',
    ]);
  });

  test('the nearest house number is the first candidate', () => {
    expect(matchNames(SAMPLE_STORE, '1401 north sample road')).toEqual([
      'Birch Flats',
      'Sample Court',
    ]);
  });

  test.each([
    ['40 N Elm St', '40 S Elm St', 'forty elm street'],
    ['420 1st Ave', '4 21st Ave', 'four twenty first avenue'],
    ['20 5th Ave', '900 25th Ave', 'twenty fifth avenue'],
    ['120 5th Ave', '900 125th Ave', '125th avenue'],
    ['40 Stuart St', '40 Stewart St', 'forty stuart street'],
    ['40 Stuart St', '900 Stewart St', 'forty stewart street'],
  ])('%j and %j are both listed for %j', (first, second, transcript) => {
    expect(
      matchNames({Arbor: first, Birch: second}, transcript).sort(),
    ).toEqual(['Arbor', 'Birch']);
  });
});

test('ranks a matching house number above a matching street word', () => {
  const store = {
    'Same Street': '900 Sample Rd',
    'Same Number': '1250 Birch Rd',
  };

  expect(matchNames(store, '1250 sample road')).toEqual([
    'Same Number',
    'Same Street',
  ]);
});

describe('names', () => {
  test.each([
    ['The Maxwell', 'take me to the maxwell hotel please'],
    ['The Maxwell', 'where the heck is the maxwell thanks buddy'],
    ['The Maxwell', 'maxwell room two ten'],
    ['The Maxwell', 'max well'],
    ['The Maxwell', 'hey gatebook the maxwell'],
    ['The Maxwell', 'route me to the maxwell'],
    ['The Maxwell', 'site map of the maxwell'],
    ['The Maxwell', 'maxwell front entrance'],
    ['The Maxwell', 'the maxwell, elm'],
    ['The Maxwell', 'the maxwell thanks a lot'],
    ['Avalon Elm', 'avalon elm on elm street'],
    ['JW Marriott', 'J.W. Marriott'],
    ['Harbor Condo Assn', 'harbor condominium association'],
    ['Winchester Apts', 'winchester apartments'],
    ['Sedona Court Condominium', 'sedona'],
    ['Blakeley Commons', 'blakely commons'],
    ['Motel 6 Airport', 'motel six on elm'],
    ['Allegro II', 'allegro two'],
    ['708 Uptown', 'seven oh eight uptown'],
  ])('%j opens for %j', (name, transcript) => {
    expect(matchNames({[name]: '40 Elm St'}, transcript)).toBe(name);
  });

  test.each([
    ['Holiday Inn', 'holiday inn express'],
    ['Holiday Inn', 'holiday inn on walnut'],
    ['Holiday Inn', 'holiday inn on elm avenue'],
    ['Holiday Inn', 'holiday inn at 900 elm street'],
    ['Marriott', 'courtyard by marriott'],
    ['Allegro Apts 1', 'allegro apartments 2'],
    ['Identity Building D', 'identity building a'],
    ['Golden Apartments', 'golden gate apartments'],
    ['Park Meridian', 'meridian park'],
    ['Legacy Park', 'legacy elm'],
    ['The Park', 'where do i park'],
    ['Cedar House', 'it is at the house'],
    ['Hotel Five', 'five'],
    ['Radio Lofts', 'listen to the radio'],
    ['The Radio', 'listen to the radio'],
    ['Left Bank', 'it is on the left'],
  ])('%j does not open for %j', (name, transcript) => {
    expect(
      matchTranscript(buildIndex({[name]: '40 Elm St'}), transcript).kind,
    ).not.toBe('direct');
  });

  test('a complete name amid unknown words is listed', () => {
    expect(matchNames(SAMPLE_STORE, 'big blue maxwell thing')).toEqual([
      'The Maxwell',
    ]);
  });

  const CHAIN_STORE = {
    'Holiday Inn': '40 Elm St',
    'Holiday Inn Express': '900 Airport Pkwy',
  };

  test('a name that starts another name lists both', () => {
    expect(matchNames(CHAIN_STORE, 'holiday inn')).toEqual([
      'Holiday Inn',
      'Holiday Inn Express',
    ]);
  });

  test('unknown request words do not hide the longer name', () => {
    expect(
      matchNames(CHAIN_STORE, 'where the heck is holiday inn'),
    ).toHaveLength(2);
  });

  test('a street selects one hotel of a chain', () => {
    expect(matchNames(CHAIN_STORE, 'the holiday inn on airport parkway')).toBe(
      'Holiday Inn Express',
    );
  });

  test('a name with its street outranks a property named after the street', () => {
    const store = {Carlyle: '40 Lake Shore Dr', 'Lake Shore': '9 Elm St'};
    expect(matchNames(store, 'carlyle over on lake shore')).toBe('Carlyle');
  });

  test('a street after a garbled house number does not open the property named after it', () => {
    const store = {'Roy St Apts': '200 Roy St', Lumen: '601 Roy St'};
    expect(matchNames(store, 'sick so is roy street')).toHaveLength(2);
  });

  test('a name that is also a street lists the street', () => {
    const store = {'Roy St Apts': '200 Roy St', Lumen: '501 Roy St'};
    expect(matchNames(store, 'roy street')).toEqual(['Roy St Apts', 'Lumen']);
  });
});

describe('unusable transcripts', () => {
  test.each([
    ['empty', ''],
    ['emoji', '🍕🚗'],
    ['2,000 digits', '1'.repeat(2000)],
    ['2,000 characters of spaced digits', '1 '.repeat(1000)],
    ['unrelated', 'what time is it'],
  ])('%s matches nothing', (_, transcript) => {
    expect(matchTranscript(buildIndex(SAMPLE_STORE), transcript)).toEqual({
      kind: 'none',
    });
  });

  test('no other house number opens a property', () => {
    const index = buildIndex({Arbor: '1250 N Sample Rd'});
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 99_999}).filter(number => number !== 1250),
        number => {
          expect(
            matchTranscript(index, `${number} north sample road`).kind,
          ).toBe('candidates');
        },
      ),
    );
  });
});

describe('selectResult', () => {
  function selectIndexes(scores) {
    return selectResult(
      scores.map((score, property) => ({property, score, canOpen: true})),
    );
  }

  test('opens at 0.8 with a margin of 0.15', () => {
    expect(selectIndexes([0.65, 0.8])).toEqual({kind: 'direct', property: 1});
  });

  test('lists when the margin is smaller', () => {
    expect(selectIndexes([0.86, 1])).toEqual({
      kind: 'candidates',
      properties: [1, 0],
    });
  });

  test('lists a single candidate below 0.8', () => {
    expect(selectIndexes([0.79])).toEqual({
      kind: 'candidates',
      properties: [0],
    });
  });

  test('omits scores below 0.4', () => {
    expect(selectIndexes([0.39, 0.4])).toEqual({
      kind: 'candidates',
      properties: [1],
    });
  });

  test('lists the top five', () => {
    expect(selectIndexes([0.4, 0.5, 0.5, 0.6, 0.6, 0.7])).toEqual({
      kind: 'candidates',
      properties: [5, 3, 4, 1, 2],
    });
  });
});

describe('matchTranscripts', () => {
  function matchAlternatives(transcripts) {
    return summarizeResult(
      matchTranscripts(buildIndex(SAMPLE_STORE), transcripts),
    );
  }

  test('the best transcript wins', () => {
    expect(matchAlternatives(['1250 sample road', '1400 sample road'])).toBe(
      'Sample Court',
    );
  });

  test('an alternative that the best transcript contradicts is only listed', () => {
    expect(matchAlternatives(['313 roy street', '300 roy street'])).toEqual([
      'The Maxwell',
    ]);
  });

  test('an alternative to an absent address is only listed', () => {
    expect(matchAlternatives(['77 walnut lane', '300 roy street'])).toEqual([
      'The Maxwell',
    ]);
  });

  test('an alternative opens when the best transcript names nothing', () => {
    expect(matchAlternatives(['the mac swirl', 'the maxwell'])).toBe(
      'The Maxwell',
    );
  });

  test('alternatives that disagree are listed', () => {
    expect(matchAlternatives(['mumble', 'maxwell', 'birch flats'])).toEqual([
      'The Maxwell',
      'Birch Flats',
    ]);
  });

  test('no transcript matches nothing', () => {
    expect(matchAlternatives([])).toEqual([]);
  });
});
