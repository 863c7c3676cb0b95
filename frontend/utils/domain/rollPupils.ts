/** The pupils of one lesson, derived from the class's roster. */

import type {
  AttendanceStatus,
  ClassRoster,
  RollSummary,
  RosterEnrollment,
} from '@/services/api/generated';

import type { Lesson, PupilStatuses } from './rolls';

export interface RollPupil extends RosterEnrollment {
  /** The status before any change in the draft. */
  baseStatus: AttendanceStatus;
  isExcused: boolean;
  /** The class's previous lesson, if the pupil missed it. */
  missedLesson?: Pick<RollSummary, 'date' | 'start'>;
}

export function listEnrollmentsOn(roster: ClassRoster, date: string): RosterEnrollment[] {
  return roster.enrollments.filter(
    ({ start_date, end_date }) =>
      (start_date === null || start_date <= date) && (end_date === null || date < end_date),
  );
}

export function listRollPupils(
  roster: ClassRoster,
  { slot, date }: Lesson,
  baseStatuses: PupilStatuses,
  previousRoll: RollSummary | undefined,
): RollPupil[] {
  const excusedPupilIds = roster.excuses
    .filter(({ start_date, end_date }) => start_date <= date && date <= end_date)
    .filter(({ slot_id }) => slot_id === null || slot_id === slot.id)
    .map(({ pupil_id }) => pupil_id);
  return listEnrollmentsOn(roster, date).map((enrollment) => ({
    ...enrollment,
    baseStatus: baseStatuses[enrollment.pupil_id] ?? 'present',
    isExcused: excusedPupilIds.includes(enrollment.pupil_id),
    missedLesson: previousRoll?.absent_pupil_ids.includes(enrollment.pupil_id)
      ? previousRoll
      : undefined,
  }));
}

export type LaterEnrollment = RosterEnrollment & { start_date: string };

/** The class's current pupils who were not in it on date. */
export function listLaterEnrollments(roster: ClassRoster, date: string): LaterEnrollment[] {
  const enrolledPupilIds = listEnrollmentsOn(roster, date).map(({ pupil_id }) => pupil_id);
  return roster.enrollments.filter(
    (enrollment): enrollment is LaterEnrollment =>
      enrollment.start_date !== null &&
      enrollment.end_date === null &&
      !enrolledPupilIds.includes(enrollment.pupil_id),
  );
}

export function applyDraft(pupils: RollPupil[], draft: PupilStatuses | undefined): PupilStatuses {
  return Object.fromEntries(
    pupils.map(({ pupil_id, baseStatus }) => [pupil_id, draft?.[pupil_id] ?? baseStatus]),
  );
}
