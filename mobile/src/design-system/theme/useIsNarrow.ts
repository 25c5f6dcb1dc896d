import { useWindowDimensions } from 'react-native';

/** Whether the window, in units of the user's text size, is narrower than `minWidth` points. */
export function useIsNarrow(minWidth = 300): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
