import {getPalette} from './palette';

const MIN_CONTRAST_RATIO = 4.5;

const BACKGROUNDS = ['background', 'surface', 'surfaceElevated'];
const COLOR_PAIRS = [
  ...[
    'foreground',
    'foregroundSecondary',
    'primaryText',
    'warningText',
    'dangerText',
  ].flatMap(text => BACKGROUNDS.map(background => [text, background])),
  ...['primary', 'hotel', 'success', 'warning', 'danger'].map(tone => [
    `${tone}Text`,
    `${tone}Subtle`,
  ]),
  ['onPrimary', 'primary'],
  ['codeText', 'codeSurface'],
  ['codeTextSecondary', 'codeSurface'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s palette', colorScheme => {
  const palette = getPalette(colorScheme);

  it.each(COLOR_PAIRS)('meets WCAG AA for %s on %s', (text, background) => {
    expect(
      getContrastRatio(palette[text], palette[background]),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
