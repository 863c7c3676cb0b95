/** What a teacher's Home shows, derived from the offline records. */

import type {
  CalendarPeriod,
  CancellationReason,
  ClassRoster,
  LessonCancellation,
  RollSummary,
  Substitution,
} from '@/services/api/generated';

import { listSchoolWeekDates, type LocalDateTime } from './dates';
import { listEnrollmentsOn } from './groups';
import { findCalendarPeriod } from './lessons';
import {
  findRoll,
  getEarliestTeacherRollDate,
  getRollStatuses,
  isOfLesson,
  type Lesson,
  type PupilStatuses,
} from './rolls';
import { findUnsavedSubmission, type LocalSubmission, type SubmissionState } from './submissions';
import {
  getLessonTiming,
  isRollExpected,
  type LessonTiming,
  listEarlierRollDates,
  listTeacherLessons,
  type TeacherSchedule,
} from './teacherSchedule';

export interface HomeLesson extends Lesson {
  timing: LessonTiming;
  /** Undefined until the roll is taken. */
  statuses?: PupilStatuses;
  cancellationReason?: CancellationReason;
  /** Set while the roll is not saved on the server. */
  submissionState?: SubmissionState;
  isMissing: boolean;
  isSubstitution: boolean;
  /** Set when a colleague teaches the lesson, and so takes its roll. */
  replacement?: Substitution;
}

export interface HomeDay {
  date: string;
  progress?: 'complete' | 'incomplete';
  /** The teacher can no longer take its rolls, and the phone no longer holds them. */
  isExpired: boolean;
}

export interface TeacherHome {
  hasTimetable: boolean;
  /** Whether today is in no term. */
  isOutsideTerms: boolean;
  week: HomeDay[];
  closure?: CalendarPeriod;
  lessons: HomeLesson[];
  /** Today's roll to take first. */
  featuredLesson?: HomeLesson;
  /** The missing rolls of the days before today, latest day first. */
  missingLessons: HomeLesson[];
  lastSchoolDate?: string;
}

export interface HomeSources {
  submissions: LocalSubmission[];
  schedule: TeacherSchedule;
  savedRolls: RollSummary[];
  cancellations: LessonCancellation[];
  rosters: ClassRoster[];
  now: LocalDateTime;
}

function isClassEmpty(rosters: ClassRoster[], { slot, date }: Lesson): boolean {
  const roster = rosters.find(({ class_id }) => class_id === slot.class_id);
  return roster !== undefined && listEnrollmentsOn(roster, date).length === 0;
}

export function listHomeLessons(sources: HomeSources, date: string): HomeLesson[] {
  const { schedule, savedRolls, cancellations, rosters, submissions, now } = sources;
  return listTeacherLessons(schedule, date).map((lesson) => {
    const submission = findUnsavedSubmission(submissions, lesson);
    const savedRoll = findRoll(savedRolls, lesson);
    const report = submission?.state === 'refused' ? undefined : submission;
    const cancellationReason =
      report?.cancellationReason ?? cancellations.find((item) => isOfLesson(item, lesson))?.reason;
    const statuses = cancellationReason
      ? undefined
      : (report?.statuses ?? (savedRoll && getRollStatuses(savedRoll)));
    const replacement = schedule.replacements.find((item) => isOfLesson(item, lesson));
    const isExpected =
      !replacement && !cancellationReason && isRollExpected(lesson, schedule.terms, now);
    return {
      ...lesson,
      timing: getLessonTiming(lesson, now),
      statuses,
      cancellationReason,
      submissionState: submission?.state,
      isMissing: !statuses && isExpected && !isClassEmpty(rosters, lesson),
      isSubstitution: !schedule.slots.includes(lesson.slot),
      replacement,
    };
  });
}

function isReported({ statuses, cancellationReason }: HomeLesson): boolean {
  return (statuses ?? cancellationReason) !== undefined;
}

/** The next of the teacher's lessons that is combined with `lesson` and has no roll yet. */
export function findNextCombinedLesson(
  sources: HomeSources,
  { slot, date }: Lesson,
): Lesson | undefined {
  if (!slot.is_combined) return undefined;
  return listHomeLessons(sources, date).find(
    (other) =>
      other.slot.id !== slot.id &&
      other.slot.start === slot.start &&
      other.slot.teacher_member_id === slot.teacher_member_id &&
      !isReported(other) &&
      !other.replacement,
  );
}

/** An overdue morning register precedes the afternoon's, which cannot be taken yet. */
function findFeaturedLesson(untakenLessons: HomeLesson[]): HomeLesson | undefined {
  return (
    untakenLessons.find(({ timing }) => timing === 'current') ??
    untakenLessons.find(({ slot, timing }) => timing === 'upcoming' || slot.register_kind) ??
    untakenLessons.at(-1)
  );
}

function buildHomeDay(sources: HomeSources, date: string): HomeDay {
  const isExpired = date < getEarliestTeacherRollDate(sources.now.date);
  const lessons = isExpired ? [] : listHomeLessons(sources, date);
  if (lessons.some(({ isMissing }) => isMissing)) {
    return { date, isExpired, progress: 'incomplete' };
  }
  const isComplete = lessons.length > 0 && lessons.every(isReported);
  return { date, isExpired, progress: isComplete ? 'complete' : undefined };
}

export function buildTeacherHome(sources: HomeSources, date: string): TeacherHome {
  const { schedule, now } = sources;
  const lessons = listHomeLessons(sources, date);
  const untakenLessons =
    date === now.date ? lessons.filter((lesson) => !isReported(lesson) && !lesson.replacement) : [];
  const earlierLessons = listEarlierRollDates(now.date).flatMap((earlierDate) =>
    listHomeLessons(sources, earlierDate),
  );
  return {
    hasTimetable: schedule.slots.length + schedule.substitutions.length > 0,
    isOutsideTerms: !findCalendarPeriod(schedule.terms, now.date),
    week: listSchoolWeekDates(date).map((weekDate) => buildHomeDay(sources, weekDate)),
    closure: findCalendarPeriod(schedule.closures, date),
    lessons,
    featuredLesson: findFeaturedLesson(untakenLessons),
    missingLessons: earlierLessons.filter(({ isMissing }) => isMissing),
    lastSchoolDate: earlierLessons.find((lesson) => lesson.date < date)?.date,
  };
}
