import type {Links} from '@/services/device';

import {
  buildNavigationUrl,
  type Destination,
  type NavigationApp,
} from './navigationUrls';

const NAVIGATION_APPS: readonly NavigationApp[] = ['default', 'google', 'waze'];

/** Only a custom scheme reveals an installed app; the browser opens any https URL. */
const DETECTION_URLS = {
  google: {ios: 'comgooglemaps://', android: 'google.navigation:q=0,0'},
  waze: {ios: 'waze://', android: 'waze://'},
};

async function isNavigationAppInstalled(
  links: Links,
  app: NavigationApp,
): Promise<boolean> {
  return (
    app === 'default' || links.canOpenUrl(DETECTION_URLS[app][links.platform])
  );
}

export async function listInstalledNavigationApps(
  links: Links,
): Promise<NavigationApp[]> {
  const results = await Promise.all(
    NAVIGATION_APPS.map(app => isNavigationAppInstalled(links, app)),
  );
  return NAVIGATION_APPS.filter((_, index) => results[index]);
}

/**
 * Tries preferredApp if it is installed, then the device default, then the
 * Google Maps link, which a browser also opens. Resolves whether one opened.
 */
export async function openNavigationApp(
  links: Links,
  preferredApp: NavigationApp,
  destination: Destination,
): Promise<boolean> {
  const isInstalled = await isNavigationAppInstalled(links, preferredApp);
  const apps = new Set<NavigationApp>([
    isInstalled ? preferredApp : 'default',
    'default',
    'google',
  ]);
  for (const app of apps) {
    try {
      await links.openUrl(buildNavigationUrl(app, links.platform, destination));
      return true;
    } catch {
      continue;
    }
  }
  return false;
}
