import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { type ExcuseSummary, type ExcuseUpdate, updateExcuse } from '@/services/api/generated';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';
import { isLongExcuse } from '@/utils/domain/excuses';
import { formatExcuseDates } from '@/utils/formatting/excuses';

type Decision = ExcuseUpdate['state'];

interface ExcuseDecision {
  /** Declining an accepted excuse undoes it. Undoing a range, or accepting a long one, asks first. */
  decideExcuse: (excuse: ExcuseSummary, state: Decision) => Promise<void>;
  /** Takes the excuse because a recycled list row keeps its hook state. */
  getPendingDecision: (excuse: ExcuseSummary) => Decision | undefined;
}

export function useExcuseDecision(): ExcuseDecision {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const { mutate, isPending, variables } = useApiMutation(['excuses', 'alerts'], {
    mutationFn: ({ excuse, state }: { excuse: ExcuseSummary; state: Decision }) =>
      updateExcuse({
        path: { excuse_id: excuse.id },
        body: { state, expected_state: excuse.state },
      }),
    isInPlace: true,
    onSuccess(_response, { excuse, state }) {
      showToast(t(`excuses.toast.${excuse.state === 'accepted' ? 'undone' : state}`));
    },
  });

  async function confirmDecision(excuse: ExcuseSummary, state: Decision): Promise<boolean> {
    const dates = formatExcuseDates(excuse, today);
    if (state === 'accepted' && isLongExcuse(excuse)) {
      return requestConfirmation({
        title: t('excuses.acceptLongTitle'),
        message: t('excuses.acceptLongMessage', { dates }),
        confirmLabel: t('excuses.acceptLong'),
      });
    }
    if (excuse.state !== 'accepted' || excuse.start_date === excuse.end_date) return true;
    return requestConfirmation({
      title: t('excuses.undoTitle'),
      message: t('excuses.undoMessage', { dates }),
      confirmLabel: t('excuses.undo'),
      cancelLabel: t('excuses.keep'),
      isDestructive: true,
    });
  }

  return {
    async decideExcuse(excuse, state) {
      if (await confirmDecision(excuse, state)) mutate({ excuse, state });
    },
    getPendingDecision: ({ id }) =>
      isPending && variables.excuse.id === id ? variables.state : undefined,
  };
}
