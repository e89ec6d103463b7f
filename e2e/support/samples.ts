import {getSampleProperty} from '../../dev/sampleStore/properties';
import {renderSitePlan} from '../../dev/sampleStore/sitePlans/renderSitePlan';

/** 1250 N Sample Rd. Its gate code is #4321 at version 2, and its map is the landscape one. */
export const SAMPLE_COURT = getSampleProperty('Sample Court');

export const LANDSCAPE_MAP_SIZE = {width: 1600, height: 1200};
export const PORTRAIT_MAP_SIZE = {width: 1200, height: 1520};

const SITE_PLAN_DETAILS = {streetName: 'N Sample Rd', hasGate: true};

export function renderLandscapeMap(): Buffer {
  return renderSitePlan('courtyard', SITE_PLAN_DETAILS);
}

export function renderPortraitMap(): Buffer {
  return renderSitePlan('midRise', SITE_PLAN_DETAILS);
}
