import { useQuery, useQueryClient } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { useEffect } from 'react';

import { queryKeys } from './queryKeys';

/** Returns undefined until the first reading. Only an explicit `false` from the OS is offline. */
export function useIsOffline(): boolean | undefined {
  const queryClient = useQueryClient();
  const { data: state, isPending } = useQuery({
    queryKey: queryKeys.networkState,
    queryFn: () => getNetworkStateAsync(),
    // The listener can miss a change while the app is in the background.
    refetchOnWindowFocus: 'always',
  });

  useEffect(() => {
    const subscription = addNetworkStateListener((newState) =>
      queryClient.setQueryData(queryKeys.networkState, newState),
    );
    return () => subscription.remove();
  }, [queryClient]);

  if (isPending) return undefined;
  return state?.isConnected === false || state?.isInternetReachable === false;
}
