import type { TextStyle } from 'react-native';
import { create } from 'zustand';

import { LINE_HEIGHT } from './tokens';

const DEFAULT_REM = 16;

function measureScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_REM;
}

/** A browser's text size setting is its root font size. */
export const useFontScale: () => number = create<number>((set) => {
  // No event reports a change of that size, but an element 1rem wide resizes with it.
  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.cssText = 'position:fixed;width:1rem';
  new ResizeObserver(() => set(measureScale(), true)).observe(probe);
  return measureScale();
});

/** React Native's types know only numbers, which the web build would write as fixed pixels. */
export function textSize({ size, maxScale }: { size: number; maxScale: number }): TextStyle {
  return {
    fontSize: `min(${size / DEFAULT_REM}rem, ${size * maxScale}px)`,
    lineHeight: String(LINE_HEIGHT),
  } as unknown as TextStyle;
}
