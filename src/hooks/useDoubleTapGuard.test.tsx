import {openSampleCourt, saveGateCode} from '../../dev/testing/gateCodeSteps';
import {advanceTime, pressButton} from '../../dev/testing/renderApp';

it.each([
  [100, 0],
  [400, 1],
])(
  'on Navigate %d ms after Save, opens %d links',
  async (delayMs, expectedCount) => {
    const app = await openSampleCourt();
    await saveGateCode('#9999');
    await advanceTime(delayMs);

    await pressButton('Navigate');

    expect(app.services.links.openedUrls).toHaveLength(expectedCount);
  },
);
