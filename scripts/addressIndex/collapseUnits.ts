import {isPointWithinRadius} from 'geolib';

import type {AddressPoint} from './addressPoints';

/** Points of one address that are farther apart are different sites, in a file without cities. */
const MAX_SITE_RADIUS_METERS = 1000;

export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function comparePoints(first: AddressPoint, second: AddressPoint): number {
  return (
    parseInt(first.houseNumber, 10) - parseInt(second.houseNumber, 10) ||
    compareText(first.houseNumber, second.houseNumber) ||
    Number(first.hasUnit) - Number(second.hasUnit) ||
    first.latitude - second.latitude ||
    first.longitude - second.longitude
  );
}

/**
 * Keeps one point for each house number of a street, preferably one without a
 * unit. The result does not depend on the order of `points`.
 */
export function collapseUnits(points: readonly AddressPoint[]): AddressPoint[] {
  const sitesByHouseNumber = new Map<string, AddressPoint[]>();
  for (const point of points.toSorted(comparePoints)) {
    const sites = sitesByHouseNumber.get(point.houseNumber) ?? [];
    if (
      !sites.some(site =>
        isPointWithinRadius(point, site, MAX_SITE_RADIUS_METERS),
      )
    ) {
      sitesByHouseNumber.set(point.houseNumber, [...sites, point]);
    }
  }
  return [...sitesByHouseNumber.values()].flat();
}
