import type { RollMode, School } from '@/services/api/generated';

/** What one attendance record stands for. It is mixed when records of several modes are summed. */
export type RecordUnit = RollMode | 'mixed';

function listTermRollModes(
  { roll_mode_periods = [], term_start }: School,
  today: string,
): RollMode[] {
  const startDate = term_start < today ? term_start : today;
  const modes = roll_mode_periods
    .filter(
      ({ start_date, end_date }) =>
        (start_date ?? today) <= today && startDate <= (end_date ?? today),
    )
    .map(({ roll_mode }) => roll_mode);
  return modes.length > 0 ? modes : ['lesson'];
}

/** The unit of the schools' records in their current terms. */
export function getRecordUnit(schools: School[], today: string): RecordUnit {
  const [firstMode = 'lesson', ...modes] = schools.flatMap((school) =>
    listTermRollModes(school, today),
  );
  return modes.every((mode) => mode === firstMode) ? firstMode : 'mixed';
}
