import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Caption } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useColors } from '../theme/ThemeProvider';
import { radius, spacing } from '../tokens/layout';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  icon?: IconName;
  /** An error is tinted red and announced to screen readers. */
  isError?: boolean;
  action?: LabelledAction;
}

export function Notice({ message, icon = 'info', isError, action }: NoticeProps): ReactNode {
  const colors = useColors();
  const { fill, text } = isError
    ? colors.status.negative
    : { fill: colors.selectedFill, text: colors.text };
  useAnnouncement(isError ? message : undefined);

  return (
    <Row
      align="flex-start"
      style={[styles.notice, action && styles.withAction, { backgroundColor: fill }]}
    >
      <Icon name={isError ? 'error' : icon} size={18} color={text} />
      <Column fills>
        <Caption role={isError ? 'alert' : undefined} style={{ color: text }}>
          {message}
        </Caption>
        {action && <Button variant="text" style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.notice },
  withAction: { paddingBottom: 0 },
  action: { alignSelf: 'flex-start' },
});
