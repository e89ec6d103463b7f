import {createContext, useContext} from 'react';

import {type ColorScheme, getPalette, type Palette} from './palette';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export interface Theme {
  colorScheme: ColorScheme;
  palette: Palette;
}

/** For props that take a color value; views and text use class names instead. */
export function useTheme(): Theme {
  const colorScheme = useContext(ColorSchemeContext);
  return {colorScheme, palette: getPalette(colorScheme)};
}
