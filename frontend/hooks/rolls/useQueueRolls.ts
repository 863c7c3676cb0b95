import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { showErrorToast } from '@/services/errorReporting';
import { enqueueRoll } from '@/services/offline/rollQueue';
import { requestSync } from '@/services/offline/syncScheduler';
import { startTapGuard } from '@/stores/tapGuardStore';
import { showToast } from '@/stores/toastStore';
import type { Lesson } from '@/utils/domain/rolls';
import type { LessonReport } from '@/utils/domain/submissions';

interface RollQueuer {
  isSubmitting: boolean;
  queueRolls: (rolls: (LessonReport & { baseRevision: number })[], toast: string) => Promise<void>;
}

/** Queues rolls once, then opens nextLesson or leaves the screen. It waits for no network. */
export function useQueueRolls(nextLesson?: Lesson): RollQueuer {
  const navigation = useNavigation();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // isSubmitting changes a render later, which would let a double tap submit twice.
  const hasStarted = useRef(false);

  function leaveLesson(): void {
    if (!nextLesson) return navigation.goBack();
    startTapGuard();
    navigation.navigate('TakeRoll', { slotId: nextLesson.slot.id, date: nextLesson.date });
  }

  return {
    isSubmitting,
    async queueRolls(rolls, toast) {
      if (hasStarted.current) return;
      hasStarted.current = true;
      setIsSubmitting(true);
      try {
        for (const roll of rolls) await enqueueRoll(roll, roll.baseRevision);
        showToast(toast);
        if (navigation.isFocused()) leaveLesson();
      } catch (error) {
        showErrorToast(error);
        hasStarted.current = false;
        setIsSubmitting(false);
      }
      void requestSync();
    },
  };
}
