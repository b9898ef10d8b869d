import { type TextStyle, useWindowDimensions } from 'react-native';

import { LINE_HEIGHT } from './tokens';

/** How much the user has enlarged text: up to 3.6 on iOS and 2 on Android. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** The system scales this, up to the text's `maxFontSizeMultiplier`. */
export function textSize({ size }: { size: number; maxScale: number }): TextStyle {
  return { fontSize: size, lineHeight: size * LINE_HEIGHT };
}
