/** One lesson's pupils with their saved or queued statuses, derived from the offline records. */

import type {
  CancellationReason,
  ClassRollPage,
  ClassRoster,
  LessonCancellation,
  RollSummary,
  RosterEnrollment,
} from '@/services/api/generated';

import {
  type GroupCandidate,
  listGroupCandidates,
  listLessonEnrollments,
  listUngroupedPupils,
} from './groups';
import {
  type LaterEnrollment,
  listLaterEnrollments,
  listRollPupils,
  type RollPupil,
} from './rollPupils';
import { findRoll, isOfLesson, type Lesson, selectLatestRevisions, summarizeRoll } from './rolls';
import { findUnsavedSubmission, isUnsaved, type LocalSubmission } from './submissions';

export interface EditableRoll {
  pupils: RollPupil[];
  /** The class's pupils, set while the lesson's group is empty. Its first roll fills it. */
  groupCandidates?: GroupCandidate[];
  /** An unsaved roll supplies the empty group's pupils unless a draft has its own. */
  hasProposedPupils?: boolean;
  /** The class's pupils who are on no roll at the time of a group's lesson. */
  ungroupedPupils: RosterEnrollment[];
  laterEnrollments: LaterEnrollment[];
  /** The revision from which the pupils' base statuses descend. */
  baseRevision: number;
  unsavedSubmission?: LocalSubmission;
  isTaken: boolean;
  /** That of the server's roll, if there is one. */
  savedRevision?: number;
  /** It has no id while it is in the queue. */
  cancellation?: { id?: string; reason: CancellationReason };
  /** The lesson's only submission came from another phone and awaits approval. */
  isAwaitingApproval: boolean;
  /** The phone cannot tell whether the lesson has a saved roll. */
  isSavedRollUnknown: boolean;
}

export interface RollSources {
  roster: ClassRoster;
  storedRolls: RollSummary[];
  /** The class's rolls around the lesson's date. */
  page?: ClassRollPage;
  /** A sync has listed the lesson's roll since page was fetched, and may have found it deleted. */
  isListedAfterPage: boolean;
  /** Whether the lesson can have a roll that only page would hold. */
  needsPage: boolean;
  cancellations?: LessonCancellation[];
  submissions: LocalSubmission[];
}

interface LessonEnrollments extends Pick<EditableRoll, 'groupCandidates' | 'hasProposedPupils'> {
  enrollments: RosterEnrollment[];
}

/** An empty group has the pupils of its first unsent roll, else pickedPupilIds, else its last picks. */
function resolveEnrollments(
  { roster, submissions }: RollSources,
  lesson: Lesson,
  pickedPupilIds?: string[],
): LessonEnrollments {
  const { group_id } = lesson.slot;
  const enrollments = listLessonEnrollments(roster, lesson);
  if (!group_id || enrollments.length > 0) return { enrollments };

  const candidates = listGroupCandidates(roster, group_id, lesson.date);
  const groupRolls = submissions.filter(
    ({ slot, cancellationReason }) => slot.group_id === group_id && !cancellationReason,
  );
  const firstRoll = groupRolls.find(({ state }) => state === 'queued');
  const lastPickedRoll =
    findUnsavedSubmission(groupRolls, lesson) ??
    groupRolls.filter(({ state }) => state === 'pending_approval').at(-1);
  const sourceRoll = firstRoll ?? (pickedPupilIds ? undefined : lastPickedRoll);
  const pupilIds = sourceRoll ? Object.keys(sourceRoll.statuses) : pickedPupilIds;
  return {
    enrollments: candidates.filter(({ pupil_id }) => pupilIds?.includes(pupil_id)),
    groupCandidates: firstRoll || candidates.length === 0 ? undefined : candidates,
    hasProposedPupils: lastPickedRoll !== undefined,
  };
}

export function buildEditableRoll(
  sources: RollSources,
  lesson: Lesson,
  pickedPupilIds?: string[],
): EditableRoll {
  const { roster, storedRolls, page, isListedAfterPage, cancellations, submissions } = sources;
  const pageRolls = (page?.items ?? []).filter(
    (item) => !isListedAfterPage || !isOfLesson(item, lesson),
  );
  const savedRolls = selectLatestRevisions([...storedRolls, ...pageRolls]);
  const savedRoll = findRoll(savedRolls, lesson);
  const unsavedRolls = submissions.filter((item) => isUnsaved(item) && !item.cancellationReason);
  const unsavedRoll = findUnsavedSubmission(unsavedRolls, lesson);
  const unsavedSubmission = findUnsavedSubmission(submissions, lesson);
  const queuedReason =
    unsavedSubmission?.state === 'queued' && unsavedSubmission.cancellationReason;
  const knownRolls = [
    ...savedRolls,
    ...unsavedRolls.map((item) => summarizeRoll(item, item.baseRevision)),
  ];
  const isTaken = (unsavedRoll ?? savedRoll) !== undefined;
  const { enrollments, ...groupFields } = resolveEnrollments(sources, lesson, pickedPupilIds);
  return {
    pupils: listRollPupils(roster, lesson, enrollments, {
      savedRoll,
      unsavedStatuses: unsavedRoll?.statuses,
      knownRolls,
    }),
    ...groupFields,
    ungroupedPupils: listUngroupedPupils(roster, lesson),
    laterEnrollments: lesson.slot.group_id ? [] : listLaterEnrollments(roster, lesson.date),
    baseRevision: unsavedRoll?.baseRevision ?? savedRoll?.revision ?? 0,
    unsavedSubmission,
    isTaken,
    savedRevision: savedRoll?.revision,
    cancellation: queuedReason
      ? { reason: queuedReason }
      : cancellations?.find((item) => isOfLesson(item, lesson)),
    isAwaitingApproval: !isTaken && (page?.pending_slot_ids ?? []).includes(lesson.slot.id),
    isSavedRollUnknown: sources.needsPage && !page && !savedRoll,
  };
}
