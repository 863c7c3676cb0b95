import { useState } from 'react';

import { useAbsenceDays } from '@/hooks/reports/history/usePupilAbsences';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { addDays } from '@/utils/domain/dates';
import { findUncoveredDate, listUnexplainedRanges } from '@/utils/domain/excuseProposals';
import type { ExcuseDates } from '@/utils/domain/excuses';

import { useExcuses } from './useExcuses';

const MAX_RANGE_COUNT = 4;
const MAX_RANGE_AGE_DAYS = 30;

export interface ExcuseProposal {
  dates: ExcuseDates;
  /** Newest first. */
  unexplainedRanges: ExcuseDates[];
}

/**
 * Proposes date, else the latest unexplained absences, else the next day that has no note.
 * Undefined until the first requests end: a cached list can predate the last note.
 */
export function useExcuseProposal(pupilId: string, date?: string): ExcuseProposal | undefined {
  const today = useSchoolToday();
  const absences = useAbsenceDays(pupilId);
  const excuses = useExcuses({ pupil_id: pupilId }, { enabled: date === undefined });
  const [isReady, setIsReady] = useState(date !== undefined);
  if (!isReady && !absences.query.isFetching && !excuses.query.isFetching) setIsReady(true);
  if (!isReady) return undefined;

  const unexplainedRanges = listUnexplainedRanges(absences.items)
    .filter(({ end_date }) => end_date >= addDays(today, -MAX_RANGE_AGE_DAYS))
    .slice(0, MAX_RANGE_COUNT);
  const [latestRange] = unexplainedRanges;
  if (date === undefined && latestRange) return { dates: latestRange, unexplainedRanges };
  const day = date ?? findUncoveredDate(excuses.items, today);
  return { dates: { start_date: day, end_date: day }, unexplainedRanges };
}
