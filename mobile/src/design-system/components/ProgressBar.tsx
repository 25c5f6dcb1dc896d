import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, SplitRow } from './Layout';
import { Caption, Label } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { createThemedStyles } from '../theme/ThemeProvider';
import { radius, spacing } from '../tokens/layout';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  useAnnouncement(label);
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <SplitRow>
        <Label>{label}</Label>
        <Caption>{percentage}%</Caption>
      </SplitRow>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percentage}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.divider, overflow: 'hidden' },
  bar: { height: spacing.sm, backgroundColor: colors.action },
}));
