import { useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that pops the current screen. A second call does not pop another. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
