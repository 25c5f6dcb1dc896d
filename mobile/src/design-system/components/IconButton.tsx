import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { createThemedStyles, useColors } from '../theme/ThemeProvider';
import { radius } from '../tokens/layout';

interface IconButtonProps extends Omit<TouchableProps, 'style'> {
  icon: IconName;
  /** The accessible name. It is not displayed. */
  label: string;
  isOutlined?: boolean;
}

export function IconButton({ icon, label, isOutlined, ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable aria-label={label} style={[styles.base, isOutlined && styles.outlined]} {...props}>
      <Icon name={icon} color={isOutlined ? colors.text : colors.secondaryText} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: { alignItems: 'center' },
  outlined: { borderWidth: 1, borderColor: colors.outline, borderRadius: radius.pill },
}));
