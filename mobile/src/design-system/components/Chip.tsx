import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { createThemedStyles, useColors } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../tokens/layout';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  numberOfLines?: number;
}

export function Chip({
  label,
  icon,
  isSelected,
  numberOfLines,
  role = 'button',
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = isSelected ? 'action' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      {...props}
    >
      <Row gap="xs" justify="center" style={[styles.shape, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={colors[color]} />}
        <Text variant="strong" color={color} numberOfLines={numberOfLines}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** Lays out chips on as many lines as they need. */
export function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Row wraps role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The visible shape is shorter than its touch target by the two margins.
  shape: {
    minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: {
    paddingHorizontal: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.action,
    backgroundColor: colors.selectedFill,
  },
  group: { rowGap: 0 },
}));
