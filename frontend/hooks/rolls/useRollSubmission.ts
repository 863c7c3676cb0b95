import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSchoolNow } from '@/hooks/useSchoolClock';
import type { CancellationReason } from '@/services/api/generated';
import { offlineStore } from '@/services/offline/offlineStore';
import { selectDraftStatuses } from '@/services/offline/selectors';
import type { EditableRoll } from '@/utils/domain/editableRoll';
import { applyDraft, type RollPupil } from '@/utils/domain/rollPupils';
import type { Lesson, PupilStatuses } from '@/utils/domain/rolls';
import type { LessonReport } from '@/utils/domain/submissions';
import { findNextCombinedLesson } from '@/utils/domain/teacherHome';

import { useQueueRolls } from './useQueueRolls';
import { useHomeSources } from './useTeacherHome';

/** From this size, a class that is wholly absent more likely had no lesson. */
const MIN_EMPTY_CLASS_SIZE = 10;

type RollQuestion =
  | { kind: 'awayPupils'; pupils: RollPupil[]; statuses: PupilStatuses }
  | { kind: 'allAbsent'; statuses: PupilStatuses }
  | { kind: 'cancellationReason' };

export interface RollSubmitter {
  isSubmitting: boolean;
  /** A combined lesson whose roll opens after this one. */
  nextLesson?: Lesson;
  /** What the user must answer before the submission is queued. */
  question?: RollQuestion;
  setQuestion: (question: RollQuestion | undefined) => void;
  submitDraft: () => void;
  /** Continues after the question about away pupils. */
  submitStatuses: (statuses: PupilStatuses) => void;
  /** Asks nothing. */
  queueStatuses: (statuses: PupilStatuses) => void;
  cancelLesson: (reason: CancellationReason) => void;
}

function isWholeClassAbsent(statuses: PupilStatuses): boolean {
  const values = Object.values(statuses);
  return values.length >= MIN_EMPTY_CLASS_SIZE && values.every((status) => status === 'absent');
}

/** Asks the questions that precede a submission, then queues it. */
export function useRollSubmission(
  lesson: Lesson,
  { pupils, baseRevision }: EditableRoll,
): RollSubmitter {
  const { t } = useTranslation();
  const [question, setQuestion] = useState<RollQuestion>();
  const { data: sources } = useHomeSources(useSchoolNow());
  const nextLesson = sources && findNextCombinedLesson(sources, lesson);
  const { isSubmitting, queueRolls } = useQueueRolls(nextLesson);

  function queueReport(report: LessonReport): void {
    setQuestion(undefined);
    const submittedKey = onlineManager.isOnline() ? 'rolls.submitted' : 'rolls.submittedOffline';
    const toast = t(report.cancellationReason ? 'rolls.notHeld.saved' : submittedKey);
    void queueRolls([{ ...report, baseRevision }], toast);
  }

  function queueStatuses(statuses: PupilStatuses): void {
    queueReport({ ...lesson, statuses });
  }

  function submitStatuses(statuses: PupilStatuses): void {
    if (isWholeClassAbsent(statuses)) setQuestion({ kind: 'allAbsent', statuses });
    else queueStatuses(statuses);
  }

  function submitDraft(): void {
    const statuses = applyDraft(pupils, selectDraftStatuses(offlineStore.getState(), lesson));
    const awayPupils = pupils.filter(
      ({ isAway, pupil_id }) => isAway && statuses[pupil_id] === 'present',
    );
    if (awayPupils.length > 0) setQuestion({ kind: 'awayPupils', pupils: awayPupils, statuses });
    else submitStatuses(statuses);
  }

  return {
    isSubmitting,
    nextLesson,
    question,
    setQuestion,
    submitDraft,
    submitStatuses,
    queueStatuses,
    cancelLesson: (cancellationReason) =>
      queueReport({ ...lesson, statuses: {}, cancellationReason }),
  };
}
