import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState, Screen } from '@/design-system';
import { useActiveEnzyme } from '@/hooks/useEnzymes';
import { rootText } from '@/locales/en/root';

export function NotFoundScreen({
  message = rootText.notFoundMessage,
}: {
  message?: string;
}): ReactNode {
  const startPath = useActiveEnzyme() ? '/' : '/setup';
  return (
    <Screen>
      <EmptyState
        icon="search"
        message={message}
        action={{ label: rootText.goHome, onPress: () => router.dismissTo(startPath) }}
      />
    </Screen>
  );
}
