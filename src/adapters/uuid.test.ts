import {createUuid} from './uuid';

it('creates distinct version 4 UUIDs', () => {
  expect(createUuid()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}$/);
  expect(createUuid()).not.toBe(createUuid());
});
