import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { type AlertPage, type Gender, listAlerts, type RiskLevel } from '@/services/api/generated';
import { fetchFullList, type PagedQuery } from '@/services/api/pagination';
import { type AlertGroup, groupAlerts } from '@/utils/domain/alerts';

import { useAlerts } from './useAlerts';
import { type AlertSelection, useAlertSelection } from './useAlertSelection';

export const INBOX_TABS = ['unresolved', 'resolved'] as const;
type InboxTab = (typeof INBOX_TABS)[number];

interface AlertFilters {
  class_id?: string;
  gender?: Gender;
  level?: string;
  risk?: RiskLevel;
  due_only?: true;
}

export interface AlertInboxState {
  query: PagedQuery<AlertPage>;
  groups: AlertGroup[];
  schoolId: string;
  totalLabel: string | undefined;
  tab: InboxTab;
  selectTab: (tab: InboxTab) => void;
  filters: AlertFilters;
  setFilters: (filters: AlertFilters) => void;
  selection: AlertSelection;
  /** Selects every alert that matches the filters, on pages that are not loaded too. */
  selectAllAlerts: () => void;
  isSelectingAll: boolean;
}

export function useAlertInbox(schoolId: string): AlertInboxState {
  const { t } = useTranslation();
  const [tab, setTab] = useState<InboxTab>('unresolved');
  const [filters, setFilters] = useState<AlertFilters>({});
  const scope = { school_id: schoolId, state: tab };
  const { query, items } = useAlerts({
    ...scope,
    ...filters,
    group_by_pupil: tab === 'unresolved',
  });
  // A mutation, so that thousands of alerts stay out of the persisted query cache.
  const fullList = useApiMutation([], {
    mutationFn: (listFilters: AlertFilters) =>
      fetchFullList(listAlerts, { ...scope, ...listFilters }, {}),
  });
  const allAlerts = query.hasNextPage && fullList.variables === filters ? fullList.data : undefined;
  const alertsById = new Map([...(allAlerts ?? []), ...items].map((alert) => [alert.id, alert]));
  const selection = useAlertSelection([...alertsById.values()]);
  const count = query.data?.pages[0]?.total_count;

  return {
    schoolId,
    query,
    groups: groupAlerts(items),
    totalLabel: count ? t(`alerts.inbox.total.${tab}`, { count }) : undefined,
    tab,
    selectTab(selectedTab) {
      selection.stopSelecting();
      setTab(selectedTab);
      setFilters({ ...filters, due_only: undefined });
    },
    filters,
    setFilters,
    selection,
    selectAllAlerts() {
      if (query.hasNextPage) fullList.mutate(filters, { onSuccess: selection.selectAlerts });
      else selection.selectAlerts(items);
    },
    isSelectingAll: fullList.isPending,
  };
}
