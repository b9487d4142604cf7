import { createContext, useContext } from 'react';
import palettes from './palettes.json';

export type ColorScheme = keyof typeof palettes;
export type ColorToken = keyof typeof palettes.dark;
export type Palette = Record<ColorToken, string>;

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Returns the current colors, for props that cannot take a class. */
export function usePalette(): Palette {
  return palettes[useThemeScheme()];
}
