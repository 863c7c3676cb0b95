import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getPupilCalendarOptions, type Pupil, type PupilCalendar } from '@/services/api/generated';
import { addMonths, getMonthStart } from '@/utils/dates';

interface MonthNavigation {
  query: UseQueryResult<PupilCalendar>;
  monthStart: string;
  hasPreviousMonth: boolean;
  hasNextMonth: boolean;
  shiftMonth: (monthCount: number) => void;
}

/** The months from the pupil's first record to today. It opens on their last enrolled month. */
export function usePupilCalendar(pupil: Pupil): MonthNavigation {
  const today = useSchoolToday(pupil.school_id);
  const [monthStart, setMonthStart] = useState(getMonthStart(pupil.withdrawal_date ?? today));
  const query = useScreenQuery(
    getPupilCalendarOptions({ path: { pupil_id: pupil.id }, query: { date: monthStart } }),
  );
  return {
    query,
    monthStart,
    hasPreviousMonth: (query.data?.first_record_date ?? monthStart) < monthStart,
    hasNextMonth: monthStart < getMonthStart(today),
    shiftMonth: (monthCount) => setMonthStart(addMonths(monthStart, monthCount)),
  };
}
