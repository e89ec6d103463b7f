import type {Links} from '@/services/device';

import {type Address, formatAddress} from './formatAddress';

export type NavigationApp = 'default' | 'google' | 'waze';

export interface Destination extends Address {
  lat: number | null;
  lng: number | null;
}

/** About 11 cm. Rounding also keeps a value near zero out of exponent notation. */
const COORDINATE_DECIMAL_COUNT = 6;

function formatCoordinates({lat, lng}: Destination): string | null {
  if (lat === null || lng === null) {
    return null;
  }
  return [lat, lng]
    .map(degrees => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)))
    .join(',');
}

/** The link that routes app to the destination's coordinates, or else to its address. */
export function buildNavigationUrl(
  app: NavigationApp,
  platform: Links['platform'],
  destination: Destination,
): string {
  const coordinates = formatCoordinates(destination);
  const query = coordinates ?? encodeURIComponent(formatAddress(destination));

  switch (app) {
    case 'google':
      // Not the google.navigation scheme, which other Android apps also handle.
      return `https://www.google.com/maps/dir/?api=1&destination=${query}&travelmode=driving&dir_action=navigate`;
    case 'waze':
      return `waze://?${coordinates === null ? 'q' : 'll'}=${query}&navigate=yes`;
    case 'default':
      return platform === 'ios'
        ? `https://maps.apple.com/?daddr=${query}&dirflg=d`
        : `geo:${coordinates ?? '0,0'}?q=${query}`;
  }
}
