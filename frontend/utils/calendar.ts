import dayjs from 'dayjs';

import type { CalendarPeriod } from '@/services/api/generated';

import { getWeekStart } from './dates';
import { capitalizeText, formatDateRange } from './formatDates';

/** "4 Jan – 27 Mar 2027" */
export function formatPeriodDates({ start_date, end_date }: CalendarPeriod): string {
  return capitalizeText(`${formatDateRange(start_date, end_date)} ${dayjs(end_date).year()}`);
}

/** The week that holds the term's first day is week 1. */
export function getTermWeekNumber(term: CalendarPeriod, date: string): number {
  return dayjs(date).diff(getWeekStart(term.start_date), 'week') + 1;
}
