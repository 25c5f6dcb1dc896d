import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState } from 'react';

import { commonText } from '@/locales/en/common';
import { useServices } from '@/providers/ServicesContext';

import { useCloseScreen } from './useCloseScreen';

interface DiscardGuard {
  /** Leaves the screen without asking, for Save and Cancel. */
  close: () => void;
  isClosing: boolean;
}

/** While `hasChanges` is true, asks before Back or a swipe leaves the screen. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const { requestConfirmation } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const closeScreen = useCloseScreen();
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasChanges && !isClosing, ({ data }) => {
    void requestConfirmation({ ...commonText.discardDialog, isDestructive: true }).then(
      (isConfirmed) => {
        if (isConfirmed) navigation.dispatch(data.action);
      },
    );
  });

  // Navigates from an effect, because the guard is disabled only by the next render.
  useEffect(() => {
    if (isClosing && isFocused) closeScreen();
  }, [isClosing, isFocused, closeScreen]);

  return { close: useCallback(() => setIsClosing(true), []), isClosing };
}
