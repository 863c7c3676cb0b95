import type { SchoolReturn, SchoolSummary } from '@/services/api/generated';

import { sortAscending } from './lists';

/** The pupil counts of the district return. */
const RETURN_FIGURES = ['chronically_absent', 'cases', 'dropouts', 'returned', 'enrolled'] as const;
const RETURN_ORDERS = [...RETURN_FIGURES, 'cancellations'] as const;
export const SCHOOL_ORDERS = [
  'gap',
  'attendance',
  'risk',
  'rolls',
  ...RETURN_ORDERS,
  'name',
] as const;

export type ReturnFigure = (typeof RETURN_FIGURES)[number];
export type ReturnOrder = (typeof RETURN_ORDERS)[number];
export type SchoolOrder = (typeof SCHOOL_ORDERS)[number];

const SORT_VALUES = {
  gap: ({ gender_gap }) => (gender_gap === null ? null : -Math.abs(gender_gap)),
  attendance: (school) => school.attendance_rate,
  risk: (school) => -school.at_risk_count,
  rolls: (school) => school.taken_roll_rate,
} satisfies Record<string, (school: SchoolSummary) => number | null>;

export function isReturnOrder(order: SchoolOrder): order is ReturnOrder {
  return RETURN_ORDERS.some((returnOrder) => returnOrder === order);
}

/** A count that is hidden for being under 5 adds nothing. */
function getReturnTotal(schoolReturn: SchoolReturn, order: ReturnOrder): number {
  if (order === 'cancellations') return schoolReturn.cancelled_lesson_count;
  const { girls_count, boys_count } = schoolReturn[order];
  return (girls_count ?? 0) + (boys_count ?? 0);
}

/** Puts the schools that most need attention first. schools is ordered by name. */
export function sortSchools(
  schools: SchoolSummary[],
  order: SchoolOrder,
  returnsBySchoolId: Map<string, SchoolReturn>,
): SchoolSummary[] {
  if (order === 'name') return schools;
  if (!isReturnOrder(order)) return sortAscending(schools, SORT_VALUES[order]);
  return sortAscending(schools, ({ school_id }) => {
    const schoolReturn = returnsBySchoolId.get(school_id);
    return schoolReturn ? -getReturnTotal(schoolReturn, order) : null;
  });
}
