import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { type ExcuseSummary, type ExcuseUpdate, updateExcuse } from '@/services/api/generated';
import { waitForRefetch } from '@/services/api/waitForRefetch';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';
import { formatDateRange } from '@/utils/formatting/dates';

type Decision = ExcuseUpdate['state'];

interface ExcuseDecision {
  /** Declining an accepted excuse undoes it, after a confirmation if it covers several days. */
  decideExcuse: (excuse: ExcuseSummary, state: Decision) => Promise<void>;
  /** Takes the excuse because a recycled list row keeps its hook state. */
  getPendingDecision: (excuse: ExcuseSummary) => Decision | undefined;
}

export function useExcuseDecision(): ExcuseDecision {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useApiMutation(['excuses', 'alerts'], {
    mutationFn: ({ excuse, state }: { excuse: ExcuseSummary; state: Decision }) =>
      updateExcuse({ path: { excuse_id: excuse.id }, body: { state } }),
    async onSuccess(_response, { excuse, state }) {
      showToast(t(`excuses.toast.${excuse.state === 'accepted' ? 'undone' : state}`));
      await waitForRefetch();
    },
  });

  function confirmUndo({ start_date, end_date }: ExcuseSummary): Promise<boolean> {
    return requestConfirmation({
      title: t('excuses.undoTitle'),
      message: t('excuses.undoMessage', { dates: formatDateRange(start_date, end_date) }),
      confirmLabel: t('excuses.undo'),
      cancelLabel: t('excuses.keep'),
      isDestructive: true,
    });
  }

  return {
    async decideExcuse(excuse, state) {
      const undoesRange = excuse.state === 'accepted' && excuse.start_date !== excuse.end_date;
      if (!undoesRange || (await confirmUndo(excuse))) mutate({ excuse, state });
    },
    getPendingDecision: ({ id }) =>
      isPending && variables.excuse.id === id ? variables.state : undefined,
  };
}
