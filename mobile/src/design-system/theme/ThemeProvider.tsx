import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from '../tokens/colors';

const ColorsContext = createContext(lightColors);

/** Provides the colors of the system's light or dark appearance. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Builds a style sheet once for each theme, and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useColors() === darkColors ? darkStyles : lightStyles;
  };
}
