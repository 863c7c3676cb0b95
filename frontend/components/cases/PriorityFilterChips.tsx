import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PupilFilterChips, type PupilFilters } from '@/components/pupils/PupilFilterChips';
import { Chip, ChipRow } from '@/components/ui';
import { useMembership } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';
import type { FollowUpFilter, FollowUpGroup } from '@/services/api/generated';

export interface PriorityFilters extends PupilFilters {
  school_id?: string;
  group?: FollowUpGroup;
  assignee_member_id?: string;
  follow_up?: FollowUpFilter;
}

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
  const membership = useMembership();
  const canWorkOnCases = usePermissions(schoolId).can('workOnCases');
  const isOwnOnly = filters.assignee_member_id === membership.id;

  function renderFollowUpChip(value: FollowUpFilter): ReactElement {
    const isSelected = filters.follow_up === value;
    return (
      <Chip
        label={t(`cases.list.filters.${value}`)}
        isSelected={isSelected}
        onPress={() => onChange({ ...filters, follow_up: isSelected ? undefined : value })}
      />
    );
  }

  return (
    <ChipRow>
      {canWorkOnCases && (
        <Chip
          label={t('cases.list.filters.mine')}
          isSelected={isOwnOnly}
          onPress={() =>
            onChange({ ...filters, assignee_member_id: isOwnOnly ? undefined : membership.id })
          }
        />
      )}
      {canWorkOnCases && renderFollowUpChip('due')}
      <PupilFilterChips
        schoolId={schoolId}
        filters={filters}
        onChange={(changes) => onChange({ ...filters, ...changes })}
      />
      {canWorkOnCases && renderFollowUpChip('none')}
    </ChipRow>
  );
}
