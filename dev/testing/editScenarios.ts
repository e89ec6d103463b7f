import {advanceTime} from './fakeTime';
import {setUpSyncedDevice} from './TestDevice';

export const SAVE_ROUTE = 'PUT /gatecodes';
export const ALL_RETRY_DELAYS_MS = 5_000 + 30_000 + 120_000 + 120_000;

export async function setUpConflict() {
  const context = await setUpSyncedDevice();
  context.fakeStore.setGateCode(context.propertyId, '#4321');
  await context.device.saveGateCode(context.propertyId, '#9999', 3);
  return context;
}

export async function setUpFailedEdit() {
  const context = await setUpSyncedDevice();
  context.device.network.setFault('serverError', {route: SAVE_ROUTE, count: 5});
  await context.device.saveGateCode(context.propertyId, '#2222');
  await advanceTime(ALL_RETRY_DELAYS_MS);
  return context;
}
