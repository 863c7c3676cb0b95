import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PupilFilterChips } from '@/components/pupils/PupilFilterChips';
import { Chip, ChipRow, FilterChip } from '@/components/ui';
import type { AlertInboxState } from '@/hooks/alerts/useAlertInbox';
import { usePermissions } from '@/hooks/usePermissions';

const RISK_LEVELS = ['high', 'watch'] as const;

export function AlertFilterChips({ inbox }: { inbox: AlertInboxState }): ReactElement {
  const { t } = useTranslation();
  const { schoolId, tab, filters, setFilters } = inbox;
  const canManageAlerts = usePermissions(schoolId).can('manageAlerts');

  return (
    <ChipRow>
      <PupilFilterChips
        schoolId={schoolId}
        filters={filters}
        onChange={(changes) => setFilters({ ...filters, ...changes })}
      />
      <FilterChip
        label={t('alerts.filters.risk')}
        options={RISK_LEVELS.map((value) => ({ value, label: t(`common.risk.${value}`) }))}
        value={filters.risk}
        onChange={(risk) => setFilters({ ...filters, risk })}
      />
      {tab === 'unresolved' && canManageAlerts && (
        <Chip
          label={t('alerts.filters.due')}
          isSelected={filters.due_only}
          onPress={() => setFilters({ ...filters, due_only: filters.due_only ? undefined : true })}
        />
      )}
    </ChipRow>
  );
}
