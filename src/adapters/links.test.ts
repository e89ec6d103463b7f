import {Linking, Platform} from 'react-native';

import {createLinks} from './links';

it.each(['ios', 'android'])('reports the platform %s', platform => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createLinks().platform).toBe(platform);
});

it('resolves true for a URL that an app handles', async () => {
  Linking.canOpenURL.mockResolvedValueOnce(true);

  expect(await createLinks().canOpenUrl('waze://')).toBe(true);
});

it('resolves false when iOS refuses to query the scheme', async () => {
  Linking.canOpenURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  expect(await createLinks().canOpenUrl('unlisted://')).toBe(false);
});

it('rejects when no app opens the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(createLinks().openUrl('geo:1,2')).rejects.toThrow('No Activity');
});
