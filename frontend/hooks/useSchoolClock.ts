import { focusManager } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { getLocalDateTime, type LocalDateTime } from '@/utils/domain/dates';

import { useSchool } from './useMembership';

const MINUTE_MS = 60_000;
// Every time zone's midnight falls on a quarter hour of UTC.
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const TICK_INTERVAL_MS = 15_000;

function subscribeToClock(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, TICK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(onTick);
  return () => {
    clearInterval(intervalId);
    unsubscribeFromFocus();
  };
}

function useLocalDateTime(resolutionMs: number, schoolId?: string): LocalDateTime {
  const { timezone } = useSchool(schoolId);
  const timestamp = useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / resolutionMs) * resolutionMs,
  );
  return useMemo(() => getLocalDateTime(timestamp, timezone), [timestamp, timezone]);
}

/** The date and time in the school's time zone. It re-renders every minute. */
export function useSchoolNow(): LocalDateTime {
  return useLocalDateTime(MINUTE_MS);
}

export function useSchoolToday(schoolId?: string): string {
  return useLocalDateTime(QUARTER_HOUR_MS, schoolId).date;
}
