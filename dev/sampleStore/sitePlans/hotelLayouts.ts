import {
  drawArea,
  drawBuilding,
  drawDrives,
  drawGate,
  drawLabel,
  drawNorthArrow,
  drawParking,
  drawStreet,
  drawTrees,
  drawWalkways,
} from './shapes';
import type {SitePlanLayout} from './SitePlanLayout';

/** Two wings joined at a lobby, inside a ring of parking. */
export const wingedHotelLayout: SitePlanLayout = {
  width: 800,
  height: 600,
  draw: ({streetName, hasGate}) => [
    drawDrives([
      'M110 80H670Q710 80 710 120V410Q710 450 670 450H110Q70 450 70 410V120Q70 80 110 80',
      'M230 450V550',
    ]),
    drawParking([110, 36, 560, 24]),
    drawParking([730, 120, 24, 290]),
    drawParking([26, 120, 24, 290]),
    drawParking([380, 470, 290, 24]),
    drawWalkways(['M196 400V430', 'M270 270H660', 'M560 100V270']),
    drawBuilding('WING A', [120, 124, 140, 176], {units: 'Rooms 101–320'}),
    drawBuilding('WING B', [284, 312, 376, 92], {units: 'Rooms 121–348'}),
    drawArea('office', 'LOBBY', [120, 312, 152, 92]),
    drawArea('water', 'POOL', [310, 140, 190, 100]),
    drawArea('utility', 'OFFICE', [576, 132, 92, 60]),
    drawLabel('DROP-OFF', [150, 450], {size: 14}),
    drawTrees([
      [530, 136],
      [526, 220],
      [604, 230],
      [648, 226],
      [50, 500],
      [110, 504],
      [720, 496],
      [36, 44],
    ]),
    drawStreet(streetName, [0, 540, 800, 60]),
    hasGate ? drawGate('GATE', [230, 504], [294, 504]) : '',
    drawNorthArrow([750, 48]),
  ],
};

/** Three room blocks that open onto a central parking court. */
export const motorCourtLayout: SitePlanLayout = {
  width: 800,
  height: 600,
  draw: ({streetName, hasGate}) => [
    drawDrives(
      [
        'M760 400H240Q210 400 210 370V220Q210 190 240 190H540Q570 190 570 220V400',
      ],
      42,
    ),
    drawParking([236, 144, 310, 24]),
    drawParking([164, 220, 24, 150]),
    drawParking([236, 422, 280, 24]),
    drawBuilding('1', [170, 44, 440, 80], {units: 'Rooms 101–118, 201–218'}),
    drawBuilding('2', [40, 150, 104, 290], {units: '119–130'}),
    drawBuilding('3', [170, 466, 340, 80], {units: 'Rooms 131–144, 231–244'}),
    drawArea('office', 'OFFICE', [608, 232, 116, 88]),
    drawArea('water', 'POOL', [300, 248, 180, 94]),
    drawArea('utility', 'ICE', [70, 76, 70, 36]),
    drawTrees([
      [262, 256],
      [262, 336],
      [516, 256],
      [516, 336],
      [650, 170],
      [570, 490],
      [620, 540],
      [66, 490],
      [114, 530],
      [50, 556],
    ]),
    drawStreet(streetName, [740, 0, 60, 600]),
    hasGate ? drawGate('GATE', [690, 400], [690, 352], 90) : '',
    drawNorthArrow([690, 54]),
  ],
};
