/** Calendar arithmetic on `YYYY-MM-DD` dates. A date never passes through UTC. */

import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';

dayjs.extend(isoWeek);

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** Monday to Saturday, as ISO weekday numbers. */
export const SCHOOL_WEEKDAYS = [1, 2, 3, 4, 5, 6];

export interface LocalDateTime {
  date: string;
  /** `HH:mm` */
  time: string;
}

// Constructing a DateTimeFormat is slow on Hermes.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getTimeZoneFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

/** dayjs's timezone plugin parses toLocaleString output, which Hermes cannot. */
export function getLocalDateTime(instant: number | string, timeZone: string): LocalDateTime {
  const parts = getTimeZoneFormat(timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(ISO_DATE_FORMAT);
}

export function addMonths(date: string, monthCount: number): string {
  return dayjs(date).add(monthCount, 'month').format(ISO_DATE_FORMAT);
}

export function getWeekday(date: string): number {
  return dayjs(date).isoWeekday();
}

export function getWeekStart(date: string): string {
  return dayjs(date).startOf('isoWeek').format(ISO_DATE_FORMAT);
}

export function getMonthStart(date: string): string {
  return dayjs(date).startOf('month').format(ISO_DATE_FORMAT);
}

export function getMonthEnd(date: string): string {
  return dayjs(date).endOf('month').format(ISO_DATE_FORMAT);
}

export function listSchoolWeekDates(date: string): string[] {
  return SCHOOL_WEEKDAYS.map((weekday) => addDays(getWeekStart(date), weekday - 1));
}
