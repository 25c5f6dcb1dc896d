import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { fontFamily, typography, useColors } from '@/design-system';
import { commonText } from '@/locales/en/common';

/** The app's one native stack, in the current theme. */
export function ThemedStack({ children }: PropsWithChildren): ReactNode {
  const { action, background, divider, error, text } = useColors();
  const theme = {
    dark: useColorScheme() === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: action,
      background,
      card: background,
      text,
      border: divider,
      notification: error,
    },
  };

  useEffect(hideSplashScreen, []);
  // The root view shows at the edges of a screen during a transition.
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <ThemeProvider value={theme}>
      <Stack
        screenOptions={{
          headerBackTitle: commonText.back,
          headerBackTitleStyle: { fontFamily: fontFamily.semibold },
          headerShadowVisible: false,
          headerTintColor: action,
          headerTitleAlign: 'center',
          headerTitleStyle: {
            color: text,
            fontFamily: fontFamily.semibold,
            fontSize: typography.subheading.fontSize,
          },
        }}
      >
        {children}
      </Stack>
    </ThemeProvider>
  );
}
