import type { PropsWithChildren, ReactNode } from 'react';

import { useCachedFileCleanup } from '@/hooks/useCachedFileCleanup';
import { useOpenDatabase } from '@/hooks/useOpenDatabase';
import { ClockProvider } from '@/providers/ClockProvider';
import { DatabaseContext } from '@/providers/DatabaseContext';
import { OpenMealFormProvider } from '@/providers/OpenMealFormProvider';
import { QueryProvider } from '@/providers/QueryProvider';
import { ToastProvider } from '@/providers/ToastProvider';

import { AppFrame } from './AppFrame';
import { DatabaseErrorScreen } from './ErrorScreens';

function DatabaseProvider({ children }: PropsWithChildren): ReactNode {
  const { data: database, isError, refetch } = useOpenDatabase();
  if (isError) return <DatabaseErrorScreen retry={refetch} />;
  if (!database) return null;
  return <DatabaseContext value={database}>{children}</DatabaseContext>;
}

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  useCachedFileCleanup();
  return (
    <AppFrame>
      <QueryProvider>
        <DatabaseProvider>
          <ClockProvider>
            <ToastProvider>
              <OpenMealFormProvider>{children}</OpenMealFormProvider>
            </ToastProvider>
          </ClockProvider>
        </DatabaseProvider>
      </QueryProvider>
    </AppFrame>
  );
}
