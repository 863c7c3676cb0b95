import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Gender, RiskLevel } from '@/services/api/generated';

import { type AlertList, useAlerts } from './useAlerts';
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

export interface AlertInboxState extends AlertList {
  schoolId: string;
  totalLabel: string | undefined;
  tab: InboxTab;
  selectTab: (tab: InboxTab) => void;
  filters: AlertFilters;
  setFilters: (filters: AlertFilters) => void;
  selection: AlertSelection;
}

export function useAlertInbox(schoolId: string): AlertInboxState {
  const { t } = useTranslation();
  const [tab, setTab] = useState<InboxTab>('unresolved');
  const [filters, setFilters] = useState<AlertFilters>({});
  const { query, items } = useAlerts({ school_id: schoolId, state: tab, ...filters });
  const selection = useAlertSelection(items);
  const count = query.data?.pages[0]?.total_count;

  return {
    schoolId,
    query,
    items,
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
  };
}
