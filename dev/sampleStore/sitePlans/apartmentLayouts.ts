import {
  drawArea,
  drawBuilding,
  drawDrives,
  drawFence,
  drawGate,
  drawNorthArrow,
  drawParking,
  drawStreet,
  drawTrees,
  drawWalkways,
} from './shapes';
import type {SitePlanLayout} from './SitePlanLayout';

/** Eight buildings on a loop, with the pool and the office inside it. */
export const courtyardLayout: SitePlanLayout = {
  width: 800,
  height: 600,
  draw: ({streetName, hasGate}) => [
    drawFence([16, 16, 768, 494]),
    drawDrives([
      'M230 170H570Q610 170 610 210V415Q610 455 570 455H230Q190 455 190 415V210Q190 170 230 170',
      'M400 455V550',
    ]),
    drawParking([230, 129, 340, 21]),
    drawParking([149, 215, 21, 195]),
    drawParking([630, 215, 21, 195]),
    drawWalkways(['M400 191V434', 'M211 312H589']),
    drawBuilding('1', [96, 40, 170, 72], {units: '101–124'}),
    drawBuilding('2', [290, 40, 170, 72], {units: '201–224'}),
    drawBuilding('3', [484, 40, 170, 72], {units: '301–324'}),
    drawBuilding('4', [672, 128, 90, 160], {units: '401–424'}),
    drawBuilding('5', [672, 308, 90, 160], {units: '501–524'}),
    drawBuilding('6', [40, 200, 90, 224], {units: '601–632'}),
    drawBuilding('7', [238, 214, 140, 78], {units: '701–716'}),
    drawBuilding('8', [238, 332, 140, 78], {units: '801–816'}),
    drawArea('water', 'POOL', [424, 214, 140, 78]),
    drawArea('office', 'OFFICE', [424, 332, 140, 78]),
    drawArea('utility', 'MAIL', [50, 458, 70, 30]),
    drawTrees([
      [52, 56],
      [56, 104],
      [70, 158],
      [108, 146],
      [148, 478],
      [690, 88],
      [646, 484],
    ]),
    drawStreet(streetName, [0, 540, 800, 60]),
    hasGate ? drawGate('GATE', [400, 510], [464, 494]) : '',
    drawNorthArrow([746, 54]),
  ],
};

const GARDEN_ROW_TOPS = [38, 198, 276, 436];
const GARDEN_COLUMN_LEFTS = [236, 380, 524];

/** Twelve buildings in four rows, with separate entry and exit gates on the west. */
export const gardenLayout: SitePlanLayout = {
  width: 800,
  height: 600,
  draw: ({streetName, hasGate}) => [
    drawFence([88, 16, 696, 568]),
    drawDrives(['M40 149H660Q700 149 700 189V347Q700 387 660 387H40'], 34),
    ...[110, 167, 348, 405].map(y => drawParking([236, y, 414, 21])),
    drawWalkways([
      'M371 188V348',
      'M515 188V348',
      'M371 426V540H226',
      'M515 426V520',
    ]),
    ...GARDEN_ROW_TOPS.flatMap((y, rowIndex) =>
      GARDEN_COLUMN_LEFTS.map((x, columnIndex) =>
        drawBuilding(String(rowIndex * 3 + columnIndex + 1), [x, y, 126, 62]),
      ),
    ),
    drawArea('office', 'OFFICE', [108, 436, 108, 62]),
    drawArea('water', 'POOL', [112, 512, 116, 58]),
    drawArea('utility', 'LAUNDRY', [108, 240, 108, 56]),
    drawArea('lawn', 'DOG PARK', [440, 518, 150, 50]),
    drawTrees([
      [124, 52],
      [164, 66],
      [200, 46],
      [690, 70],
      [752, 150],
      [754, 230],
      [750, 310],
      [746, 420],
      [690, 470],
      [272, 562],
      [326, 564],
      [630, 546],
    ]),
    drawStreet(streetName, [0, 0, 60, 600]),
    hasGate ? drawGate('MAIN GATE', [88, 387], [154, 350], 90) : '',
    hasGate ? drawGate('EXIT ONLY', [88, 149], [152, 186], 90) : '',
    drawNorthArrow([746, 54]),
  ],
};

