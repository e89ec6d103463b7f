import {AppState} from 'react-native';

import {createAppLifecycle} from './appLifecycle';

let appLifecycle;
let reportedValues;

function emitAppStates(...states) {
  for (const state of states) {
    AppState.currentState = state;
    AppState.addEventListener.mock.lastCall[1](state);
  }
}

beforeEach(() => {
  AppState.currentState = 'active';
  appLifecycle = createAppLifecycle();
  reportedValues = [];
  appLifecycle.subscribe(isForeground => reportedValues.push(isForeground));
});

it('reports leaving and returning once each', () => {
  emitAppStates('inactive', 'background', 'inactive', 'active');

  expect(reportedValues).toEqual([false, true]);
});

it('counts an iOS system dialog as foreground', () => {
  emitAppStates('inactive');

  expect(appLifecycle.isForeground()).toBe(true);
  expect(reportedValues).toEqual([]);
});

it('counts an Android permission dialog as foreground', async () => {
  await appLifecycle.runWithSystemDialog(async () =>
    emitAppStates('background', 'active'),
  );

  expect(reportedValues).toEqual([]);
});

it('reports the background again after a dialog has failed', async () => {
  await expect(
    appLifecycle.runWithSystemDialog(() => Promise.reject(new Error('failed'))),
  ).rejects.toThrow('failed');

  emitAppStates('background');

  expect(reportedValues).toEqual([false]);
});
