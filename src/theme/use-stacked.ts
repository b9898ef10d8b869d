import { useFontScale } from './text-size';
import { STACK_FROM_SCALE } from './tokens';

/** Whether text is so large that rows should become columns. */
export function useStacked(): boolean {
  return useFontScale() >= STACK_FROM_SCALE;
}