/** Lettered buildings on a winding drive that ends in two turnarounds. */
export const culDeSacLayout: SitePlanLayout = {
  width: 800,
  height: 600,
  draw: ({streetName, hasGate}) => [
    drawFence([16, 88, 768, 496]),
    drawDrives([
      'M190 40V190C190 290 280 320 380 305S540 240 596 248a32 32 0 1 1 0 1',
      'M300 306C320 380 300 430 250 454a32 32 0 1 0 .5 1',
    ]),
    drawParking([210, 138, 21, 60]),
    drawWalkways(['M420 316C432 370 410 420 470 470']),
    drawArea('water', 'POND', [450, 452, 190, 104]),
    drawArea('office', 'OFFICE', [246, 112, 110, 62]),
    drawArea('water', 'POOL', [374, 112, 100, 58]),
    drawBuilding('A', [48, 150, 96, 120], {degrees: -6}),
    drawBuilding('B', [108, 310, 130, 66], {degrees: 32}),
    drawBuilding('C', [52, 420, 96, 120], {degrees: -12}),
    drawBuilding('D', [276, 478, 130, 70], {degrees: -24}),
    drawBuilding('E', [286, 198, 130, 62], {degrees: -6}),
    drawBuilding('F', [500, 132, 136, 62], {degrees: -6}),
    drawBuilding('G', [690, 180, 74, 136], {degrees: 4}),
    drawBuilding('H', [596, 336, 136, 66], {degrees: -10}),
    drawBuilding('J', [446, 322, 120, 66], {degrees: -18}),
    drawTrees([
      [50, 118],
      [52, 320],
      [62, 366],
      [374, 364],
      [450, 216],
      [672, 126],
      [680, 450],
      [730, 440],
      [200, 550],
      [242, 556],
      [430, 562],
      [474, 426],
    ]),
    drawStreet(streetName, [0, 0, 800, 60]),
    hasGate ? drawGate('GATE', [190, 88], [132, 110]) : '',
    drawNorthArrow([746, 126]),
  ],
};

/** Five wings around a courtyard, beside a parking garage. Portrait. */
export const midRiseLayout: SitePlanLayout = {
  width: 600,
  height: 760,
  draw: ({streetName, hasGate}) => [
    drawDrives(
      ['M520 720V160', 'M130 720V690Q130 655 165 655H305Q340 655 340 690V720'],
      36,
    ),
    drawWalkways(['M235 250V636', 'M120 380H500']),
    drawArea('utility', 'GARAGE', [330, 30, 240, 130]),
    drawParking([540, 200, 24, 390]),
    drawArea('lawn', 'DOG RUN', [40, 40, 170, 70]),
    drawBuilding('3', [40, 180, 400, 76], {units: '140–159 · Elevator B'}),
    drawBuilding('2', [40, 268, 96, 250], {units: '120–139'}),
    drawBuilding('4', [344, 268, 96, 250], {units: '160–179'}),
    drawBuilding('1', [40, 530, 116, 80], {units: '101–119'}),
    drawBuilding('5', [324, 530, 116, 80], {units: '180–199'}),
    drawArea('office', 'LOBBY', [168, 530, 144, 80]),
    drawArea('water', 'POOL', [170, 286, 130, 70]),
    drawArea('office', 'OFFICE', [178, 440, 114, 56]),
    drawTrees([
      [172, 408],
      [304, 408],
      [250, 70],
      [286, 116],
      [70, 144],
      [130, 142],
      [470, 300],
      [470, 460],
      [60, 660],
      [400, 654],
    ]),
    drawStreet(streetName, [0, 700, 600, 60]),
    hasGate ? drawGate('GATE', [520, 636], [462, 636]) : '',
    drawNorthArrow([284, 44]),
  ],
};
