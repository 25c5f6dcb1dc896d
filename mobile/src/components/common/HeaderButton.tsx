import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE, spacing, Text, Touchable } from '@/design-system';

/** A text button for the navigation bar, which on iOS is shorter than the minimum touch size. */
export function HeaderButton({
  label,
  ...props
}: ComponentProps<typeof Touchable> & { label: string }): ReactNode {
  return (
    <Touchable aria-label={label} hitSlop={spacing.sm} style={styles.button} {...props}>
      <Text
        variant="strong"
        color="action"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 36, maxWidth: 120, paddingHorizontal: spacing.lg },
});
