import { useMemo } from 'react';

import { useOfflineStore } from '@/hooks/useOfflineStore';
import { usePermissions } from '@/hooks/usePermissions';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { combineQueries, type QueryState } from '@/services/api/combineQueries';
import { selectSubmissions } from '@/services/offline/selectors';
import { getClassRollOptions } from '@/services/queries/rolls';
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
import { findUnsavedSubmission, isUnsaved, type LocalSubmission } from '@/utils/domain/submissions';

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
  const canTakeAnyRoll = usePermissions().can('takeAnyRoll');
  const { school_id, class_id } = lesson.slot;
  const classRolls = useScreenQuery(getClassRollOptions(lesson));
  const roster =
    useOfflineStore(({ rosters }) => rosters[class_id]?.data) ?? classRolls.data?.roster;
  const recentRolls = useOfflineStore((store) => store.savedRolls[school_id]);
  const submissions = useOfflineStore(selectSubmissions);

  // The recent rolls hold every lesson that a teacher can submit, so a slow network delays none.
  const isInRecentRolls = !canTakeAnyRoll && !refusalMessage && recentRolls !== undefined;
  const isReady = isInRecentRolls || !classRolls.isLoading;

  const roll = useMemo(() => {
    if (!roster || !isReady) return undefined;
    const savedRolls = selectLatestRevisions([
      ...(recentRolls?.data.items ?? []),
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
      pupils: listRollPupils(roster, lesson, baseStatuses, previousRoll),
      laterEnrollments: listLaterEnrollments(roster, lesson.date),
      baseRevision: unsavedSubmission?.baseRevision ?? savedRoll?.revision ?? 0,
      unsavedSubmission,
      isTaken: (unsavedSubmission ?? savedRoll) !== undefined,
      mayReplaceUnseenRoll: canTakeAnyRoll && !classRolls.data && !savedRoll,
    };
  }, [roster, recentRolls, classRolls.data, submissions, lesson, canTakeAnyRoll, isReady]);

  const dataUpdatedAt = Math.max(classRolls.dataUpdatedAt, recentRolls?.updatedAt ?? 0);
  return { ...combineQueries([classRolls], roll), dataUpdatedAt };
}
