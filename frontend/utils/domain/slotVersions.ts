/** An edit ends a slot that has past lessons and creates a successor. Each is a version. */

import type { TimetableSlot } from '@/services/api/generated';

import { addDays, getWeekday, isBetween } from './dates';
import { findLatestLessonDate, findSuspension, hasLessonOn, listLessonDates } from './lessons';
import type { Lesson } from './rolls';
import type { TeacherSchedule } from './teacherSchedule';

type Closures = TeacherSchedule['closures'];

/** A slot that is in several of slotLists is taken from the first. */
export function mergeSlots(...slotLists: TimetableSlot[][]): TimetableSlot[] {
  const slots = slotLists.flat();
  return slots.filter((slot, index) => slots.findIndex(({ id }) => id === slot.id) === index);
}

function listSuccessors(slots: TimetableSlot[], slotId: string | null): TimetableSlot[] {
  const slot = slots.find(({ id }) => id === slotId);
  return slot ? [slot, ...listSuccessors(slots, slot.successor_id)] : [];
}

/** Oldest first. */
export function listSlotVersions(slots: TimetableSlot[], slotId: string): TimetableSlot[] {
  const predecessor = slots.find(({ successor_id }) => successor_id === slotId);
  return predecessor ? listSlotVersions(slots, predecessor.id) : listSuccessors(slots, slotId);
}

/** The version that was on the timetable on date: one of that weekday if there is one. */
export function findVersionOn(versions: TimetableSlot[], date: string): TimetableSlot | undefined {
  const validVersions = versions.filter((slot) =>
    isBetween(date, slot.valid_from, slot.valid_until),
  );
  return validVersions.find(({ weekday }) => weekday === getWeekday(date)) ?? validVersions[0];
}

/** The lessons from startDate to endDate, both inclusive, oldest first. */
export function listVersionLessons(
  versions: TimetableSlot[],
  startDate: string,
  endDate: string,
  closures: Closures,
): Lesson[] {
  return versions
    .flatMap((slot) =>
      listLessonDates(slot, startDate, endDate, closures).map((date) => ({ slot, date })),
    )
    .sort((first, second) => first.date.localeCompare(second.date));
}

/** The same class's lesson that replaced `lesson` on its date. */
export function findSuccessorLesson(
  versions: TimetableSlot[],
  { slot: replacedSlot, date }: Lesson,
  closures: Closures,
): Lesson | undefined {
  const slot = findVersionOn(versions, date);
  const isSuccessor =
    slot && slot.id !== replacedSlot.id && slot.class_id === replacedSlot.class_id;
  return isSuccessor && hasLessonOn(slot, date, closures) ? { slot, date } : undefined;
}

/** Each slot's latest lesson. An ended or suspended slot's is listed until it is a week behind. */
export function listLatestLessons(
  slots: TimetableSlot[],
  today: string,
  closures: Closures,
): Lesson[] {
  const lessons = slots.flatMap((slot) => {
    const endDate = slot.cancelled_date ? addDays(slot.cancelled_date, -1) : today;
    const date = findLatestLessonDate(slot, endDate, closures);
    return date ? [{ slot, date }] : [];
  });
  const latestDate =
    lessons
      .map(({ date }) => date)
      .sort()
      .at(-1) ?? today;
  const takesRolls = (slot: TimetableSlot): boolean =>
    slot.valid_until === null && !findSuspension(slot, today);
  return lessons.filter(({ slot, date }) => takesRolls(slot) || date > addDays(latestDate, -7));
}
