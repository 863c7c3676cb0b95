import { i18n } from '@/i18n';
import type {
  GenderRates,
  GenderTotals,
  Period,
  School,
  SchoolSummary,
} from '@/services/api/generated';
import type { ColorName } from '@/theme/tokens';
import type { PeriodDates } from '@/utils/domain/reports';

import { formatDate, formatDateRange } from './dates';
import { formatNumber, formatRate } from './numbers';
import { formatSchoolYear } from './schoolYears';
import { capitalizeText } from './text';

export function formatPeriod(period: Period, { start_date, end_date }: PeriodDates): string {
  if (period === 'month') return capitalizeText(formatDate(start_date, 'month'));
  return `${formatDateRange(start_date, end_date)} ${end_date.slice(0, 4)}`;
}

export function formatTerm(term: PeriodDates): string {
  return i18n.t('analysis.termDates', { dates: formatPeriod('term', term) });
}

export function formatSchoolTerm({ start_date, end_date }: SchoolSummary): string {
  return start_date && end_date
    ? formatPeriod('term', { start_date, end_date })
    : i18n.t('analysis.schools.noTerm');
}

/** "n/a" for a gender without pupils, and "—" for pupils without records. */
function formatGenderRate(rate: number | null, hasPupils: boolean): string {
  return rate === null && !hasPupils ? i18n.t('analysis.notApplicable') : formatRate(rate);
}

export function formatGenderRates(figures: GenderRates & GenderTotals): {
  girls: string;
  boys: string;
} {
  return {
    girls: formatGenderRate(figures.girls_rate, figures.girls_count > 0),
    boys: formatGenderRate(figures.boys_rate, figures.boys_count > 0),
  };
}

/** null is a count that the server withholds because it is small. */
export function formatDisclosedCount(count: number | null): string {
  return count === null ? i18n.t('analysis.outcomes.suppressedCount') : formatNumber(count);
}

/** Appends the school year to each class_name when rows has classes of several years. */
export function addClassYears<Row extends { class_name: string; class_year: number }>(
  rows: Row[],
  country: string,
): Row[] {
  if (new Set(rows.map(({ class_year }) => class_year)).size < 2) return rows;
  return rows.map((row) => ({
    ...row,
    class_name: `${row.class_name} (${formatSchoolYear(row.class_year, country)})`,
  }));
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
