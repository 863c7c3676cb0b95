import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui';
import type { PriorityFilters } from '@/hooks/alerts/useFollowUpPriority';
import { usePermissions } from '@/hooks/usePermissions';

const FOLLOW_UP_FILTERS = ['none', 'due'] as const;

interface PriorityFilterChipsProps {
  schoolId: string;
  filters: PriorityFilters;
  onChange: (filters: PriorityFilters) => void;
}

export function PriorityFilterChips({
  schoolId,
  filters,
  onChange,
}: PriorityFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const canManageAlerts = usePermissions(schoolId).can('manageAlerts');
  const { gender, follow_up } = filters;

  return (
    <ChipRow>
      <Chip
        label={t('common.genderPlural.F')}
        isSelected={gender === 'F'}
        onPress={() => onChange({ follow_up, gender: gender ? undefined : 'F' })}
      />
      {canManageAlerts &&
        FOLLOW_UP_FILTERS.map((value) => (
          <Chip
            key={value}
            label={t(`alerts.filters.${value}`)}
            isSelected={follow_up === value}
            onPress={() => onChange({ gender, follow_up: follow_up === value ? undefined : value })}
          />
        ))}
    </ChipRow>
  );
}
