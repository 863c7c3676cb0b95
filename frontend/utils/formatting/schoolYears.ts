import dayjs from 'dayjs';

/** The countries whose school year starts and ends within one calendar year. */
const CALENDAR_YEAR_COUNTRIES = 'BW KE LS MU MZ NA SC SS SZ TZ UG ZA ZM ZW'.split(' ');

/** Elsewhere, the classes of the coming year are prepared from July. */
const FIRST_MONTH_OFFSET = 6;

/** The calendar year in which the school year that holds date starts. */
export function getSchoolYear(date: string, country: string): number {
  const monthOffset = CALENDAR_YEAR_COUNTRIES.includes(country) ? 0 : FIRST_MONTH_OFFSET;
  return dayjs(date).subtract(monthOffset, 'month').year();
}

export function formatSchoolYear(year: number, country: string): string {
  return CALENDAR_YEAR_COUNTRIES.includes(country) ? `${year}` : `${year}–${year + 1}`;
}
