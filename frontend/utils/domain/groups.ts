/** The pupils of a class and of its groups on a date, derived from its roster. */

import type { ClassRoster, RosterEnrollment, RosterGroup } from '@/services/api/generated';

import type { Lesson } from './rolls';

type PupilDates = Pick<RosterEnrollment, 'start_date' | 'end_date'>;

export interface GroupCandidate extends RosterEnrollment {
  /** The group with which the pupil has another lesson at the same time. */
  overlappingGroupName?: string;
}

function coversDate({ start_date, end_date }: PupilDates, date: string): boolean {
  return (start_date === null || start_date <= date) && (end_date === null || date < end_date);
}

export function listEnrollmentsOn(roster: ClassRoster, date: string): RosterEnrollment[] {
  return roster.enrollments.filter((enrollment) => coversDate(enrollment, date));
}

function findGroup(roster: ClassRoster, groupId: string | undefined): RosterGroup | undefined {
  return roster.groups?.find(({ id }) => id === groupId);
}

/** Without groupId, it holds for every pupil. */
export function isInGroup(
  roster: ClassRoster,
  groupId: string | null | undefined,
  pupilId: string,
  date: string,
): boolean {
  if (!groupId) return true;
  const members = findGroup(roster, groupId)?.members ?? [];
  return members.some((member) => member.pupil_id === pupilId && coversDate(member, date));
}

export function listLessonEnrollments(
  roster: ClassRoster,
  { slot, date }: Lesson,
): RosterEnrollment[] {
  return listEnrollmentsOn(roster, date).filter(({ pupil_id }) =>
    isInGroup(roster, slot.group_id, pupil_id, date),
  );
}

/** groupId is undefined for a new group. */
export function listGroupCandidates(
  roster: ClassRoster,
  groupId: string | undefined,
  date: string,
): GroupCandidate[] {
  const overlappingIds = findGroup(roster, groupId)?.overlapping_group_ids ?? [];
  return listEnrollmentsOn(roster, date).map((enrollment) => {
    const otherId = overlappingIds.find((id) => isInGroup(roster, id, enrollment.pupil_id, date));
    return { ...enrollment, overlappingGroupName: findGroup(roster, otherId)?.name };
  });
}

/** Where simultaneous groups divide the class and all have pupils, those who are in none of them. */
export function listUngroupedPupils(
  roster: ClassRoster,
  { slot, date }: Lesson,
): RosterEnrollment[] {
  const group = findGroup(roster, slot.group_id ?? undefined);
  if (!group?.overlapping_group_ids.length) return [];
  const groupIds = [group.id, ...group.overlapping_group_ids];
  const pupils = listEnrollmentsOn(roster, date);
  const membersByGroup = groupIds.map((id) =>
    pupils.filter(({ pupil_id }) => isInGroup(roster, id, pupil_id, date)),
  );
  if (membersByGroup.some((members) => members.length === 0)) return [];
  return pupils.filter((pupil) => !membersByGroup.some((members) => members.includes(pupil)));
}
