import dayjs from 'dayjs';

import type { CalendarPeriod } from '@/services/api/generated';
import { formatDateRange } from '@/utils/formatting/dates';
import { capitalizeText } from '@/utils/formatting/text';

import { addMonths, getWeekStart } from './dates';

const DEFAULT_TERM_MONTH_COUNT = 3;

/** "4 Jan – 27 Mar 2027" */
export function formatCalendarPeriod({ start_date, end_date }: CalendarPeriod): string {
  return capitalizeText(`${formatDateRange(start_date, end_date)} ${dayjs(end_date).year()}`);
}

/** The week that holds the term's first day is week 1. */
export function getTermWeekNumber(term: CalendarPeriod, date: string): number {
  return dayjs(date).diff(getWeekStart(term.start_date), 'week') + 1;
}

export function getDefaultTermEnd(startDate: string): string {
  return addMonths(startDate, DEFAULT_TERM_MONTH_COUNT);
}
