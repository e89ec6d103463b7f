import {createKeyValueStorage} from './keyValueStorage';

// Under Jest, createMMKV returns the library's own in-memory instance.
jest.mock('react-native-nitro-modules', () => ({}));

it('returns a stored value', () => {
  const storage = createKeyValueStorage('data');

  storage.setItem('gateCode', '009');

  expect(storage.getItem('gateCode')).toBe('009');
});

it('returns null for a removed key', () => {
  const storage = createKeyValueStorage('data');
  storage.setItem('gateCode', '009');

  storage.removeItem('gateCode');

  expect(storage.getItem('gateCode')).toBeNull();
});
