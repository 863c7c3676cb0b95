/** A teacher's lessons by date, derived from the stored timetable. */

import type {
  CalendarPeriod,
  Closure,
  Substitution,
  TimetableSlot,
} from '@/services/api/generated';
import limits from '@/services/api/generated/limits.json';

import { addDays, type LocalDateTime } from './dates';
import { findCalendarPeriod, hasLessonOn } from './lessons';
import type { Lesson } from './rolls';

export interface TeacherSchedule {
  slots: TimetableSlot[];
  /** Every slot of the classes that the teacher supervises. */
  supervised_slots?: TimetableSlot[];
  /** Those in which the teacher is the substitute. */
  substitutions: Substitution[];
  /** Those in which a colleague replaces the teacher. */
  replacements: Substitution[];
  terms: CalendarPeriod[];
  closures: Closure[];
}

export type LessonTiming = 'ended' | 'current' | 'upcoming';

/** By start time, then by class. */
export function listTeacherLessons(schedule: TeacherSchedule, date: string): Lesson[] {
  const { slots, substitutions, closures } = schedule;
  const substitutedSlots = substitutions
    .filter((substitution) => substitution.date === date)
    .filter(({ slot_id }) => !slots.some(({ id }) => id === slot_id))
    .map(({ slot }) => slot);
  return [...slots, ...substitutedSlots]
    .filter((slot) => hasLessonOn(slot, date, closures))
    .sort((first, second) =>
      first.start + first.class_name < second.start + second.class_name ? -1 : 1,
    )
    .map((slot) => ({ slot, date }));
}

/** The dates before today for which a teacher can still take a roll, latest first. */
export function listEarlierRollDates(today: string): string[] {
  return Array.from({ length: limits.teacher_roll_max_age_days }, (_, index) =>
    addDays(today, -index - 1),
  );
}

export function getLessonTiming({ slot, date }: Lesson, now: LocalDateTime): LessonTiming {
  if (date + slot.end <= now.date + now.time) return 'ended';
  return date + slot.start <= now.date + now.time ? 'current' : 'upcoming';
}

export function isRollExpected(
  lesson: Lesson,
  terms: CalendarPeriod[],
  now: LocalDateTime,
): boolean {
  return (
    getLessonTiming(lesson, now) === 'ended' &&
    lesson.date >= lesson.slot.created_date &&
    findCalendarPeriod(terms, lesson.date) !== undefined
  );
}
