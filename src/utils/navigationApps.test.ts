import {createFakeLinks} from '../../dev/fakes/links';
import {listInstalledNavigationApps, openNavigationApp} from './navigationApps';
import {buildNavigationUrl} from './navigationUrls';

const DESTINATION = {
  street: '1250 N Sample Rd',
  city: '',
  postcode: '',
  lat: 33.15,
  lng: -96.62,
};

function createLinks(platform, schemes: readonly string[]) {
  const links = createFakeLinks(platform);
  links.installedSchemes = new Set(schemes);
  return links;
}

it.each([
  ['ios', ['https'], ['default']],
  ['ios', ['https', 'comgooglemaps'], ['default', 'google']],
  ['ios', ['https', 'waze'], ['default', 'waze']],
  ['android', ['https', 'geo'], ['default']],
  ['android', ['google.navigation', 'waze'], ['default', 'google', 'waze']],
])(
  'lists the apps on %s with schemes %p',
  async (platform, schemes, expected) => {
    const links = createLinks(platform, schemes);

    expect(await listInstalledNavigationApps(links)).toEqual(expected);
  },
);

it.each([
  ['ios', 'google', ['https', 'comgooglemaps'], 'google'],
  ['ios', 'google', ['https'], 'default'],
  ['ios', 'waze', ['https', 'waze'], 'waze'],
  ['ios', 'waze', ['https', 'comgooglemaps'], 'default'],
  ['android', 'google', ['https', 'geo', 'google.navigation'], 'google'],
  ['android', 'google', ['https', 'geo'], 'default'],
  ['android', 'waze', ['https', 'geo', 'waze'], 'waze'],
  ['android', 'waze', ['https', 'geo'], 'default'],
  ['android', 'default', ['https'], 'google'],
] as const)(
  'on %s, with preference %s and schemes %p, opens %s',
  async (platform, preferredApp, schemes, expectedApp) => {
    const links = createLinks(platform, schemes);

    await openNavigationApp(links, preferredApp, DESTINATION);

    expect(links.openedUrls).toEqual([
      buildNavigationUrl(expectedApp, platform, DESTINATION),
    ]);
  },
);

it('opens the device default when the installed app refuses the link', async () => {
  const links = createLinks('android', ['geo', 'waze']);
  jest.spyOn(links, 'openUrl').mockRejectedValueOnce(new Error('Refused'));

  await openNavigationApp(links, 'waze', DESTINATION);

  expect(links.openedUrls).toEqual(['geo:33.15,-96.62?q=33.15,-96.62']);
});

it('resolves false when no link opens', async () => {
  const links = createLinks('android', []);

  expect(await openNavigationApp(links, 'waze', DESTINATION)).toBe(false);
});
