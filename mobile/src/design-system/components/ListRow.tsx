import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Caption, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useColors } from '../theme/ThemeProvider';
import { spacing } from '../tokens/layout';

interface ListRowProps extends TouchableProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** The element at the end of the row. Defaults to a chevron. */
  accessory?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  description,
  icon,
  accessory = <Icon name="forward" />,
  isDestructive,
  style,
  ...props
}: ListRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={description ? `${title}, ${description}` : title}
      style={[styles.row, style]}
      {...props}
    >
      {icon && <Icon name={icon} color={isDestructive ? colors.error : colors.action} />}
      <Column fills>
        <Text variant="strong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {description ? <Caption>{description}</Caption> : null}
      </Column>
      {accessory}
    </Touchable>
  );
}

export function RadioRow({
  isSelected,
  ...props
}: ListRowProps & { isSelected: boolean }): ReactNode {
  const colors = useColors();
  const indicator = isSelected ? (
    <Icon name="selected" color={colors.action} />
  ) : (
    <Icon name="unselected" />
  );
  return <ListRow role="radio" aria-checked={isSelected} accessory={indicator} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
});
