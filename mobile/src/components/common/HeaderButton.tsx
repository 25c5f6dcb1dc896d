import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, spacing } from '@/design-system';

/** A text button for the navigation bar, which on iOS is shorter than the minimum touch size. */
export function HeaderButton(props: ComponentProps<typeof Button>): ReactNode {
  return <Button variant="text" hitSlop={spacing.sm} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({ button: { minHeight: 36, paddingHorizontal: spacing.lg } });
