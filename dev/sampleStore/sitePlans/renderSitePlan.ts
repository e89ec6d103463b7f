import path from 'node:path';

import {Resvg} from '@resvg/resvg-js';

import {
  courtyardLayout,
  culDeSacLayout,
  gardenLayout,
  midRiseLayout,
} from './apartmentLayouts';
import {motorCourtLayout, wingedHotelLayout} from './hotelLayouts';
import type {SitePlanDetails} from './SitePlanLayout';

const FONT_FILE = path.join(
  __dirname,
  '../../../src/assets/fonts/Inter-Bold.ttf',
);
const PIXELS_PER_UNIT = 2;

const LAYOUTS = {
  courtyard: courtyardLayout,
  culDeSac: culDeSacLayout,
  garden: gardenLayout,
  midRise: midRiseLayout,
  motorCourt: motorCourtLayout,
  wingedHotel: wingedHotelLayout,
};

export type SitePlanName = keyof typeof LAYOUTS;

/** Returns the content of a PNG file. */
export function renderSitePlan(
  name: SitePlanName,
  details: SitePlanDetails,
): Buffer {
  const {width, height, draw} = LAYOUTS[name];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="Inter" font-weight="700">${draw(details).join('')}</svg>`;
  return new Resvg(svg, {
    background: '#E6EFDF',
    fitTo: {mode: 'zoom', value: PIXELS_PER_UNIT},
    font: {fontFiles: [FONT_FILE], loadSystemFonts: false},
  })
    .render()
    .asPng();
}
