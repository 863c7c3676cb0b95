import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Alert } from '@/services/api/generated';
import limits from '@/services/api/generated/limits.json';

export interface AlertSelection {
  isSelecting: boolean;
  selectedAlerts: Alert[];
  selectAlerts: (alerts: Alert[]) => void;
  toggleAlert: (alert: Alert) => void;
  stopSelecting: () => void;
}

/** An alert that leaves listedAlerts, through a filter or a refetch, is no longer selected. */
export function useAlertSelection(listedAlerts: Alert[]): AlertSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;
  const selectedAlerts = listedAlerts.filter(({ id }) => selectedIds?.has(id));

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  function selectAlerts(alerts: Alert[]): void {
    setSelectedIds(new Set(alerts.slice(0, limits.max_batch_size).map(({ id }) => id)));
  }

  return {
    isSelecting,
    selectedAlerts,
    selectAlerts,
    toggleAlert(alert) {
      const otherAlerts = selectedAlerts.filter(({ id }) => id !== alert.id);
      selectAlerts(selectedIds?.has(alert.id) ? otherAlerts : [...otherAlerts, alert]);
    },
    stopSelecting: () => setSelectedIds(null),
  };
}
