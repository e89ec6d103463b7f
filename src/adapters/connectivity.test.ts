import NetInfo from '@react-native-community/netinfo';

import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function getReportedValues(states) {
  const values = [];
  createConnectivity().subscribe(isConnected => values.push(isConnected));
  states.forEach(NetInfo.addEventListener.mock.lastCall[0]);
  return values;
}

it('disables the reachability requests', () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

it('reports the current value, then changes only', () => {
  const states = [true, true, false, true].map(isConnected => ({isConnected}));

  expect(getReportedValues(states)).toEqual([true, false, true]);
});

it('ignores isInternetReachable', () => {
  const state = {isConnected: true, isInternetReachable: false};

  expect(getReportedValues([state])).toEqual([true]);
});

it('treats an unknown state as connected', () => {
  expect(getReportedValues([{isConnected: null}])).toEqual([true]);
});
