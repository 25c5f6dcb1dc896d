import type { ReactNode } from 'react';

import { Notice } from '@/design-system';
import { commonText } from '@/locales/en/common';

interface FailureNoticeProps {
  /** The `failure` of an `AsyncAction`. Nothing is rendered while it is null. */
  failure: { retry: () => void } | null;
  message?: string;
}

export function FailureNotice({
  failure,
  message = commonText.changeFailed,
}: FailureNoticeProps): ReactNode {
  if (!failure) return null;
  return (
    <Notice
      isError
      message={message}
      action={{ label: commonText.retry, onPress: failure.retry }}
    />
  );
}
