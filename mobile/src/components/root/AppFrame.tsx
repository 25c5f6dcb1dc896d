import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { fontAssets, ThemeProvider } from '@/design-system';

/** What any screen needs in order to draw, including the screens for a failed start. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <StatusBar style="auto" />
          {children}
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
