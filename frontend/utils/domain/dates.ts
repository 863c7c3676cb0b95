/** Calendar arithmetic on `YYYY-MM-DD` dates. A date never passes through UTC. */

import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';

import type { UtcOffset } from '@/services/api/generated';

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
function applyPhoneTimeZone(instant: number | string, timeZone: string): LocalDateTime {
  const parts = getTimeZoneFormat(timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

function applyUtcOffset(instant: number | string, offsetMinutes: number): LocalDateTime {
  const text = new Date(new Date(instant).getTime() + offsetMinutes * 60_000).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

function matchesPhoneTimeZone(timeZone: string, { instant, minutes }: UtcOffset): boolean {
  try {
    return applyPhoneTimeZone(instant, timeZone).time === applyUtcOffset(instant, minutes).time;
  } catch {
    // Hermes throws on a time zone that the phone does not know.
    return false;
  }
}

const fixedOffsetMinutesByTimeZone = new Map<string, number>();

/**
 * The server's utcOffset replaces the phone's rules for timeZone if they are missing or outdated.
 * Rules that agree with it stay in use, because they follow daylight saving time offline.
 */
export function calibrateTimeZone(timeZone: string, utcOffset: UtcOffset): void {
  if (matchesPhoneTimeZone(timeZone, utcOffset)) fixedOffsetMinutesByTimeZone.delete(timeZone);
  else fixedOffsetMinutesByTimeZone.set(timeZone, utcOffset.minutes);
}

export function getLocalDateTime(instant: number | string, timeZone: string): LocalDateTime {
  const offsetMinutes = fixedOffsetMinutesByTimeZone.get(timeZone);
  return offsetMinutes === undefined
    ? applyPhoneTimeZone(instant, timeZone)
    : applyUtcOffset(instant, offsetMinutes);
}

/** Both bounds are inclusive, and a null one is open. */
export function isBetween(date: string, startDate: string | null, endDate: string | null): boolean {
  return (startDate ?? date) <= date && date <= (endDate ?? date);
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
