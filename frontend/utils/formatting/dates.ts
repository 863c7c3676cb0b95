/** Dates as text in the reader's language. */

import 'dayjs/locale/fr';

import dayjs from 'dayjs';

import { i18n } from '@/i18n';
import { addDays, getLocalDateTime } from '@/utils/domain/dates';

import { capitalizeText } from './text';

const DATE_FORMATS = {
  /** 25 */
  day: 'D',
  /** 25 Feb */
  dayMonth: 'D MMM',
  /** Thu 25 Feb */
  short: 'ddd D MMM',
  /** Thursday 25 February */
  long: 'dddd D MMMM',
  /** 25 February 2027 */
  full: 'D MMMM YYYY',
  /** February 2027 */
  month: 'MMMM YYYY',
};

type DateStyle = keyof typeof DATE_FORMATS;

/** French writes "1er février", and keeps a day on the same line as its month. */
function formatWithTemplate(
  value: string | number,
  template: string,
  language = i18n.language,
): string {
  const date = dayjs(value).locale(language);
  if (language !== 'fr') return date.format(template);
  const suffix = date.date() === 1 ? '[er]' : '';
  return date.format(template.replace('D MMM', `D${suffix}\u00a0MMM`));
}

export function formatDate(date: string, style: DateStyle, language?: string): string {
  return formatWithTemplate(date, DATE_FORMATS[style], language);
}

export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) return formatDate(startDate, 'short');
  const endLabel = formatDate(endDate, 'dayMonth');
  return dayjs(startDate).isSame(endDate, 'month')
    ? `${formatDate(startDate, 'day')}–${endLabel}`
    : `${formatDate(startDate, 'dayMonth')} – ${endLabel}`;
}

/** Like formatDateRange, with the years unless both dates are in that of today. */
export function formatRelativeDateRange(startDate: string, endDate: string, today: string): string {
  const [startYear, endYear] = [dayjs(startDate).year(), dayjs(endDate).year()];
  if (startYear !== endYear) {
    return `${formatDate(startDate, 'dayMonth')} ${startYear} – ${formatDate(endDate, 'dayMonth')} ${endYear}`;
  }
  const dates = formatDateRange(startDate, endDate);
  return endYear === dayjs(today).year() ? dates : `${dates} ${endYear}`;
}

export function formatRelativeDate(date: string, today: string): string {
  if (date === today) return i18n.t('common.today');
  if (date === addDays(today, -1)) return i18n.t('common.yesterday');
  return capitalizeText(formatRelativeDateRange(date, date, today));
}

/** An ISO 8601 instant as the day and time in timeZone. */
export function formatInstant(instant: string, timeZone: string): string {
  const { date, time } = getLocalDateTime(instant, timeZone);
  return `${formatRelativeDate(date, getLocalDateTime(Date.now(), timeZone).date)} ${time}`;
}

export function formatInstantDate(instant: string, timeZone: string, style: DateStyle): string {
  return formatDate(getLocalDateTime(instant, timeZone).date, style);
}

/** A device timestamp as a time, with its day unless that is today. */
export function formatSyncTime(timestamp: number): string {
  const day = dayjs().isSame(timestamp, 'day') ? 'today' : 'earlier';
  return formatWithTemplate(timestamp, i18n.t(`common.syncTimeFormat.${day}`));
}

export function formatLastSync(timestamp: number): string {
  return i18n.t('common.lastSync', { time: formatSyncTime(timestamp) });
}

export function formatTimeRange(range: { start: string; end: string }): string {
  return `${range.start}–${range.end}`;
}

export function formatWeekday(weekday: number, style: 'short' | 'long'): string {
  const day = dayjs().isoWeekday(weekday).locale(i18n.language);
  return capitalizeText(style === 'long' ? day.format('dddd') : day.format('ddd').replace('.', ''));
}
