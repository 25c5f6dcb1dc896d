import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../tokens/layout';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  fills?: boolean;
}

export function Column({ gap, fills, style, ...props }: ColumnProps): ReactNode {
  return <View style={[gap && { gap: spacing[gap] }, fills && styles.fill, style]} {...props} />;
}

interface RowProps extends ColumnProps {
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Moves children to a new line when they do not fit, as with large text. */
  wraps?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wraps,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <Column
      gap={gap}
      style={[
        styles.row,
        { alignItems: align, justifyContent: justify },
        wraps && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

/** Puts its children at opposite ends of a line, or on two lines when they do not fit. */
export function SplitRow({ style, ...props }: RowProps): ReactNode {
  return <Row justify="space-between" wraps style={[styles.splitRow, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  splitRow: { rowGap: 0 },
});
