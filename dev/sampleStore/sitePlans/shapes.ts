/** SVG fragments from which the site plans are composed. */

export type Point = readonly [x: number, y: number];
export type Box = readonly [
  x: number,
  y: number,
  width: number,
  height: number,
];

const GATE_COLOR = '#C81E2E';
const PAVEMENT_COLOR = '#FCFCFA';
const CURB_COLOR = '#CDD6C4';

const AREA_COLORS = {
  building: {fill: '#F3DDBC', stroke: '#C9A36C', text: '#573C14'},
  office: {fill: '#D9DAF8', stroke: '#9396DC', text: '#33368C'},
  utility: {fill: '#E4E6EB', stroke: '#AEB3BF', text: '#454A57'},
  lawn: {fill: '#CFE6C0', stroke: '#A9CB97', text: '#33602A'},
  water: {fill: '#9ED6F2', stroke: '#FFFFFF', text: '#0F5272'},
};

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function getCenter([x, y, width, height]: Box): Point {
  return [x + width / 2, y + height / 2];
}

function drawRectangle([x, y, width, height]: Box, attributes: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" ${attributes}/>`;
}

function rotateFragment(
  fragment: string,
  [x, y]: Point,
  degrees: number,
): string {
  return `<g transform="rotate(${degrees} ${x} ${y})">${fragment}</g>`;
}

export function drawLabel(
  text: string,
  [x, y]: Point,
  {size = 17, color = '#454A57'} = {},
): string {
  // 0.36 em is half of Inter's cap height, which centers capitals on y.
  return `<text x="${x}" y="${y + size * 0.36}" font-size="${size}" fill="${color}" text-anchor="middle">${escapeXml(text)}</text>`;
}

export function drawFence(box: Box): string {
  return drawRectangle(
    box,
    'rx="14" fill="none" stroke="#93A588" stroke-width="2" stroke-dasharray="7 5"',
  );
}

/** Draws every curb before any pavement, so that the paths merge at junctions. */
export function drawDrives(paths: string[], width = 38): string {
  const drawStroke = (color: string, strokeWidth: number): string =>
    `<path d="${paths.join(' ')}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
  return drawStroke(CURB_COLOR, width + 4) + drawStroke(PAVEMENT_COLOR, width);
}

export function drawWalkways(paths: string[]): string {
  return `<path d="${paths.join(' ')}" fill="none" stroke="#F8F5EC" stroke-width="8" stroke-linejoin="round"/>`;
}

/** One row of stalls along the longer side of box. */
export function drawParking(box: Box): string {
  const [x, y, width, height] = box;
  const length = Math.max(width, height);
  const stallCount = Math.round(length / 15);
  const dividers = Array.from({length: stallCount - 1}, (_, index) => {
    const offset = ((index + 1) * length) / stallCount;
    return width > height
      ? `M${x + offset} ${y}v${height}`
      : `M${x} ${y + offset}h${width}`;
  });
  return (
    drawRectangle(
      box,
      `fill="#F1F2F0" stroke="${CURB_COLOR}" stroke-width="1.5"`,
    ) + `<path d="${dividers.join('')}" stroke="#C8CCD3" stroke-width="1.5"/>`
  );
}

export function drawStreet(name: string, box: Box): string {
  const [, , width, height] = box;
  const [x, y] = getCenter(box);
  const halfLength = Math.max(width, height) / 2;
  const labelHalfLength = name.length * 7 + 24;
  const centerLine = `<path d="M${x - labelHalfLength} ${y}H${x - halfLength}M${x + labelHalfLength} ${y}H${x + halfLength}" stroke="#FFFFFF" stroke-width="2.5" stroke-dasharray="18 14"/>`;
  const label = drawLabel(name.toUpperCase(), [x, y], {
    size: 20,
    color: '#383C48',
  });
  return (
    drawRectangle(box, 'fill="#C9CDD7"') +
    rotateFragment(centerLine + label, [x, y], width > height ? 0 : -90)
  );
}

export function drawBuilding(
  label: string,
  box: Box,
  {units = '', degrees = 0} = {},
): string {
  const {fill, stroke, text} = AREA_COLORS.building;
  const [x, y, width, height] = box;
  const [centerX, centerY] = getCenter(box);
  const outline =
    drawRectangle(
      [x + 3, y + 4, width, height],
      'rx="6" fill="#3C4A30" opacity="0.13"',
    ) +
    drawRectangle(
      box,
      `rx="6" fill="${fill}" stroke="${stroke}" stroke-width="2"`,
    );
  return (
    rotateFragment(outline, [centerX, centerY], degrees) +
    drawLabel(label, [centerX, units ? centerY - 9 : centerY], {
      size: label.length > 2 ? 21 : 28,
      color: text,
    }) +
    drawLabel(units, [centerX, centerY + 16], {size: 13, color: '#7A5A28'})
  );
}

export function drawArea(
  kind: keyof typeof AREA_COLORS,
  label: string,
  box: Box,
): string {
  const {fill, stroke, text} = AREA_COLORS[kind];
  const [, , width, height] = box;
  const isWater = kind === 'water';
  const radius = isWater ? Math.min(width, height) / 2.4 : 6;
  return (
    drawRectangle(
      box,
      `rx="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="${isWater ? 5 : 2}"`,
    ) +
    drawLabel(label, getCenter(box), {size: height < 40 ? 14 : 18, color: text})
  );
}

export function drawTrees(points: Point[]): string {
  return points
    .map(([x, y], index) => {
      const radius = 11 + (index % 3) * 2;
      return `<circle cx="${x}" cy="${y}" r="${radius}" fill="#AED09B"/><circle cx="${x - 2}" cy="${y - 2}" r="${radius - 5}" fill="#C0DCAF"/>`;
    })
    .join('');
}

/** A barrier across a drive; degrees is 90 for a drive that runs east to west. */
export function drawGate(
  label: string,
  [x, y]: Point,
  labelPoint: Point,
  degrees = 0,
): string {
  const barrier = drawRectangle(
    [x - 28, y - 4, 56, 8],
    `rx="4" fill="${GATE_COLOR}"`,
  );
  return (
    rotateFragment(barrier, [x, y], degrees) +
    drawLabel(label, labelPoint, {size: 18, color: GATE_COLOR})
  );
}

export function drawNorthArrow([x, y]: Point): string {
  return (
    `<circle cx="${x}" cy="${y}" r="19" fill="#FFFFFF" stroke="${CURB_COLOR}" stroke-width="1.5"/>` +
    `<path d="M${x} ${y - 14}l6 11h-12z" fill="${GATE_COLOR}"/>` +
    drawLabel('N', [x, y + 6], {size: 13})
  );
}
