import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Alert } from '@/services/api/generated';

export interface AlertSelection {
  isSelecting: boolean;
  selectedAlerts: Alert[];
  selectAlerts: (alerts: Alert[]) => void;
  isSelected: (alerts: Alert[]) => boolean;
  toggleAlerts: (alerts: Alert[]) => void;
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
    setSelectedIds(new Set(alerts.map(({ id }) => id)));
  }

  function isSelected(alerts: Alert[]): boolean {
    return alerts.some(({ id }) => selectedIds?.has(id));
  }

  return {
    isSelecting,
    selectedAlerts,
    selectAlerts,
    isSelected,
    toggleAlerts(alerts) {
      const otherAlerts = selectedAlerts.filter(({ id }) =>
        alerts.every((alert) => alert.id !== id),
      );
      selectAlerts(isSelected(alerts) ? otherAlerts : [...otherAlerts, ...alerts]);
    },
    stopSelecting: () => setSelectedIds(null),
  };
}
