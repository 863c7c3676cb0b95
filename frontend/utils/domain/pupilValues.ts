import type { ExitReason, Gender, Pupil, Withdrawal } from '@/services/api/generated';

export const GENDERS: Gender[] = ['F', 'M'];

/** A leave has its own form, because it needs a return date. */
export type FinalExitReason = Exclude<ExitReason, 'leave'>;
export const EXIT_REASONS: FinalExitReason[] = ['dropout', 'transfer', 'graduation', 'other'];

/** What the forms of a leave, a withdrawal and a return need. A timeline holds it too. */
export type PupilEnrollment = Partial<Pupil> &
  Pick<Pupil, 'id' | 'school_id' | 'class_id' | 'first_name' | 'last_name' | 'withdrawn'>;

/** A withdrawn pupil has a case only during a leave or after a dropout. */
export function canHaveOpenCase(withdrawal: Withdrawal | null): boolean {
  return !withdrawal || withdrawal.reason === 'leave' || withdrawal.reason === 'dropout';
}
