import { createContext, use } from 'react';

import { type Colors, type ColorScheme, PALETTES } from './palette';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** For props that take a color value, as in SVG. Views and text use classes such as `bg-card`. */
export function useColors(): Colors {
  return PALETTES[use(ColorSchemeContext)];
}
