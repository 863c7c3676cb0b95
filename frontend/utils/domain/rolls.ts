/** Pupil statuses, and their conversion from and to the server's compact rolls. */

import type { AttendanceStatus, RollSummary, TimetableSlot } from '@/services/api/generated';
import limits from '@/services/api/generated/limits.json';

import { addDays } from './dates';

export interface Lesson {
  slot: TimetableSlot;
  date: string;
}

/** By pupil id. */
export type PupilStatuses = Record<string, AttendanceStatus>;

export interface MarkedLesson extends Lesson {
  statuses: PupilStatuses;
}

export interface RollDraft extends MarkedLesson {
  /** The pupils whom the teacher picked for the lesson's empty group. */
  pickedPupilIds?: string[];
  /** Those who are present unless statuses has them. The roster can be deleted before Submit. */
  presentPupilIds?: string[];
}

export function getLessonKey({ slot, date }: Lesson): string {
  return `${slot.id}:${date}`;
}

export function getEarliestTeacherRollDate(today: string): string {
  return addDays(today, -limits.teacher_roll_max_age_days);
}

export function listPupilIds(statuses: PupilStatuses, status: AttendanceStatus): string[] {
  return Object.keys(statuses).filter((pupilId) => statuses[pupilId] === status);
}

/** The statuses of the absent and late pupils. */
export function getRollStatuses(roll: RollSummary | undefined): PupilStatuses {
  const statuses: PupilStatuses = {};
  for (const pupilId of roll?.absent_pupil_ids ?? []) statuses[pupilId] = 'absent';
  for (const pupilId of roll?.late_pupil_ids ?? []) statuses[pupilId] = 'late';
  return statuses;
}

export function summarizeRoll(
  { slot, date, statuses }: MarkedLesson,
  revision: number,
): RollSummary {
  return {
    slot_id: slot.id,
    class_id: slot.class_id,
    group_id: slot.group_id,
    date,
    start: slot.start,
    revision,
    absent_pupil_ids: listPupilIds(statuses, 'absent'),
    late_pupil_ids: listPupilIds(statuses, 'late'),
  };
}

/** Keeps each lesson's highest revision; of two equal ones, the later in rolls. */
export function selectLatestRevisions(rolls: RollSummary[]): RollSummary[] {
  const latestRolls = new Map<string, RollSummary>();
  for (const roll of rolls) {
    const key = roll.slot_id + roll.date;
    if (roll.revision >= (latestRolls.get(key)?.revision ?? 0)) latestRolls.set(key, roll);
  }
  return [...latestRolls.values()];
}

export function isOfLesson(
  item: { slot_id: string; date: string },
  { slot, date }: Lesson,
): boolean {
  return item.slot_id === slot.id && item.date === date;
}

export function findRoll(rolls: RollSummary[], lesson: Lesson): RollSummary | undefined {
  return rolls.find((roll) => isOfLesson(roll, lesson));
}

/** The class's rolls before the lesson, latest first. Of two of one lesson, the later in rolls. */
export function listEarlierRolls(rolls: RollSummary[], { slot, date }: Lesson): RollSummary[] {
  const getStart = (roll: RollSummary): string => roll.date + roll.start;
  const earlierRolls = rolls.filter(
    (roll) => roll.class_id === slot.class_id && getStart(roll) < date + slot.start,
  );
  return [...new Map(earlierRolls.map((roll) => [roll.slot_id + roll.date, roll])).values()].sort(
    (first, second) => (getStart(first) < getStart(second) ? 1 : -1),
  );
}
