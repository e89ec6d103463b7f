import {RESET} from 'jotai/utils';

import {createFakeStorage} from '../../dev/fakes/storage';
import {createPersistedAtom} from './persistedAtom';
import {createAppStore} from './store';

const OPTIONS = {storage: 'dataStorage', key: 'count', initialValue: 0};
const countAtom = createPersistedAtom(OPTIONS);

function setUpStore(initialItems = {}) {
  const dataStorage = createFakeStorage(initialItems);
  const storages = {dataStorage, preferenceStorage: createFakeStorage()};
  return {dataStorage, store: createAppStore(storages)};
}

it('stores the value with its schema version', () => {
  const {store, dataStorage} = setUpStore();
  store.set(countAtom, count => count + 1);
  expect(dataStorage.getItem('count')).toBe('{"schemaVersion":1,"value":1}');
});

it("reads each store's own storage synchronously", () => {
  const first = setUpStore({count: '{"schemaVersion":1,"value":7}'});
  const second = setUpStore();
  expect(first.store.get(countAtom)).toBe(7);
  expect(second.store.get(countAtom)).toBe(0);
});

it('removes the item on RESET', () => {
  const {store, dataStorage} = setUpStore({
    count: '{"schemaVersion":1,"value":7}',
  });
  store.set(countAtom, RESET);
  expect(store.get(countAtom)).toBe(0);
  expect(dataStorage.getItem('count')).toBeNull();
});

it('keeps the old value when the storage write fails', () => {
  const {store, dataStorage} = setUpStore();
  dataStorage.setItem = () => {
    throw new Error('Disk is full');
  };
  expect(() => store.set(countAtom, 1)).toThrow('Disk is full');
  expect(store.get(countAtom)).toBe(0);
});

it.each([
  [1, 80],
  [2, 70],
  [3, 7],
])('runs the migrations after schema version %d', (schemaVersion, expected) => {
  const migratedAtom = createPersistedAtom({
    ...OPTIONS,
    migrations: [value => value + 1, value => value * 10],
  });
  const {store} = setUpStore({
    count: JSON.stringify({schemaVersion, value: 7}),
  });
  expect(store.get(migratedAtom)).toBe(expected);
});

it.each(['{"schemaVersion":2,"value":7}', '{"schemaVer', '7', 'null'])(
  'reads the unusable item %s as the initial value and leaves it stored',
  item => {
    const {store, dataStorage} = setUpStore({count: item});
    expect(store.get(countAtom)).toBe(0);
    expect(dataStorage.getItem('count')).toBe(item);
  },
);
