import {createTestApp, enterText, pressButton} from './renderApp';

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
