import type { School, SetupProgress } from '@/services/api/generated';

export type SetupStep =
  'classes' | 'pupils' | 'rollMode' | 'timetable' | 'teachers' | 'supervisors' | 'sms';

/** A school that marks registers needs supervisors instead of a timetable. */
export function listSetupSteps(
  progress: SetupProgress,
  { roll_mode = 'lesson', roll_mode_periods = [] }: School,
): { step: SetupStep; isDone?: boolean }[] {
  const omittedStep = roll_mode === 'lesson' ? 'supervisors' : 'timetable';
  const steps = [
    { step: 'classes', isDone: progress.first_class_id !== null },
    { step: 'pupils', isDone: progress.has_pupils },
    { step: 'rollMode', isDone: roll_mode_periods.length > 0 || progress.has_slots },
    { step: 'timetable', isDone: progress.has_slots },
    { step: 'teachers', isDone: progress.has_invited_teachers },
    { step: 'supervisors', isDone: progress.has_supervisors },
    { step: 'sms', isDone: progress.has_parents },
  ] as const;
  return steps.filter(({ step }) => step !== omittedStep);
}
