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
import type { SheetRoll } from '@/utils/domain/daySheet';
import { applyDraft } from '@/utils/domain/rollPupils';

interface DaySheetSubmitter {
  isSubmitting: boolean;
  submitRolls: () => Promise<void>;
}

/** Queues one roll for each lesson, from its draft, and leaves the screen. */
export function useDaySheetSubmission(rolls: SheetRoll[]): DaySheetSubmitter {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // isSubmitting changes a render later, which would let a double tap submit twice.
  const hasStarted = useRef(false);

  async function submitRolls(): Promise<void> {
    if (hasStarted.current) return;
    hasStarted.current = true;
    setIsSubmitting(true);
    try {
      for (const { lesson, roll } of rolls) {
        const draft = selectDraftStatuses(offlineStore.getState(), lesson);
        await enqueueRoll(
          { ...lesson, statuses: applyDraft(roll.pupils, draft) },
          roll.baseRevision,
        );
      }
      const key = onlineManager.isOnline() ? 'submitted' : 'submittedOffline';
      showToast(t(`daySheet.${key}`, { count: rolls.length }));
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showErrorToast(error);
      hasStarted.current = false;
      setIsSubmitting(false);
    }
    void requestSync();
  }

  return { isSubmitting, submitRolls };
}
