import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';
import { type Option, OptionSheet } from './SelectField';

interface FilterChipProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value extends string>({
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
