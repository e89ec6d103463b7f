import type {Links} from '@/services/device';

export interface FakeLinks extends Links {
  /** The URL schemes that some installed app handles, without the colon. */
  installedSchemes: Set<string>;
  openedUrls: string[];
}

export function createFakeLinks(
  platform: Links['platform'] = 'ios',
): FakeLinks {
  function isHandled(url: string): boolean {
    return links.installedSchemes.has(url.slice(0, url.indexOf(':')));
  }

  const links: FakeLinks = {
    platform,
    installedSchemes: new Set(
      platform === 'android' ? ['https', 'geo'] : ['https'],
    ),
    openedUrls: [],
    canOpenUrl: async url => isHandled(url),
    async openUrl(url) {
      if (!isHandled(url)) {
        throw new Error(`No app handles ${url}`);
      }
      links.openedUrls.push(url);
    },
  };
  return links;
}
