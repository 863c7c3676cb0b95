import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 325;

/** True when a line holds few characters: on a small phone, or with large text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
