import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';

import type { ToastProps } from '@/design-system';

import { createRequiredContext } from './createRequiredContext';

const TOAST_DURATION_MS = 8_000;

const ToastContext = createContext<ToastProps | null>(null);
const [SetToastContext, useSetToast] =
  createRequiredContext<(toast: ToastProps | null) => void>('SetToast');
export { useSetToast };

export function useToast(): ToastProps | null {
  return use(ToastContext);
}

/** Holds the toast that Home displays. Any screen can set it. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastProps | null>(null);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}
