/** The period that a report covers, and the texts that reports share. */

import { i18n } from '@/i18n';
import type { GenderAnalysis, Period, School } from '@/services/api/generated';
import type { ColorName } from '@/theme/tokens';
import { formatDate, formatDateRange } from '@/utils/formatting/dates';
import { formatRate } from '@/utils/formatting/numbers';
import { capitalizeText } from '@/utils/formatting/text';

export interface PeriodSelection {
  period: Period;
  /** A date in the period. Omitted for the current one, whose cache entry then outlasts the day. */
  date?: string;
}

export interface PeriodDates {
  start_date: string;
  end_date: string;
}

export function formatPeriod(period: Period, { start_date, end_date }: PeriodDates): string {
  if (period === 'month') return capitalizeText(formatDate(start_date, 'month'));
  return `${formatDateRange(start_date, end_date)} ${end_date.slice(0, 4)}`;
}

export function formatTerm(term: PeriodDates): string {
  return i18n.t('analysis.termDates', { dates: formatPeriod('term', term) });
}

/** "n/a" for a gender without pupils, and "—" for pupils without records. */
export function formatGenderRate(rate: number | null, hasPupils: boolean): string {
  return rate === null && !hasPupils ? i18n.t('analysis.notApplicable') : formatRate(rate);
}

export function formatOverallGenderRates(
  rates: GenderAnalysis['overall_rates'],
  classes: GenderAnalysis['classes'],
): { girls: string; boys: string } {
  const hasGirls = classes.some(({ girls_count }) => girls_count > 0);
  const hasBoys = classes.some(({ boys_count }) => boys_count > 0);
  return {
    girls: formatGenderRate(rates.girls_rate, hasGirls),
    boys: formatGenderRate(rates.boys_rate, hasBoys),
  };
}

/** Cached figures can be those of an earlier day. */
export function formatAttendanceTitle(date: string, today: string): string {
  return date === today
    ? i18n.t('dashboard.attendanceToday')
    : i18n.t('dashboard.attendanceOn', { date: formatDate(date, 'dayMonth') });
}

export function formatAbsentPupils(day: {
  attendance_rate: number | null;
  absent_pupil_count: number;
}): string {
  return day.attendance_rate === null
    ? i18n.t('dashboard.noRollYet')
    : i18n.t('dashboard.absentPupils', { count: day.absent_pupil_count });
}

export function getRateColor(rate: number | null, school: School): ColorName {
  return rate !== null && rate < school.risk_rate_pct ? 'danger' : 'primary';
}
