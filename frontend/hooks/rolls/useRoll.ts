import { useMemo } from 'react';

import { useOfflineStore } from '@/hooks/useOfflineStore';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { combineQueries, type QueryState } from '@/services/api/combineQueries';
import type { CancellationReason } from '@/services/api/generated';
import { selectSubmissions } from '@/services/offline/selectors';
import { getClassRollOptions } from '@/services/queries/rolls';
import {
  type LaterEnrollment,
  listLaterEnrollments,
  listRollPupils,
  type RollPupil,
} from '@/utils/domain/rollPupils';
import { findRoll, isOfLesson, selectLatestRevisions, summarizeRoll } from '@/utils/domain/rolls';
import { findUnsavedSubmission, isUnsaved, type LocalSubmission } from '@/utils/domain/submissions';

import type { RollLesson } from './useRollLesson';

export interface EditableRoll {
  pupils: RollPupil[];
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

/** The lesson's pupils with their saved or queued statuses. It does not re-render on a tap. */
export function useRoll({
  lesson,
  refusalMessage,
  exceedsMaxRollAge,
}: RollLesson): QueryState<EditableRoll> {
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
  const isToday = lesson.date === useSchoolToday();
  const isSynced = isToday || (isInRecentRolls && !exceedsMaxRollAge);
  const { data: page, dataUpdatedAt: pageUpdatedAt } = classRolls;

  const roll = useMemo(() => {
    if (!roster || !isReady) return undefined;
    const storedRolls = recentRolls?.data.items ?? [];
    // A cached page can still hold a roll or a cancellation that a later sync found deleted.
    const isListedAfterPage = isSynced && (recentRolls?.data.listedAt ?? 0) > pageUpdatedAt;
    const pageRolls = (page?.items ?? []).filter(
      (item) => !isListedAfterPage || !isOfLesson(item, lesson),
    );
    const cancellations =
      recentRolls && recentRolls.updatedAt > pageUpdatedAt && (isSynced || !page)
        ? recentRolls.data.cancellations
        : page?.cancellations;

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
    return {
      pupils: listRollPupils(roster, lesson, {
        savedRoll,
        unsavedStatuses: unsavedRoll?.statuses,
        knownRolls,
      }),
      laterEnrollments: listLaterEnrollments(roster, lesson.date),
      baseRevision: unsavedRoll?.baseRevision ?? savedRoll?.revision ?? 0,
      unsavedSubmission,
      isTaken,
      savedRevision: savedRoll?.revision,
      cancellation: queuedReason
        ? { reason: queuedReason }
        : cancellations?.find((item) => isOfLesson(item, lesson)),
      isAwaitingApproval: !isTaken && (page?.pending_slot_ids ?? []).includes(lesson.slot.id),
      isSavedRollUnknown: canTakeAnyRoll && !page && !savedRoll,
    };
  }, [
    roster,
    recentRolls,
    page,
    pageUpdatedAt,
    submissions,
    lesson,
    canTakeAnyRoll,
    isReady,
    isSynced,
  ]);

  const dataUpdatedAt = Math.max(pageUpdatedAt, recentRolls?.updatedAt ?? 0);
  return { ...combineQueries([classRolls], roll), dataUpdatedAt };
}
