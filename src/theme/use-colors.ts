import { useTheme } from 'expo-router';

import { type Colors, palettes } from './colors';

export function useColors(): Colors {
  return useTheme().dark ? palettes.dark : palettes.light;
}
