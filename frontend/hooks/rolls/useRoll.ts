import { useMemo } from 'react';

import { useOfflineStore } from '@/hooks/useOfflineStore';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { combineQueries, type QueryState } from '@/services/api/combineQueries';
import { selectSubmissions } from '@/services/offline/selectors';
import { getClassRollOptions } from '@/services/queries/rolls';
import {
  buildEditableRoll,
  type EditableRoll,
  type RollSources,
} from '@/utils/domain/editableRoll';
import { getLessonKey } from '@/utils/domain/rolls';

import type { RollLesson } from './useRollLesson';

/** What the phone knows of the rolls of the lesson's class and date. */
export function useRollSources({
  lesson,
  refusalMessage,
  exceedsMaxRollAge,
}: Pick<RollLesson, 'lesson' | 'refusalMessage' | 'exceedsMaxRollAge'>): QueryState<RollSources> {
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

  const sources = useMemo(() => {
    if (!roster || !isReady) return undefined;
    // A cached page can still hold a cancellation that a later sync found deleted.
    const cancellations =
      recentRolls && recentRolls.updatedAt > pageUpdatedAt && (isSynced || !page)
        ? recentRolls.data.cancellations
        : page?.cancellations;
    return {
      roster,
      storedRolls: recentRolls?.data.items ?? [],
      page,
      isListedAfterPage: isSynced && (recentRolls?.data.listedAt ?? 0) > pageUpdatedAt,
      needsPage: canTakeAnyRoll,
      cancellations,
      submissions,
    };
  }, [roster, recentRolls, page, pageUpdatedAt, submissions, canTakeAnyRoll, isReady, isSynced]);

  const dataUpdatedAt = Math.max(pageUpdatedAt, recentRolls?.updatedAt ?? 0);
  return { ...combineQueries([classRolls], sources), dataUpdatedAt };
}

/** It does not re-render on a tap. */
export function useRoll(rollLesson: RollLesson): QueryState<EditableRoll> {
  const { lesson } = rollLesson;
  const { data: sources, ...queryState } = useRollSources(rollLesson);
  const pickedPupilIds = useOfflineStore(
    ({ drafts }) => drafts[getLessonKey(lesson)]?.pickedPupilIds,
  );
  const data = useMemo(
    () => sources && buildEditableRoll(sources, lesson, pickedPupilIds),
    [sources, lesson, pickedPupilIds],
  );
  return { ...queryState, data };
}
