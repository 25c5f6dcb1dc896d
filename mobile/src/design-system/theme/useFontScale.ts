import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../tokens/typography';

/** Returns the factor by which text is enlarged, for a size that must grow with it. */
export function useFontScale(maxFontScale = MAX_FONT_SCALE): number {
  return Math.min(useWindowDimensions().fontScale, maxFontScale);
}

/** Whether the window, in units of the user's text size, is narrower than `minWidth` points. */
export function useIsNarrow(minWidth = 300): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
