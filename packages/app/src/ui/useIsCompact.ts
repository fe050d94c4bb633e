import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 310;

/** Whether the screen is too narrow, at the user's text size, for two columns of text. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
