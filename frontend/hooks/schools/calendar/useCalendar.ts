import { useStoredSchedule } from '@/hooks/useOfflineStore';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { preferNewerData, type QueryState } from '@/services/api/combineQueries';
import { getCalendarOptions, type SchoolCalendar } from '@/services/queries/schools';

export type CalendarPeriodKind = keyof SchoolCalendar;

export function useCalendar(schoolId: string): QueryState<SchoolCalendar> {
  const query = useScreenQuery(getCalendarOptions(schoolId));
  const schedule = useStoredSchedule();
  return preferNewerData(query, schedule?.schoolId === schoolId ? schedule : undefined);
}
