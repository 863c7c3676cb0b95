import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, type Option, OptionSheet } from '@/components/ui';
import type { AlertInboxState } from '@/hooks/alerts/useAlertInbox';
import { useClasses } from '@/hooks/pupils/classes/useClasses';
import { useClassOptions } from '@/hooks/pupils/classes/useClassOptions';
import { usePermissions } from '@/hooks/usePermissions';
import { GENDERS } from '@/utils/domain/pupilValues';

const RISK_LEVELS = ['high', 'watch'] as const;

interface FilterChipProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function FilterChip<Value extends string>({
  label,
  ...selectionProps
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { options, value, onChange } = selectionProps;

  if (value !== undefined) {
    const valueLabel = options.find((option) => option.value === value)?.label ?? label;
    return (
      <Chip
        role="button"
        isSelected
        label={valueLabel}
        accessibilityLabel={t('alerts.filters.remove', { label: valueLabel })}
        trailingIcon="close"
        onPress={() => onChange(undefined)}
      />
    );
  }
  return (
    <>
      <Chip
        role="button"
        label={label}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet title={label} {...selectionProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function AlertFilterChips({ inbox }: { inbox: AlertInboxState }): ReactElement {
  const { t } = useTranslation();
  const { schoolId, tab, filters, setFilters } = inbox;
  const canManageAlerts = usePermissions(schoolId).can('manageAlerts');
  const classOptions = useClassOptions(schoolId);
  const { data: classes = [] } = useClasses(schoolId);
  const levels = new Set(classes.filter(({ archived }) => !archived).map(({ level }) => level));

  return (
    <ChipRow>
      {classOptions.length > 0 && (
        <FilterChip
          label={t('alerts.filters.class')}
          options={classOptions}
          value={filters.class_id}
          onChange={(class_id) => setFilters({ ...filters, class_id })}
        />
      )}
      <FilterChip
        label={t('alerts.filters.gender')}
        options={GENDERS.map((value) => ({ value, label: t(`common.genderPlural.${value}`) }))}
        value={filters.gender}
        onChange={(gender) => setFilters({ ...filters, gender })}
      />
      {levels.size > 0 && (
        <FilterChip
          label={t('alerts.filters.level')}
          options={[...levels].map((value) => ({ value, label: value }))}
          value={filters.level}
          onChange={(level) => setFilters({ ...filters, level })}
        />
      )}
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
