import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getPupilCalendarOptions, type Pupil, type PupilCalendar } from '@/services/api/generated';
import { addMonths, getMonthStart } from '@/utils/domain/dates';

interface MonthNavigation {
  query: UseQueryResult<PupilCalendar>;
  monthStart: string;
  previousMonthStart: string | null;
  nextMonthStart: string | null;
  setMonthStart: (monthStart: string) => void;
}

/**
 * The months from the pupil's first record to today, or to their last excused date. It opens on
 * their last enrolled month.
 */
export function usePupilCalendar(pupil: Pupil): MonthNavigation {
  const today = useSchoolToday(pupil.school_id);
  const [monthStart, setMonthStart] = useState(getMonthStart(pupil.withdrawal_date ?? today));
  const query = useScreenQuery(
    getPupilCalendarOptions({ path: { pupil_id: pupil.id }, query: { date: monthStart } }),
  );
  const hasPreviousMonth = (query.data?.first_record_date ?? monthStart) < monthStart;
  const hasNextMonth = [today, query.data?.last_excused_date ?? today].some(
    (date) => monthStart < getMonthStart(date),
  );
  return {
    query,
    monthStart,
    previousMonthStart: hasPreviousMonth ? addMonths(monthStart, -1) : null,
    nextMonthStart: hasNextMonth ? addMonths(monthStart, 1) : null,
    setMonthStart,
  };
}
