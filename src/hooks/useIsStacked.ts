import { useWindowDimensions } from 'react-native';

/** Window width, in points at the default text size, below which rows stack vertically. */
const MIN_ROW_WIDTH = 300;

export function useIsStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
