import { useWindowDimensions } from 'react-native';

import { useFontScale } from './text-size';
import { MAX_CONTENT_WIDTH, space } from './tokens';

/** The widths of Figtree Bold's characters, in ems, rounded up. Its tabular digits are all alike. */
const EMS: Record<string, number> = { ' ': 0.28, '.': 0.28, ',': 0.28, ':': 0.28, l: 0.28, m: 0.9 };
const DIGIT_EMS = 0.64;

/** The width inside a card that spans the screen. */
export function useCardWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 4 * space.lg;
}

interface Line {
  /** The same whatever the text, so a longer figure never moves what is under it. */
  lineHeight: number;
  /** The font size at which the text stays on one line. */
  fit: (text: string) => number;
}

/** A line of figures at `size` times the user's text scale, or smaller where `width` demands it. */
export function useLine(width: number, size: number, maxScale: number): Line {
  const wanted = size * Math.min(useFontScale(), maxScale);
  return {
    lineHeight: Math.ceil(wanted * 1.2),
    fit(text) {
      const ems = Array.from(text).reduce((sum, letter) => sum + (EMS[letter] ?? DIGIT_EMS), 0);
      return Math.min(wanted, Math.floor(width / ems));
    },
  };
}
