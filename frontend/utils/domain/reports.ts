import type { GenderTotals, Period } from '@/services/api/generated';

export interface PeriodSelection {
  period: Period;
  /** A date in the period. Omitted for the current one, whose cache entry then outlasts the day. */
  date?: string;
}

export interface PeriodDates {
  start_date: string;
  end_date: string;
}

export const CASE_OUTCOME_FIELDS = ['opened', 'followed_up', 'returned', 'left'] as const;

export function sumPupilCounts(classes: GenderTotals[]): GenderTotals {
  return {
    girls_count: classes.reduce((sum, { girls_count }) => sum + girls_count, 0),
    boys_count: classes.reduce((sum, { boys_count }) => sum + boys_count, 0),
  };
}
