import {buildNavigationUrl} from './navigationUrls';

const ADDRESS = {street: '12 A&B St #4', city: 'Fairview', postcode: '75069'};
const WITH_COORDINATES = {...ADDRESS, lat: 33.1512, lng: -96.6207};
const WITHOUT_COORDINATES = {...ADDRESS, lat: null, lng: null};
const ENCODED_ADDRESS = '12%20A%26B%20St%20%234%2C%20Fairview%2075069';

function buildGoogleUrl(destination) {
  return `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving&dir_action=navigate`;
}

it.each([
  ['default', 'ios', 'https://maps.apple.com/?daddr=33.1512,-96.6207&dirflg=d'],
  ['default', 'android', 'geo:33.1512,-96.6207?q=33.1512,-96.6207'],
  ['google', 'ios', buildGoogleUrl('33.1512,-96.6207')],
  ['google', 'android', buildGoogleUrl('33.1512,-96.6207')],
  ['waze', 'ios', 'waze://?ll=33.1512,-96.6207&navigate=yes'],
  ['waze', 'android', 'waze://?ll=33.1512,-96.6207&navigate=yes'],
] as const)('routes %s on %s to the coordinates', (app, platform, expected) => {
  expect(buildNavigationUrl(app, platform, WITH_COORDINATES)).toBe(expected);
});

it.each([
  [
    'default',
    'ios',
    `https://maps.apple.com/?daddr=${ENCODED_ADDRESS}&dirflg=d`,
  ],
  ['default', 'android', `geo:0,0?q=${ENCODED_ADDRESS}`],
  ['google', 'ios', buildGoogleUrl(ENCODED_ADDRESS)],
  ['google', 'android', buildGoogleUrl(ENCODED_ADDRESS)],
  ['waze', 'ios', `waze://?q=${ENCODED_ADDRESS}&navigate=yes`],
  ['waze', 'android', `waze://?q=${ENCODED_ADDRESS}&navigate=yes`],
] as const)(
  'routes %s on %s to an address that contains # and &',
  (app, platform, expected) => {
    expect(buildNavigationUrl(app, platform, WITHOUT_COORDINATES)).toBe(
      expected,
    );
  },
);

it.each([0, -3e-7])('writes longitude %p as a plain number', lng => {
  const destination = {...ADDRESS, lat: 51.4779, lng};

  expect(buildNavigationUrl('waze', 'ios', destination)).toContain(
    'll=51.4779,0&',
  );
});
