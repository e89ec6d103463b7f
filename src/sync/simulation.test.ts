import fc from 'fast-check';

import {gateCodesAtom, propertiesAtom} from '@/atoms/cache';
import {droppedEditsAtom, pendingEditsAtom} from '@/atoms/pendingEdits';

import {Simulation} from '../../dev/testing/simulation/Simulation';
import {scheduleArbitrary} from '../../dev/testing/simulation/steps';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 200);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 1_000;

function getWrites(simulation, driver) {
  return simulation.writes.filter(({record}) =>
    driver.device.userIds.has(record.updatedBy),
  );
}

function findLostSaves(simulation, driver) {
  const edits = driver.device.read(pendingEditsAtom);
  const droppedEdits = driver.device.read(droppedEditsAtom);
  return driver.saves.filter(save => {
    const {propertyId, code} = save;
    const isVisible =
      save === driver.getLastSave(propertyId) &&
      edits[propertyId]?.newCode === code;
    const isDropped =
      simulation.deletedPropertyIds.has(propertyId) &&
      droppedEdits.some(dropped => dropped.propertyId === propertyId);
    return !(save.isConfirmed || save.isWithdrawn || isVisible || isDropped);
  });
}

function findUnsettledEdits(driver) {
  return Object.values(driver.device.read(pendingEditsAtom)).filter(
    ({state, propertyId}) =>
      !['conflict', 'failed'].includes(state) || !driver.canSee(propertyId),
  );
}

/** A conflict requires another driver's record above the edit's baseVersion. */
function findFalseConflicts(simulation, driver) {
  const otherRecords = simulation
    .listRecords()
    .filter(({updatedBy}) => !driver.device.userIds.has(updatedBy));
  return Object.values(driver.device.read(pendingEditsAtom)).filter(
    edit =>
      edit.state === 'conflict' &&
      !otherRecords.some(
        ({propertyId, version}) =>
          propertyId === edit.propertyId && version > edit.baseVersion,
      ),
  );
}

/** A driver may replace their own record, one that they saw, or a code that they typed too. */
function findBlindOverwrites(simulation, driver) {
  return getWrites(simulation, driver).filter(
    ({previous}) =>
      previous !== undefined &&
      !driver.device.userIds.has(previous.updatedBy) &&
      !driver.seenRecords.some(
        record => JSON.stringify(record) === JSON.stringify(previous),
      ) &&
      !driver.saves.some(
        ({propertyId, code}) =>
          propertyId === previous.propertyId && code === previous.code,
      ),
  );
}

/** Only a restore, or the driver's choice in a conflict prompt, may repeat a write. */
function findRepeatedSaves(simulation, driver) {
  return driver.saves.filter(({code, isUniqueCode, keepCount}) => {
    const writes = simulation.writes.filter(({record}) => record.code === code);
    const restoreCounts = new Set(writes.map(write => write.restoreCount));
    return isUniqueCode && writes.length > restoreCounts.size + keepCount;
  });
}

/** A write of an older save after a write of a newer one. */
function findReorderedWrites(simulation, driver) {
  const lastSaveIndexes = new Map();
  return getWrites(simulation, driver).filter(({record}) => {
    const saveIndex = driver.saves.findIndex(
      ({code, isUniqueCode}) => isUniqueCode && code === record.code,
    );
    if (saveIndex === -1) {
      return false;
    }
    const lastSaveIndex = lastSaveIndexes.get(record.propertyId) ?? 0;
    lastSaveIndexes.set(record.propertyId, saveIndex);
    return saveIndex < lastSaveIndex;
  });
}

function expectConvergence({fakeStore}, {device}) {
  const expectedIds = fakeStore
    .listProperties()
    .properties.filter(({deleted}) => !deleted)
    .map(({id}) => id);
  const cachedIds = device.read(propertiesAtom).map(({id}) => id);
  expect(cachedIds.sort()).toEqual(expectedIds.sort());
  expect(expectedIds.map(id => device.read(gateCodesAtom)[id])).toEqual(
    expectedIds.map(id => fakeStore.getGateCode(id)),
  );
}

async function checkSchedule(steps) {
  const simulation = new Simulation();
  try {
    await simulation.runSchedule(steps);
    for (const driver of simulation.drivers) {
      expect(findLostSaves(simulation, driver)).toEqual([]);
      expect(findUnsettledEdits(driver)).toEqual([]);
      expect(findFalseConflicts(simulation, driver)).toEqual([]);
      expect(findBlindOverwrites(simulation, driver)).toEqual([]);
      expect(findRepeatedSaves(simulation, driver)).toEqual([]);
      expect(findReorderedWrites(simulation, driver)).toEqual([]);
      expect(driver.device.versionDecreases).toEqual([]);
      expect(driver.device.services.crashReporter.errors).toEqual([]);
      expectConvergence(simulation, driver);
    }
    expect(await simulation.collectIdleRequests()).toEqual([]);
  } finally {
    simulation.stop();
    jest.clearAllTimers();
    jest.clearAllMocks();
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  // The reconnect jitter would make a seed unrepeatable.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => jest.restoreAllMocks());

it(
  'loses, repeats and blindly overwrites no edit, and converges',
  () =>
    fc.assert(fc.asyncProperty(scheduleArbitrary, checkSchedule), {
      numRuns: RUN_COUNT,
      seed: SEED,
    }),
  TIMEOUT_MS,
);
