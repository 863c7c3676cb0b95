/** A class's rolls of one day, as one list of pupils. */

import type { ClassRoster } from '@/services/api/generated';

import type { LocalDateTime } from './dates';
import { buildEditableRoll, type EditableRoll, type RollSources } from './editableRoll';
import { listPresentPupilIds, type RollPupil } from './rollPupils';
import type { Lesson } from './rolls';
import { getLessonTiming } from './teacherSchedule';

interface SheetRoll {
  lesson: Lesson;
  roll: EditableRoll;
}

export interface SheetCell {
  lesson: Lesson;
  pupil: RollPupil;
  presentPupilIds: string[];
}

export interface SheetRow {
  pupil: RollPupil;
  /** One for each of the pupil's lessons. */
  cells: SheetCell[];
}

/** Omits the lessons that were not held, await approval or have no pupils. */
export function listSheetRolls(sources: RollSources, lessons: Lesson[]): SheetRoll[] {
  return lessons
    .map((lesson) => ({ lesson, roll: buildEditableRoll(sources, lesson) }))
    .filter(({ roll }) => roll.pupils.length > 0 && !roll.cancellation && !roll.isAwaitingApproval);
}

/** The lessons that have started and have no roll. If there is none, those that have one. */
export function listDefaultSlotIds(rolls: SheetRoll[], now: LocalDateTime): string[] {
  const dueRolls = rolls.filter(
    ({ lesson, roll }) => !roll.isTaken && getLessonTiming(lesson, now) !== 'upcoming',
  );
  const defaultRolls = dueRolls.length > 0 ? dueRolls : rolls.filter(({ roll }) => roll.isTaken);
  return defaultRolls.map(({ lesson }) => lesson.slot.id);
}

/** In the roster's order. */
export function listSheetRows(roster: ClassRoster, rolls: SheetRoll[]): SheetRow[] {
  const cellsByPupilId = new Map<string, SheetCell[]>(
    roster.enrollments.map(({ pupil_id }) => [pupil_id, []]),
  );
  for (const { lesson, roll } of rolls) {
    const presentPupilIds = listPresentPupilIds(roll.pupils);
    for (const pupil of roll.pupils) {
      cellsByPupilId.get(pupil.pupil_id)?.push({ lesson, pupil, presentPupilIds });
    }
  }
  return [...cellsByPupilId.values()].flatMap((cells) =>
    cells[0] ? [{ pupil: cells[0].pupil, cells }] : [],
  );
}
