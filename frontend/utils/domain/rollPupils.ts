/** The pupils of one lesson, derived from the class's roster. */

import type {
  AttendanceStatus,
  ClassRoster,
  RollSummary,
  RosterEnrollment,
  RosterPupil,
} from '@/services/api/generated';
import { formatFullName } from '@/utils/formatting/names';

import { isBetween } from './dates';
import { isInGroup, listEnrollmentsOn } from './groups';
import { getRollStatuses, type Lesson, listEarlierRolls, type PupilStatuses } from './rolls';

export interface RollPupil extends RosterPupil {
  /** The status before any change in the draft. Undefined if a taken roll has none for the pupil. */
  baseStatus?: AttendanceStatus;
  isEnrolled: boolean;
  isExcused: boolean;
  /** Absent for 5 days or more, and present in no roll that the phone has had since. */
  isAway: boolean;
  /** Set when a classmate has the same name. */
  registrationNumber?: string | null;
  /** The pupil's previous lesson, if they missed it. */
  missedLesson?: Pick<RollSummary, 'date' | 'start'>;
}

interface LessonRolls {
  savedRoll?: RollSummary;
  unsavedStatuses?: PupilStatuses;
  /** Saved or not, of any lesson. */
  knownRolls: RollSummary[];
}

function getBaseStatus(
  pupilId: string,
  { savedRoll, unsavedStatuses }: LessonRolls,
): AttendanceStatus | undefined {
  const unsavedStatus = unsavedStatuses?.[pupilId];
  if (unsavedStatus) return unsavedStatus;
  const isUnmarked = savedRoll
    ? savedRoll.unmarked_pupil_ids?.includes(pupilId)
    : unsavedStatuses !== undefined;
  return isUnmarked ? undefined : (getRollStatuses(savedRoll)[pupilId] ?? 'present');
}

function listAwayPupilIds(roster: ClassRoster, date: string, rolls: RollSummary[]): string[] {
  const classRolls = rolls.filter(({ class_id }) => class_id === roster.class_id);
  return (roster.away_pupils ?? [])
    .filter(({ pupil_id, last_attended_date }) => {
      const lastDate = last_attended_date ?? '';
      const isMissingFrom = (roll: RollSummary): boolean =>
        [...roll.absent_pupil_ids, ...(roll.unmarked_pupil_ids ?? [])].includes(pupil_id) ||
        !isInGroup(roster, roll.group_id, pupil_id, roll.date);
      return (
        lastDate < date && classRolls.filter((roll) => lastDate < roll.date).every(isMissingFrom)
      );
    })
    .map(({ pupil_id }) => pupil_id);
}

function findMissedLesson(
  roster: ClassRoster,
  pupilId: string,
  earlierRolls: RollSummary[],
): RollSummary | undefined {
  const wasAbsent = (roll: RollSummary): boolean => roll.absent_pupil_ids.includes(pupilId);
  const previousRoll = earlierRolls.find(
    (roll) => wasAbsent(roll) || isInGroup(roster, roll.group_id, pupilId, roll.date),
  );
  return previousRoll && wasAbsent(previousRoll) ? previousRoll : undefined;
}

/** The pupils of enrollments, then the others who have a record in the saved roll. */
export function listRollPupils(
  roster: ClassRoster,
  lesson: Lesson,
  enrollments: RosterEnrollment[],
  rolls: LessonRolls,
): RollPupil[] {
  const { slot, date } = lesson;
  const excusedPupilIds = roster.excuses
    .filter(({ start_date, end_date }) => isBetween(date, start_date, end_date))
    .filter(({ slot_id }) => slot_id === null || slot_id === slot.id)
    .map(({ pupil_id }) => pupil_id);
  const awayPupilIds = listAwayPupilIds(roster, date, rolls.knownRolls);
  const earlierRolls = listEarlierRolls(rolls.knownRolls, lesson);
  const buildPupil = (pupil: RosterPupil, isEnrolled: boolean): RollPupil => ({
    ...pupil,
    baseStatus: getBaseStatus(pupil.pupil_id, rolls),
    isEnrolled,
    isExcused: excusedPupilIds.includes(pupil.pupil_id),
    isAway: awayPupilIds.includes(pupil.pupil_id),
    missedLesson: findMissedLesson(roster, pupil.pupil_id, earlierRolls),
  });

  const names = enrollments.map(formatFullName);
  const repeatedNames = names.filter((name, index) => names.indexOf(name) !== index);
  const formerPupils = (rolls.savedRoll?.former_pupils ?? []).filter(
    (pupil) => !enrollments.some(({ pupil_id }) => pupil_id === pupil.pupil_id),
  );
  return [
    ...enrollments.map((enrollment) => ({
      ...buildPupil(enrollment, true),
      registrationNumber: repeatedNames.includes(formatFullName(enrollment))
        ? enrollment.registration_number
        : undefined,
    })),
    ...formerPupils.map((pupil) => buildPupil(pupil, false)),
  ];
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

/** The result omits the pupils who are not marked. */
export function applyDraft(pupils: RollPupil[], draft: PupilStatuses | undefined): PupilStatuses {
  const statuses: PupilStatuses = {};
  for (const { pupil_id, baseStatus } of pupils) {
    const status = draft?.[pupil_id] ?? baseStatus;
    if (status) statuses[pupil_id] = status;
  }
  return statuses;
}

export function listPresentPupilIds(pupils: RollPupil[]): string[] {
  return pupils
    .filter(({ baseStatus }) => baseStatus === 'present')
    .map(({ pupil_id }) => pupil_id);
}
