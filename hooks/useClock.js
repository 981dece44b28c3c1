// Values that depend on the time, kept current while the app stays open.
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { toCalendarDay } from '@/domain/calendarDays';

const CLOCK_POLL_INTERVAL_MS = 30_000;

function subscribeToClock(onChange) {
  const intervalId = setInterval(onChange, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Re-renders only when the primitive that selectValue(now) returns changes. */
export function useClockValue(selectValue) {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => selectValue(clock.getNow()));
}

export function useToday() {
  return useClockValue(toCalendarDay);
}
