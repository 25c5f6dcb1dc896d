import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Label } from './Text';
import { useColors } from '../theme/ThemeProvider';
import type { Status } from '../tokens/colors';
import { radius, spacing } from '../tokens/layout';

interface BadgeProps {
  label: string;
  icon: IconName;
  status: Status;
}

export function Badge({ label, icon, status }: BadgeProps): ReactNode {
  const { fill, text } = useColors().status[status];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: fill }]}>
      <Icon name={icon} size={14} color={text} />
      <Label style={{ color: text }}>{label}</Label>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 24, paddingHorizontal: spacing.sm, borderRadius: radius.pill },
});
