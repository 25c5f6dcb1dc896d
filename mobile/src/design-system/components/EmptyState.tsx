import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { LabelledAction } from './Notice';
import { Heading, Text } from './Text';
import { createThemedStyles, useColors } from '../theme/ThemeProvider';
import { radius, spacing } from '../tokens/layout';

interface EmptyStateProps {
  icon: IconName;
  title?: string;
  message: string;
  action?: LabelledAction;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} color={colors.action} />
      </View>
      {title !== undefined && <Heading style={styles.text}>{title}</Heading>}
      <Text color="secondaryText" style={styles.text}>
        {message}
      </Text>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  iconCircle: {
    padding: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.selectedFill,
  },
  text: { textAlign: 'center' },
}));
