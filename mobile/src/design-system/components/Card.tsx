import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/ThemeProvider';
import { radius, spacing } from '../tokens/layout';

interface CardProps extends ViewProps {
  isHighlighted?: boolean;
}

export function Card({ isHighlighted, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.surface, styles.card, isHighlighted && styles.highlighted, style]}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card whose children are rows, with a divider between each two. */
export function ListCard({ children, ...props }: Omit<ViewProps, 'style'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.top, styles.bottom]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

interface ListCardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive segments look like one `ListCard`. */
export function ListCardSegment({ isFirst, isLast, children }: ListCardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.surface, isFirst && styles.top, isLast && styles.bottom]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  card: { gap: spacing.md, paddingVertical: spacing.lg, borderRadius: radius.card },
  highlighted: { backgroundColor: colors.selectedFill },
  top: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  bottom: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, backgroundColor: colors.divider },
}));
