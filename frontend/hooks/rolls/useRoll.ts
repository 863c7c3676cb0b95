import { useMemo } from 'react';

import { useMembership } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { combineQueries, type QueryState } from '@/services/api/combineQueries';
import {
  getClassRollOptions,
  getRecentRollOptions,
  getRosterOptions,
} from '@/services/sync/offlineQueries';
import {
  findUnsavedSubmission,
  isUnsaved,
  type LocalSubmission,
  useRollQueueStore,
} from '@/stores/rollQueueStore';
import {
  type LaterEnrollment,
  listLaterEnrollments,
  listRollPupils,
  type RollPupil,
} from '@/utils/domain/rollPupils';
import {
  findPreviousRoll,
  findRoll,
  getRollStatuses,
  selectLatestRevisions,
  summarizeRoll,
} from '@/utils/domain/rolls';

import type { RollLesson } from './useRollLesson';

export interface EditableRoll {
  pupils: RollPupil[];
  laterEnrollments: LaterEnrollment[];
  /** The revision from which the pupils' base statuses descend. */
  baseRevision: number;
  unsavedSubmission?: LocalSubmission;
  isTaken: boolean;
  /** An admin's submission has no conflict check, and the phone cannot tell if a roll exists. */
  mayReplaceUnseenRoll: boolean;
}

/** The lesson's pupils with their saved or queued statuses. It does not re-render on a tap. */
export function useRoll({ lesson, refusalMessage }: RollLesson): QueryState<EditableRoll> {
  const { role } = useMembership();
  const { school_id, class_id } = lesson.slot;
  const roster = useScreenQuery({ ...getRosterOptions(class_id), enabled: false });
  const recentRolls = useScreenQuery({ ...getRecentRollOptions(school_id), enabled: false });
  const classRolls = useScreenQuery(getClassRollOptions(class_id, lesson.date));
  const isQueueOpen = useRollQueueStore(({ userId }) => userId !== null);
  const submissions = useRollQueueStore((state) => state.submissions);

  // The recent rolls hold every lesson that a teacher can submit, so a slow network delays none.
  const isInRecentRolls = role === 'teacher' && !refusalMessage && recentRolls.data !== undefined;
  const isReady = isQueueOpen && (isInRecentRolls || !classRolls.isLoading);

  const roll = useMemo(() => {
    if (!roster.data || !isReady) return undefined;
    const savedRolls = selectLatestRevisions([
      ...(recentRolls.data?.items ?? []),
      ...(classRolls.data?.items ?? []),
    ]);
    const unsavedRolls = submissions
      .filter(isUnsaved)
      .map((submission) => summarizeRoll(submission, submission.baseRevision));
    const savedRoll = findRoll(savedRolls, lesson);
    const unsavedSubmission = findUnsavedSubmission(submissions, lesson);
    const baseStatuses = { ...getRollStatuses(savedRoll), ...unsavedSubmission?.statuses };
    const previousRoll = findPreviousRoll([...savedRolls, ...unsavedRolls], lesson);
    return {
      pupils: listRollPupils(roster.data, lesson, baseStatuses, previousRoll),
      laterEnrollments: listLaterEnrollments(roster.data, lesson.date),
      baseRevision: unsavedSubmission?.baseRevision ?? savedRoll?.revision ?? 0,
      unsavedSubmission,
      isTaken: (unsavedSubmission ?? savedRoll) !== undefined,
      mayReplaceUnseenRoll: role === 'admin' && !classRolls.data && !savedRoll,
    };
  }, [roster.data, recentRolls.data, classRolls.data, submissions, lesson, role, isReady]);

  return combineQueries([classRolls, roster, recentRolls], roll);
}
