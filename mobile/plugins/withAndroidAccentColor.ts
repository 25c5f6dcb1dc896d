import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidColorsNight, withAndroidStyles } from 'expo/config-plugins';

/**
 * Gives Android's alerts and pickers the app's `primaryColor`, or `darkColor` in the dark theme.
 */
export default function withAndroidAccentColor(
  config: ExpoConfig,
  { darkColor }: { darkColor: string },
): ExpoConfig {
  const { Colors, Styles } = AndroidConfig;

  const configWithDarkColor = withAndroidColorsNight(config, (colorsConfig) => ({
    ...colorsConfig,
    modResults: Colors.assignColorValue(colorsConfig.modResults, {
      name: 'colorPrimary',
      value: darkColor,
    }),
  }));

  return withAndroidStyles(configWithDarkColor, (stylesConfig) => ({
    ...stylesConfig,
    modResults: Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    }),
  }));
}
