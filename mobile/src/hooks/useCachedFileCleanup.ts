import { useEffect } from 'react';

import { useServices } from '@/providers/ServicesContext';

/**
 * Deletes earlier exports at launch. Right after a share, another app may still be reading them.
 */
export function useCachedFileCleanup(): void {
  const { fileSharing } = useServices();
  useEffect(() => {
    try {
      fileSharing.deleteCachedFiles();
    } catch {
      // A leftover file must not keep the user from the log. The next launch tries again.
    }
  }, [fileSharing]);
}
