import {ALL_RETRY_DELAYS_MS, SAVE_ROUTE} from './editScenarios';
import {
  advanceTime,
  createTestApp,
  enterText,
  pressButton,
  runEvent,
} from './renderApp';

/** Opens Property Detail of "Sample Court" after saving codes on the server in order. */
export async function openSampleCourt(codes = ['#1107', '#4321']) {
  const app = createTestApp();
  const {id: propertyId} = app.store.addProperty({
    name: 'Sample Court',
    street: '1250 N Sample Rd',
    city: 'Fairview',
    postcode: '75069',
    notes: 'Leasing office is by the pool.',
  });
  codes.forEach(code => app.store.setGateCode(propertyId, code));
  await app.launchAs('driver');
  await pressButton(/Sample Court/);
  return {...app, propertyId};
}

/** Saves code from Property Detail. */
export async function saveGateCode(code: string) {
  await pressButton('Edit gate code');
  await enterText('Gate code', code);
  await pressButton('Save');
}

/** The driver saves #9999 from version 1 after another driver saved #5555 as version 2. */
export async function openConflictPrompt() {
  const app = await openSampleCourt(['#4321']);
  await pressButton('Edit gate code');
  await enterText('Gate code', '#9999');
  await runEvent(() => app.store.setGateCode(app.propertyId, '#5555'));
  await pressButton('Save');
  return app;
}

/** Ends on Property Detail, after all five attempts to save #9999 have failed. */
export async function openFailedEdit() {
  const app = await openSampleCourt();
  app.services.transport.setFault('serverError', {route: SAVE_ROUTE});
  await saveGateCode('#9999');
  await advanceTime(ALL_RETRY_DELAYS_MS);
  return app;
}
