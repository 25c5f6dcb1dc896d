import type { ReactNode } from 'react';

import { Row } from './Layout';
import type { LabelledAction } from './Notice';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { createThemedStyles } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, OVERLAY_SHADOW, radius, spacing } from '../tokens/layout';

export interface ToastProps {
  message: string;
  action?: LabelledAction;
}

export function Toast({ message, action }: ToastProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <Row gap="md" justify="space-between" style={styles.toast}>
      <Text role="alert" style={[styles.text, styles.message]}>
        {message}
      </Text>
      {action && (
        <Touchable ignoresSecondTap aria-label={action.label} onPress={action.onPress}>
          <Text variant="strong" style={[styles.text, styles.action]}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.notice,
    backgroundColor: colors.text,
    boxShadow: OVERLAY_SHADOW,
  },
  text: { color: colors.background },
  message: { paddingVertical: spacing.md },
  action: { textDecorationLine: 'underline', textAlign: 'right' },
}));
