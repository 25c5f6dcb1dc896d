import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text, type TextColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { createThemedStyles, useColors } from '../theme/ThemeProvider';
import { radius, spacing } from '../tokens/layout';

const LABEL_COLORS = {
  primary: 'onAction',
  secondary: 'action',
  text: 'action',
} satisfies Record<string, TextColor>;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  const iconColor = useColors()[labelColor];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || disabled}
      style={[styles.base, styles[variant], style]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={iconColor} />
      ) : (
        icon && <Icon name={icon} size={20} color={iconColor} />
      )}
      <Text variant={variant === 'primary' ? 'subheading' : 'strong'} color={labelColor}>
        {label}
      </Text>
    </Touchable>
  );
}

const pillShape = {
  borderRadius: radius.pill,
  paddingHorizontal: spacing.xl,
  paddingVertical: spacing.sm,
};

const useStyles = createThemedStyles((colors) => ({
  base: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  primary: { ...pillShape, minHeight: 56, backgroundColor: colors.action },
  secondary: { ...pillShape, borderWidth: 1, borderColor: colors.outline },
  text: { gap: spacing.xs },
}));
