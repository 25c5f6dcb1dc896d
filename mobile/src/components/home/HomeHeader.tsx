import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Caption,
  Heading,
  Icon,
  MAX_BAR_FONT_SCALE,
  Row,
  spacing,
  SplitRow,
  Touchable,
} from '@/design-system';
import { commonText } from '@/locales/en/common';
import { educationText } from '@/locales/en/education';
import { reviewText } from '@/locales/en/review';
import { settingsText } from '@/locales/en/settings';

const DESTINATIONS = [
  { route: 'review', icon: 'chart', label: reviewText.title },
  { route: 'education', icon: 'education', label: educationText.title },
  { route: 'settings', icon: 'settings', label: settingsText.title },
] as const;

export function HomeHeader(): ReactNode {
  return (
    <SplitRow style={styles.header}>
      <Heading variant="heading" color="action" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {commonText.appName}
      </Heading>
      <Row>
        {DESTINATIONS.map(({ route, icon, label }) => (
          <Touchable
            key={route}
            aria-label={label}
            onPress={() => router.navigate(`/${route}`)}
            style={styles.destination}
            testID={`home-${route}`}
          >
            <Icon name={icon} />
            <Caption maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
              {label}
            </Caption>
          </Touchable>
        ))}
      </Row>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    columnGap: 0,
  },
  destination: { alignItems: 'center' },
  label: { fontSize: 12 },
});
