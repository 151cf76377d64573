import { useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

/** The current palette, for what a class cannot colour: SVG, Mapbox and native controls. */
export function useColors(): Palette {
  return useIsDarkTheme() ? DARK_PALETTE : LIGHT_PALETTE;
}
