import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Caption } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useColors } from '../theme/ThemeProvider';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const colors = useColors();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="error" size={18} color={colors.error} />
      <Caption role="alert" color="error">
        {message}
      </Caption>
    </Row>
  );
}
