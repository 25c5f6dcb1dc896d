import { useState } from 'react';

import type { ProgressCallback } from '@/domain/backup/backupFormat';

/**
 * Returns the last reported fraction, and a callback that yields so that the screen can draw it.
 */
export function useProgress(): [number, ProgressCallback] {
  const [progress, setProgress] = useState(0);

  async function reportProgress(fraction: number): Promise<void> {
    setProgress(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }

  return [progress, reportProgress];
}
