import { useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/services/errorReporting';
import { offlineStore } from '@/services/offline/offlineStore';
import { enqueueRoll } from '@/services/offline/rollQueue';
import { selectDraftStatuses } from '@/services/offline/selectors';
import { requestSync } from '@/services/offline/syncScheduler';
import { showToast } from '@/stores/toastStore';
import { applyDraft } from '@/utils/domain/rollPupils';
import type { Lesson } from '@/utils/domain/rolls';

import type { EditableRoll } from './useRoll';

interface RollSubmitter {
  isSubmitting: boolean;
  submitRoll: (roll: EditableRoll) => void;
}

/** Queues the roll and leaves the screen without waiting for the network. */
export function useRollSubmission(lesson: Lesson): RollSubmitter {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // isSubmitting changes a render later, which would let a double tap submit twice.
  const hasStarted = useRef(false);

  async function queueRoll({ pupils, baseRevision }: EditableRoll): Promise<void> {
    const statuses = applyDraft(pupils, selectDraftStatuses(offlineStore.getState(), lesson));
    await enqueueRoll({ ...lesson, statuses }, baseRevision);
    showToast(t(onlineManager.isOnline() ? 'rolls.submitted' : 'rolls.submittedOffline'));
    void requestSync();
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    isSubmitting,
    submitRoll(roll) {
      if (hasStarted.current) return;
      hasStarted.current = true;
      setIsSubmitting(true);
      queueRoll(roll).catch((error: unknown) => {
        showErrorToast(error);
        hasStarted.current = false;
        setIsSubmitting(false);
      });
    },
  };
}
