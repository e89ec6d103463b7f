import type {PropertyType} from '@/api/types';
import type {Coordinates} from '@/services/PinMapView';

import type {SitePlanName} from './sitePlans/renderSitePlan';

export interface SampleProperty {
  name: string;
  type: PropertyType;
  street: string;
  coordinates?: Coordinates;
  /** Absent for "No code yet"; a blank code is "No gate". ageMs is the time since the last save. */
  gateCode?: {code: string; previousCode?: string; ageMs?: number};
  sitePlan?: SitePlanName;
  notes?: string;
}

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Every name, address and code is invented. */
export const SAMPLE_PROPERTIES: SampleProperty[] = [
  {
    name: 'Alder Creek Apartments',
    type: 'apartment',
    street: '410 Alder Creek Dr',
    coordinates: {lat: 33.13443, lng: -96.64444},
    gateCode: {code: '#0418', previousCode: '#2291', ageMs: 3 * DAY_MS},
    sitePlan: 'garden',
    notes:
      'Use the south gate; the north one is exit only. Even apartments face the parking lot.',
  },
  {
    name: 'Arbor Inn & Suites',
    type: 'hotel',
    street: '88 W Commerce St',
    coordinates: {lat: 33.11935, lng: -96.61749},
    gateCode: {code: '', ageMs: 95 * DAY_MS},
    sitePlan: 'wingedHotel',
    notes: 'Front desk calls the room. No deliveries upstairs after 10 pm.',
  },
  {
    name: 'Bluestem Flats',
    type: 'apartment',
    street: '2207 Prairie Ave',
    coordinates: {lat: 33.13694, lng: -96.65094},
    gateCode: {code: '*1504', previousCode: '*0932', ageMs: 9 * DAY_MS},
    sitePlan: 'midRise',
    notes:
      'The keypad is at the garage drive. Elevator B is closest to 140–159.',
  },
  {
    name: 'Canyon Ridge',
    type: 'apartment',
    street: '9315 Canyon Ridge Rd',
    coordinates: {lat: 33.11725, lng: -96.62464},
    gateCode: {
      code: 'KEY 1937',
      previousCode: 'KEY 8850',
      ageMs: 5 * MINUTE_MS,
    },
    sitePlan: 'culDeSac',
    notes:
      'Press the key button first, then the digits. There is no building I.',
  },
  {
    name: 'Cedar Park Lodge',
    type: 'hotel',
    street: '1702 S Cedar Blvd',
    coordinates: {lat: 33.12044, lng: -96.62528},
    gateCode: {code: '2580#', ageMs: 61 * DAY_MS},
    sitePlan: 'motorCourt',
    notes:
      'The gate closes at 11 pm. Rooms in the 200s are up the outside stairs.',
  },
  {
    name: 'Copper Leaf Villas',
    type: 'apartment',
    street: '640 E 42nd St',
    coordinates: {lat: 33.16461, lng: -96.64633},
    gateCode: {code: '', previousCode: '#7001', ageMs: 20 * DAY_MS},
    sitePlan: 'culDeSac',
    notes: 'The gate was removed. Building letters are on the garage side.',
  },
  {
    name: 'Driftwood Landing',
    type: 'apartment',
    street: '75 Marina Way',
    coordinates: {lat: 33.12839, lng: -96.61108},
    gateCode: {code: '#6604', previousCode: '#6640', ageMs: 26 * HOUR_MS},
    sitePlan: 'courtyard',
    notes: 'The gate is slow. Wait for it to open fully.',
  },
  {
    name: 'Elm Terrace',
    type: 'apartment',
    street: '3120 Elm St',
    coordinates: {lat: 33.14963, lng: -96.62723},
    gateCode: {code: '009', ageMs: 12 * DAY_MS},
    notes: 'Call box by the mailboxes. Dial the code, then wait for the tone.',
  },
  {
    name: 'Fairview Grand Hotel',
    type: 'hotel',
    street: '1 Civic Plaza',
    coordinates: {lat: 33.11779, lng: -96.59491},
    gateCode: {code: '', ageMs: 140 * DAY_MS},
    sitePlan: 'wingedHotel',
    notes: 'Park in the drop-off lane with your hazards on and tell the valet.',
  },
  {
    name: 'Foxglove Commons',
    type: 'apartment',
    street: '5520 Foxglove Ln',
    coordinates: {lat: 33.12366, lng: -96.64675},
    gateCode: {code: '*15150', previousCode: '*14140', ageMs: 7 * HOUR_MS},
    sitePlan: 'garden',
    notes: 'Buildings 1 to 6 are on the far side of the loop.',
  },
  {
    name: 'Garnet Hill',
    type: 'apartment',
    street: '847 Quarry Rd',
    coordinates: {lat: 33.16397, lng: -96.64235},
    gateCode: {code: '#3090', ageMs: 33 * DAY_MS},
    sitePlan: 'culDeSac',
  },
  {
    name: 'Harvest Mill Lofts',
    type: 'apartment',
    street: '212 Mill St',
    coordinates: {lat: 33.15333, lng: -96.62893},
    gateCode: {code: '7741', previousCode: '7714', ageMs: 4 * DAY_MS},
    sitePlan: 'midRise',
    notes: 'The same code opens the lobby door.',
  },
  {name: 'Hawthorne Place', type: 'apartment', street: '1966 Hawthorne Ave'},
  {
    name: 'Heron Pointe',
    type: 'apartment',
    street: '30 Lakeshore Dr',
    coordinates: {lat: 33.15582, lng: -96.62507},
    gateCode: {code: '#8812', previousCode: '#5127', ageMs: 45 * MINUTE_MS},
    sitePlan: 'culDeSac',
    notes:
      "Use the left lane at the gate. The right one is for residents' tags.",
  },
  {
    name: 'Ironwood Station',
    type: 'apartment',
    street: '4801 Depot St',
    coordinates: {lat: 33.15013, lng: -96.62328},
    gateCode: {code: '0077#', ageMs: 18 * DAY_MS},
    sitePlan: 'midRise',
    notes: 'Leave orders on the lobby shelf if nobody answers.',
  },
  {
    name: 'Juniper Springs',
    type: 'apartment',
    street: '7604 Juniper Springs Pkwy',
    coordinates: {lat: 33.16266, lng: -96.60607},
    gateCode: {code: '#2468', previousCode: '#1357', ageMs: 6 * DAY_MS},
    sitePlan: 'garden',
    notes: 'Speed bumps all the way around.',
  },
  {
    name: 'Kestrel Crossing',
    type: 'apartment',
    street: '1180 W 5th St',
    coordinates: {lat: 33.14947, lng: -96.61824},
    gateCode: {code: 'A1620', ageMs: 52 * DAY_MS},
    sitePlan: 'courtyard',
    notes: 'Press A on the call box, then the digits.',
  },
  {
    name: 'La Cañada Apartments',
    type: 'apartment',
    street: '2635 Cañada Blvd',
    coordinates: {lat: 33.16751, lng: -96.60394},
    gateCode: {code: '#5150', previousCode: '#0515', ageMs: 2 * DAY_MS},
    sitePlan: 'courtyard',
    notes: 'Stairs to the third floor are at the back of each building.',
  },
  {
    name: 'Lantern Bay Suites',
    type: 'hotel',
    street: '960 Marina Way',
    coordinates: {lat: 33.12839, lng: -96.60577},
    gateCode: {code: '*300', ageMs: 75 * DAY_MS},
    sitePlan: 'wingedHotel',
    notes: 'Side doors need a room key. Go through the lobby.',
  },
  {
    name: 'Magnolia Gardens',
    type: 'apartment',
    street: '1415 Magnolia Ave',
    coordinates: {lat: 33.17381, lng: -96.64674},
    gateCode: {code: '#1988', previousCode: '#1987', ageMs: 11 * DAY_MS},
    sitePlan: 'garden',
    notes: 'Senior community. Knock loudly and allow extra time.',
  },
  {
    name: 'Meadowlark Motel',
    type: 'hotel',
    street: '6100 Highway 5',
    coordinates: {lat: 33.16043, lng: -96.64436},
    gateCode: {code: '', ageMs: 200 * DAY_MS},
    sitePlan: 'motorCourt',
    notes: 'Deliver straight to the room door.',
  },
  {
    name: 'Mesquite Trails',
    type: 'apartment',
    street: '8822 Mesquite Trl',
    coordinates: {lat: 33.11735, lng: -96.60822},
    gateCode: {code: '4455*', ageMs: 27 * DAY_MS},
    notes: 'The keypad light is out. Bring a flashlight.',
  },
  {
    name: 'Northgate Village',
    type: 'apartment',
    street: '1250 N Gateway Blvd',
    coordinates: {lat: 33.14938, lng: -96.59372},
    gateCode: {code: '#7306', previousCode: '#9021', ageMs: 14 * HOUR_MS},
    sitePlan: 'garden',
    notes: 'The first two digits of the apartment are the building number.',
  },
  {
    name: "O'Connor Square",
    type: 'apartment',
    street: "503 O'Connor St",
    coordinates: {lat: 33.13382, lng: -96.60633},
    gateCode: {code: '#0060', ageMs: 40 * DAY_MS},
    sitePlan: 'midRise',
    notes: 'Visitor parking is along the garage drive.',
  },
  {
    name: 'Orchard Walk',
    type: 'apartment',
    street: '2790 Orchard Pkwy',
    coordinates: {lat: 33.14979, lng: -96.62307},
    sitePlan: 'courtyard',
    notes: 'New property. Ask the customer for the code.',
  },
  {
    name: 'Parkside at Stone Creek',
    type: 'apartment',
    street: '3900 Stone Creek Dr',
    coordinates: {lat: 33.17168, lng: -96.62181},
    gateCode: {code: '#1212', previousCode: '#3434', ageMs: 8 * DAY_MS},
    sitePlan: 'culDeSac',
    notes: 'Phase one. Phase two has its own gate across the street.',
  },
  {
    name: 'Parkside at Stone Creek II',
    type: 'apartment',
    street: '3955 Stone Creek Dr',
    coordinates: {lat: 33.17168, lng: -96.62148},
    gateCode: {code: '#1313', previousCode: '#3535', ageMs: 8 * DAY_MS},
    sitePlan: 'garden',
    notes: 'Phase two. The phase one code does not work here.',
  },
  {
    name: 'Pecan Grove',
    type: 'apartment',
    street: '118 Pecan St',
    coordinates: {lat: 33.11864, lng: -96.6059},
    gateCode: {code: '', ageMs: 110 * DAY_MS},
    notes: 'Four small buildings. Numbers are on the doors.',
  },
  {
    name: 'Quail Run',
    type: 'apartment',
    street: '7045 Quail Run Rd',
    coordinates: {lat: 33.17459, lng: -96.59747},
    gateCode: {code: '*8080', ageMs: 16 * DAY_MS},
    sitePlan: 'courtyard',
    notes: 'Loose dog near building 6.',
  },
  {
    name: 'Redbud Extended Stay',
    type: 'hotel',
    street: '455 E Commerce St',
    coordinates: {lat: 33.13815, lng: -96.60819},
    gateCode: {code: '1024#', previousCode: '2048#', ageMs: 3 * HOUR_MS},
    sitePlan: 'wingedHotel',
    notes: 'The front desk is empty after midnight. Call the guest.',
  },
  {
    name: 'Riverbend Townhomes',
    type: 'apartment',
    street: '1530 Riverbend Cir',
    coordinates: {lat: 33.11635, lng: -96.62268},
    gateCode: {code: '#9753', ageMs: 23 * DAY_MS},
    sitePlan: 'culDeSac',
    notes: 'Front doors face the pond, not the drive.',
  },
  {
    name: 'Saddlebrook',
    type: 'apartment',
    street: '6218 Saddlebrook Ln',
    coordinates: {lat: 33.12203, lng: -96.65087},
    gateCode: {code: 'CALL 042', ageMs: 88 * DAY_MS},
    notes: 'Press Call, then 042. The office buzzes you in until 9 pm.',
  },
  {
    name: 'Sample Court',
    type: 'apartment',
    street: '1250 N Sample Rd',
    coordinates: {lat: 33.1421, lng: -96.61975},
    gateCode: {code: '#4321', previousCode: '#1107', ageMs: 2 * HOUR_MS},
    sitePlan: 'courtyard',
    notes:
      'Leasing office is by the pool. Buildings 4 and 5 are closest to the east fence.',
  },
  {
    name: 'Sample Road Inn',
    type: 'hotel',
    street: '1400 N Sample Rd',
    coordinates: {lat: 33.143, lng: -96.61975},
    gateCode: {code: '', ageMs: 48 * DAY_MS},
    sitePlan: 'motorCourt',
    notes: 'Check in at the office window after dark.',
  },
  {
    name: 'St. Clair Residences',
    type: 'apartment',
    street: '22 St Clair Ave',
    coordinates: {lat: 33.12276, lng: -96.63767},
    gateCode: {code: '#00215', previousCode: '#00214', ageMs: 5 * DAY_MS},
    sitePlan: 'midRise',
    notes: 'The concierge takes all deliveries.',
  },
  {
    name: 'Sycamore Bend',
    type: 'apartment',
    street: '9040 Sycamore Bend Dr',
    coordinates: {lat: 33.16729, lng: -96.64936},
    gateCode: {code: '*6172', ageMs: 30 * DAY_MS},
    sitePlan: 'garden',
  },
  {
    name: 'The Terraces',
    type: 'apartment',
    street: '318 S Sample Rd',
    coordinates: {lat: 33.1327, lng: -96.61975},
    gateCode: {code: '#2750', previousCode: '#8046', ageMs: 15 * DAY_MS},
    sitePlan: 'culDeSac',
    notes: 'Steep drive. Set the parking brake.',
  },
  {
    name: 'The Wexford',
    type: 'apartment',
    street: '700 W 12th St',
    coordinates: {lat: 33.14797, lng: -96.59316},
    gateCode: {code: '5309#', ageMs: 22 * MINUTE_MS},
    sitePlan: 'midRise',
    notes: 'Tailgating sets off the alarm. Always enter the code.',
  },
  {
    name: 'Trailhead Hotel',
    type: 'hotel',
    street: '2480 Highway 5',
    notes: 'Opened this month.',
  },
  {
    name: 'Vista del Lago',
    type: 'apartment',
    street: '64 Lakeshore Dr',
    coordinates: {lat: 33.15603, lng: -96.62507},
    gateCode: {code: '#4096', previousCode: '#1024', ageMs: 36 * DAY_MS},
    sitePlan: 'courtyard',
    notes: 'The guard checks ID on weekends.',
  },
  {
    name: 'Willow Glen',
    type: 'apartment',
    street: '5175 Willow Glen Way',
    coordinates: {lat: 33.16416, lng: -96.59452},
    gateCode: {code: '*0911', ageMs: 13 * DAY_MS},
    sitePlan: 'garden',
    notes:
      'Building numbers are hard to see from the drive. Count from the office.',
  },
  {
    name: 'Windmill Inn',
    type: 'hotel',
    street: '3305 Prairie Ave',
    coordinates: {lat: 33.13694, lng: -96.64435},
    gateCode: {code: '', ageMs: 160 * DAY_MS},
    sitePlan: 'motorCourt',
  },
];

export function getSampleProperty(name: string): SampleProperty {
  const property = SAMPLE_PROPERTIES.find(sample => sample.name === name);
  if (property === undefined) {
    throw new Error(`No sample property is named "${name}"`);
  }
  return property;
}
