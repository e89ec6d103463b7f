import fc from 'fast-check';

export const DEVICE_COUNT = 3;
export const PROPERTY_COUNT = 2;

const device = fc.nat(DEVICE_COUNT - 1);
const property = fc.nat(PROPERTY_COUNT - 1);

function defineStep<Kind extends string, Fields extends object>(
  weight: number,
  kind: Kind,
  fields: {[Name in keyof Fields]: fc.Arbitrary<Fields[Name]>},
) {
  const arbitrary = fc.record(fields).map(values => ({kind, ...values}));
  return {weight, arbitrary};
}

const stepArbitrary = fc.oneof(
  // What drivers do.
  defineStep(3, 'openEditor', {device, property}),
  defineStep(16, 'save', {
    device,
    property,
    // null stands for a code that no other save uses.
    sharedCode: fc.constantFrom(null, null, null, '#1111', '#2222', ''),
    pressCount: fc.constantFrom(1, 1, 1, 2),
  }),
  defineStep(2, 'retry', {device, property}),
  defineStep(2, 'discard', {device, property}),
  defineStep(5, 'keepOwnCode', {device, property}),
  defineStep(1, 'refresh', {device}),
  defineStep(6, 'unlock', {device}),

  // What happens to their phones.
  defineStep(12, 'setFault', {
    device,
    fault: fc.constantFrom(
      null,
      'offline',
      'timeout',
      'serverError',
      'htmlReply',
      'lostResponse',
      'delayedResponse',
      'delayedRequest',
    ),
    options: fc.record({
      route: fc.constantFrom('', 'PUT', 'GET', 'WS'),
      count: fc.constantFrom(1, 3, undefined),
      delayMs: fc.constantFrom(500, 4_000, 12_000, 40_000),
      status: fc.constantFrom(200, 401, 404),
    }),
  }),
  defineStep(4, 'setConnected', {device, value: fc.boolean()}),
  defineStep(1, 'reportConnected', {device, value: fc.boolean()}),
  defineStep(3, 'setForeground', {device, value: fc.boolean()}),
  defineStep(3, 'relaunch', {device}),
  defineStep(3, 'scheduleCrash', {device, writeCount: fc.nat(5)}),
  defineStep(12, 'wait', {
    durationMs: fc.constantFrom(500, 5_000, 11_000, 35_000, 130_000),
  }),
  defineStep(1, 'shiftClock', {
    offsetMs: fc.constantFrom(-3_600_000, 3_600_000),
  }),

  // What happens on the server.
  defineStep(1, 'changeServer', {
    change: fc.constantFrom(
      'addProperty',
      'deleteProperty',
      'replaceAccessCode',
      'restoreBackup',
    ),
  }),
);

export type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer T> ? T : never;

export const scheduleArbitrary = fc.array(stepArbitrary, {
  maxLength: 80,
  size: 'max',
});
