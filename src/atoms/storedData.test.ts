import {createAppRuntime} from '@/runtime';
import {buildSearchKey} from '@/search/searchKey';

import {createFakeApiServer} from '../../dev/fakeApi';
import {createFakeServices} from '../../dev/fakes';
import {createFakeStorage} from '../../dev/fakes/storage';
// What release 1 wrote. When one of these tests fails, add a migration; never edit the file.
import release1 from '../../dev/testing/storedData/release1.json';
import {activeNavigationAtom} from './activeNavigation';
import {gateCodesAtom, propertiesAtom} from './cache';
import {droppedEditsAtom, pendingEditsAtom} from './pendingEdits';
import {
  hasSeenVoiceDisclosureAtom,
  navigationAppAtom,
  themePreferenceAtom,
} from './preferences';
import {sessionAtom} from './session';
import {cacheStatusAtom, lastSyncedAtAtom} from './syncStatus';
import {lockedUntilAtom} from './unlockAttempts';

const SAMPLE_COURT_ID = '00000001-0000-4000-8000-000000000000';
const MAPLE_INN_ID = '00000002-0000-4000-8000-000000000000';

function loadStorage(items) {
  return createFakeStorage(
    Object.fromEntries(
      Object.entries(items).map(([key, item]) => [key, JSON.stringify(item)]),
    ),
  );
}

function openStoredData() {
  const services = createFakeServices({
    transport: createFakeApiServer().transport,
    preferenceStorage: loadStorage(release1.preferenceStorage),
    dataStorage: loadStorage(release1.dataStorage),
  });
  return createAppRuntime(services).store;
}

it('opens the preferences', () => {
  const store = openStoredData();
  expect(store.get(themePreferenceAtom)).toBe('dark');
  expect(store.get(navigationAppAtom)).toBe('waze');
  expect(store.get(hasSeenVoiceDisclosureAtom)).toBe(true);
});

it('opens the lockout', () => {
  const {startedAt} = release1.preferenceStorage.unlockAttempts.value.lockout;
  expect(openStoredData().get(lockedUntilAtom)).toBe(startedAt + 60_000);
});

it('opens the session', () => {
  expect(openStoredData().get(sessionAtom)).toMatchObject({
    role: 'driver',
    storeName: 'Sample Store',
  });
});

it('opens the cache', () => {
  const store = openStoredData();
  expect(store.get(cacheStatusAtom)).toBe('loaded');
  expect(store.get(lastSyncedAtAtom)).toEqual(expect.any(Number));
  expect(store.get(propertiesAtom)).toMatchObject([
    {id: MAPLE_INN_ID, name: 'Maple Inn', type: 'hotel'},
    {id: SAMPLE_COURT_ID, name: 'Sample Court', lat: 37.87},
  ]);
  expect(store.get(gateCodesAtom)).toMatchObject({
    [SAMPLE_COURT_ID]: {code: '#1111', version: 1},
    [MAPLE_INN_ID]: {code: '*15150', previousCode: '009', version: 2},
  });
});

it("opens search keys that match today's normalization", () => {
  const properties = openStoredData().get(propertiesAtom);
  expect(properties.map(({searchKey}) => searchKey)).toEqual(
    properties.map(property => buildSearchKey(property)),
  );
});

it('opens the edits', () => {
  const store = openStoredData();
  expect(store.get(pendingEditsAtom)).toMatchObject({
    [SAMPLE_COURT_ID]: {newCode: '#2222', baseVersion: 1, state: 'pending'},
    [MAPLE_INN_ID]: {newCode: 'KEY 1937', baseVersion: 1, state: 'conflict'},
  });
  expect(store.get(droppedEditsAtom)).toMatchObject([
    {propertyName: 'Elm Terrace'},
  ]);
});

it('opens the active navigation', () => {
  expect(openStoredData().get(activeNavigationAtom)).toEqual({
    propertyId: SAMPLE_COURT_ID,
    startedAt: expect.any(Number),
  });
});
