import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { type Alert, type AlertUpdate, updateAlerts } from '@/services/api/generated';
import limits from '@/services/api/generated/limits.json';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';
import { groupAlerts } from '@/utils/domain/alerts';
import { splitIntoChunks } from '@/utils/domain/lists';

export interface AlertActions {
  acknowledgeAlerts: (alerts: Alert[]) => void;
  resolveAlerts: (alerts: Alert[]) => Promise<void>;
  /** The state that a request in flight is giving to any of alerts. */
  getPendingState: (alerts: Alert[]) => AlertUpdate['state'];
  /** The alerts for which the note sheet is open; empty while it is closed. */
  noteAlerts: Alert[];
  openNoteSheet: (alerts: Alert[]) => void;
  closeNoteSheet: () => void;
  saveNote: (note: Omit<AlertUpdate, 'state'>) => Promise<void>;
}

export function useAlertActions(schoolId: string, onSaved?: () => void): AlertActions {
  const { t } = useTranslation();
  const [noteAlerts, setNoteAlerts] = useState<Alert[]>([]);
  const { mutate, mutateAsync, isPending, variables } = useApiMutation(['alerts'], {
    async mutationFn({ alerts, ...update }: AlertUpdate & { alerts: Alert[] }) {
      const alertIds = alerts.map(({ id }) => id);
      for (const alert_ids of splitIntoChunks(alertIds, limits.max_batch_size)) {
        await updateAlerts({ body: { ...update, school_id: schoolId, alert_ids } });
      }
    },
    isInPlace: true,
    onSuccess(_response, { alerts, state }) {
      showToast(t(`alerts.actions.${state ?? 'noted'}`, { count: alerts.length }));
      onSaved?.();
    },
  });

  function isUpdating(alert: Alert): boolean {
    return isPending && variables.alerts.some(({ id }) => id === alert.id);
  }

  return {
    acknowledgeAlerts: (alerts) => mutate({ alerts, state: 'acknowledged' }),
    async resolveAlerts(alerts) {
      const isConfirmed = await requestConfirmation({
        title: t('alerts.actions.resolveTitle', { count: alerts.length }),
        message: t('alerts.actions.resolveMessage'),
        confirmLabel: t('alerts.actions.resolve'),
      });
      if (isConfirmed) mutate({ alerts, state: 'resolved' });
    },
    getPendingState: (alerts) => (alerts.some(isUpdating) ? variables?.state : undefined),
    noteAlerts,
    // A note belongs to the pupil, so it is saved with only one of their alerts.
    openNoteSheet: (alerts) => setNoteAlerts(groupAlerts(alerts).map(([alert]) => alert)),
    closeNoteSheet: () => setNoteAlerts([]),
    async saveNote(note) {
      await mutateAsync({ alerts: noteAlerts, ...note });
      setNoteAlerts([]);
    },
  };
}
