import { useWindowDimensions } from 'react-native';

import { useFontScale } from './text-size';

/** Whether text is so large that rows should become columns. A narrow phone gets there sooner. */
export function useStacked(): boolean {
  const { width } = useWindowDimensions();
  return useFontScale() >= (width < 375 ? 1.1 : 1.4);
}
