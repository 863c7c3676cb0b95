import { addDays, getMonthEnd, getWeekStart, listSchoolWeekDates } from './dates';

/** The month's Monday-to-Saturday rows, with null for a date of another month. */
export function buildMonthGrid(monthStart: string): (string | null)[][] {
  const monthEnd = getMonthEnd(monthStart);
  const rows = [];
  for (let monday = getWeekStart(monthStart); monday <= monthEnd; monday = addDays(monday, 7)) {
    const dates = listSchoolWeekDates(monday);
    rows.push(dates.map((date) => (date >= monthStart && date <= monthEnd ? date : null)));
  }
  // The first row is empty when the month starts on a Sunday.
  return rows.filter((row) => row.some(Boolean));
}
