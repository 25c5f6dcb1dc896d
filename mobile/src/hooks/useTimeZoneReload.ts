import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import once from 'lodash/once';
import { useEffect } from 'react';

import { useClock } from '@/providers/ClockProvider';
import { useOpenMealForm } from '@/providers/OpenMealFormProvider';

// Not component state: Android can mount the app again in the same JavaScript runtime.
const getLaunchTimeZone = once(() => getCalendars()[0].timeZone);

/**
 * Hermes keeps the UTC offset of its launch, so only a reload corrects local times after travel.
 * The reload waits until no meal form is open.
 */
export function useTimeZoneReload(): void {
  const { timeZone } = useClock();
  const { openMealForm } = useOpenMealForm();

  useEffect(() => {
    if (timeZone !== getLaunchTimeZone() && !openMealForm) void reloadAppAsync('Time zone changed');
  }, [timeZone, openMealForm]);
}
