import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { getCalendars } from 'expo-localization';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createRequiredContext } from './createRequiredContext';

interface Clock {
  /** The start of the current local day. */
  today: number;
  uses24HourClock: boolean;
  /** An IANA name, such as "Europe/Berlin". */
  timeZone: string | null;
}

const [ClockContext, useClock] = createRequiredContext<Clock>('Clock');
export { useClock };

function readClock(): Clock {
  const [{ uses24hourClock, timeZone }] = getCalendars();
  return { today: startOfToday().getTime(), uses24HourClock: uses24hourClock ?? false, timeZone };
}

/** Reads the clock again at midnight, and on foreground because timers stop in the background. */
export function ClockProvider({ children }: PropsWithChildren): ReactNode {
  const [clock, setClock] = useState(readClock);

  useEffect(() => {
    const timeout = setTimeout(
      () => setClock(readClock()),
      startOfTomorrow().getTime() - Date.now(),
    );
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setClock(readClock());
    });
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [clock]);

  return <ClockContext value={clock}>{children}</ClockContext>;
}
