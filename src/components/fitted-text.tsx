import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, useWindowDimensions } from 'react-native';

import { useFonts } from '@/theme/fonts';
import { useFontScale } from '@/theme/text-size';
import { MAX_CONTENT_WIDTH, space } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

/** The widths of Figtree Bold's characters, in ems, rounded up. Its tabular digits are all alike. */
function ems(text: string): number {
  return Array.from(text).reduce(
    (sum, character) => sum + (' .,:l'.includes(character) ? 0.28 : character === 'm' ? 0.9 : 0.64),
    0,
  );
}

/** The width inside a card that spans the screen. */
export function useCardWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 4 * space.lg;
}

export interface Fit {
  fontSize: number;
  lineHeight?: number;
}

/**
 * The size at which `text` stays on one line of `width`. The line's height does not depend on
 * the text, so a longer figure never wraps and never moves what is under it.
 */
export function useFit(text: string, width: number, size: number, maxScale: number): Fit {
  const wanted = size * Math.min(useFontScale(), maxScale);
  return {
    fontSize: Math.min(wanted, Math.floor(width / ems(text))),
    lineHeight: Math.ceil(wanted * 1.2),
  };
}

/** A bold figure at a size from `useFit`, which has already allowed for the user's text size. */
export function FittedText({ fit, ...props }: TextProps & { fit: Fit }): ReactElement {
  const color = useColors().text;
  return (
    <Text
      {...props}
      allowFontScaling={false}
      style={[useFonts().bold, styles.figure, fit, { color }]}
    />
  );
}

const styles = StyleSheet.create({ figure: { fontVariant: ['tabular-nums'] } });
