/** The dates that a new excuse proposes. */

import type { ExcuseSummary } from '@/services/api/generated';

import { type AbsenceDay, isUnexcusedAbsence } from './absenceDays';
import { addDays, getWeekday, isBetween } from './dates';
import { type ExcuseDates, getExcuseDisplayState } from './excuses';

const MONDAY = 1;
const SUNDAY = 7;

function isUnexplained({ lessons }: AbsenceDay): boolean {
  return lessons
    .filter(isUnexcusedAbsence)
    .some(({ excuses }) => excuses.every((excuse) => getExcuseDisplayState(excuse) === 'undone'));
}

/** A weekend does not separate two days. */
function areConsecutive(earlierDate: string, date: string): boolean {
  return earlierDate >= addDays(date, getWeekday(date) === MONDAY ? -3 : -1);
}

/** The runs of days that have an absence with no note. days and the result are newest first. */
export function listUnexplainedRanges(days: AbsenceDay[]): ExcuseDates[] {
  const ranges: ExcuseDates[] = [];
  for (const { date } of days.filter(isUnexplained)) {
    const range = ranges.at(-1);
    if (range && areConsecutive(date, range.start_date)) range.start_date = date;
    else ranges.push({ start_date: date, end_date: date });
  }
  return ranges;
}

/** The first day from date, Sundays apart, that no pending or accepted excuse covers wholly. */
export function findUncoveredDate(excuses: ExcuseSummary[], date: string): string {
  if (getWeekday(date) === SUNDAY) return findUncoveredDate(excuses, addDays(date, 1));
  const excuse = excuses
    .filter(({ state, slot_id }) => state !== 'declined' && slot_id === null)
    .find(({ start_date, end_date }) => isBetween(date, start_date, end_date));
  return excuse ? findUncoveredDate(excuses, addDays(excuse.end_date, 1)) : date;
}
