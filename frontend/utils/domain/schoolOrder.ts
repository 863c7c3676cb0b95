import type { SchoolSummary } from '@/services/api/generated';
import { sortAscending } from '@/utils/formatting/sorting';

export const SCHOOL_ORDERS = ['gap', 'attendance', 'risk', 'rolls', 'name'] as const;
export type SchoolOrder = (typeof SCHOOL_ORDERS)[number];

const SORT_VALUES = {
  gap: ({ gender_gap }) => (gender_gap === null ? null : -Math.abs(gender_gap)),
  attendance: (school) => school.attendance_rate,
  risk: (school) => -school.at_risk_count,
  rolls: (school) => school.taken_roll_rate,
} satisfies Record<string, (school: SchoolSummary) => number | null>;

/** Puts the schools that most need attention first. schools is ordered by name. */
export function sortSchools(schools: SchoolSummary[], order: SchoolOrder): SchoolSummary[] {
  return order === 'name' ? schools : sortAscending(schools, SORT_VALUES[order]);
}
