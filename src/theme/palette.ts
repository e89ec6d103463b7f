import palettes from './colors.json';

export type ColorScheme = keyof typeof palettes;
export type Palette = (typeof palettes)[ColorScheme];
export type ColorName = keyof Palette;

export function getPalette(colorScheme: ColorScheme): Palette {
  return palettes[colorScheme];
}

/** Shadow of controls that float over content. */
export const FLOATING_SHADOW = {boxShadow: '0 6px 18px rgba(0, 0, 0, 0.24)'};
