import dayjs from 'dayjs';

import type { CalendarPeriod } from '@/services/api/generated';

import { addMonths, getWeekStart } from './dates';

const DEFAULT_TERM_MONTH_COUNT = 3;

/** The week that holds the term's first day is week 1. */
export function getTermWeekNumber(term: CalendarPeriod, date: string): number {
  return dayjs(date).diff(getWeekStart(term.start_date), 'week') + 1;
}

export function getDefaultTermEnd(startDate: string): string {
  return addMonths(startDate, DEFAULT_TERM_MONTH_COUNT);
}
