import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 325;

/** True when few characters fit beside reservedWidth: on a small phone, or with large text. */
export function useIsNarrowLayout(reservedWidth = 0): boolean {
  const { width, fontScale } = useWindowDimensions();
  return (width - reservedWidth) / fontScale < MIN_REGULAR_WIDTH;
}
