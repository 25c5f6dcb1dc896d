import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { EmptyState, Screen, useAnnouncement } from '@/design-system';
import { commonText } from '@/locales/en/common';
import { rootText } from '@/locales/en/root';

import { AppFrame } from './AppFrame';

interface RetryProps {
  retry: () => unknown;
}

function ErrorScreen({
  title,
  message,
  retry,
}: RetryProps & { title: string; message: string }): ReactNode {
  useEffect(hideSplashScreen, []);
  useAnnouncement(title);
  return (
    <Screen hasHeader={false}>
      <EmptyState
        icon="error"
        title={title}
        message={message}
        action={{ label: commonText.retry, onPress: retry }}
      />
    </Screen>
  );
}

export function DatabaseErrorScreen({ retry }: RetryProps): ReactNode {
  return (
    <ErrorScreen
      title={rootText.databaseErrorTitle}
      message={rootText.databaseErrorMessage}
      retry={retry}
    />
  );
}

/** The router renders this in place of the root layout, so outside `AppProviders`. */
export function CrashScreen({ retry }: RetryProps): ReactNode {
  return (
    <AppFrame>
      <ErrorScreen title={rootText.crashTitle} message={rootText.crashMessage} retry={retry} />
    </AppFrame>
  );
}
