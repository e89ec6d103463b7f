import type {SampleProperty} from '../../dev/sampleStore/properties';
import {SAMPLE_COURT} from '../support/samples';

const NOTES_SENTENCES =
  'The visitors’ gate is behind the leasing office, not on the main road. Wait for the arm to rise fully, then keep left for buildings 1 to 4 and right for the rest. ';

export const LONG_CODE = '#1234*5678#KEY 90210';

/** The longest name (80 characters), codes (20) and notes (500) that the server accepts. */
export const LONG_PROPERTY: SampleProperty = {
  ...SAMPLE_COURT,
  name: 'The Residences at Whispering Meadows Country Club and Waterfront Villas Phase II',
  street: '12500 Northwest Martin Luther King Jr Memorial Pkwy',
  gateCode: {code: LONG_CODE, previousCode: 'CALL 555 0142 THEN 9'},
  notes: NOTES_SENTENCES.repeat(4).slice(0, 499) + '.',
};
