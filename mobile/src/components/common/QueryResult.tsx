import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyState, spacing, useAnnouncement, useColors } from '@/design-system';
import { commonText } from '@/locales/en/common';

export function LoadingIndicator(): ReactNode {
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={commonText.loading}
      color={colors.action}
      style={styles.indicator}
    />
  );
}

export function LoadError({ onRetry }: { onRetry: () => unknown }): ReactNode {
  useAnnouncement(commonText.loadFailed);
  return (
    <EmptyState
      icon="error"
      message={commonText.loadFailed}
      action={{ label: commonText.retry, onPress: onRetry }}
    />
  );
}

interface QueryResultProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a database query's data, or else its loading or error state. */
export function QueryResult<Data>({ query, children }: QueryResultProps<Data>): ReactNode {
  if (query.isPending) return <LoadingIndicator />;
  if (query.isError) return <LoadError onRetry={query.refetch} />;
  return children(query.data);
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: spacing.xl } });
