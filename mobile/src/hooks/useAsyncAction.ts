import { useEffect, useRef, useState } from 'react';

export interface AsyncAction<Args extends unknown[]> {
  run: (...args: Args) => void;
  isRunning: boolean;
  /** Set when the last run threw. `retry` repeats that run with the same arguments. */
  failure: { retry: () => void } | null;
}

/**
 * Runs `action` for a press and ignores further presses until it ends, so that a repeated tap
 * never writes twice. A disabled button alone would admit the taps that precede the next render.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const [state, setState] = useState<{ isRunning: boolean; failedArgs?: Args }>({
    isRunning: false,
  });
  const isLocked = useRef(false);

  // Unlocks after the render that shows the result, in which the caller can disable its control.
  useEffect(() => {
    if (!state.isRunning) isLocked.current = false;
  }, [state]);

  function run(...args: Args): void {
    if (isLocked.current) return;
    isLocked.current = true;
    setState({ isRunning: true });
    action(...args).then(
      () => setState({ isRunning: false }),
      () => setState({ isRunning: false, failedArgs: args }),
    );
  }

  const { isRunning, failedArgs } = state;
  return { run, isRunning, failure: failedArgs ? { retry: () => run(...failedArgs) } : null };
}
