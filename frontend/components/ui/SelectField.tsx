import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { matchesSearch } from '@/utils/formatting/names';

import { NoSearchResults } from './EmptyState';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';
import { SearchField } from './SearchField';
import { CheckRow } from './SelectionRows';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MIN_SEARCHABLE_OPTION_COUNT = 12;
const MAX_VISIBLE_OPTION_COUNT = 60;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface SelectionProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: SelectionProps<Value> & { title: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label }) => matchesSearch(label, search));

  return (
    <Sheet title={title} onClose={onClose}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField label={t('common.search')} value={search} onChange={setSearch} />
      )}
      {search !== '' && matches.length === 0 && <NoSearchResults />}
      <View role="radiogroup">
        {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option) => (
          <CheckRow
            key={option.value}
            role="radio"
            title={option.label}
            subtitle={option.description}
            value={option.value === value}
            onChange={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
      {matches.length > MAX_VISIBLE_OPTION_COUNT && (
        <Text variant="secondary" className="text-center">
          {t('common.searchForMore')}
        </Text>
      )}
    </Sheet>
  );
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & SelectionProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={options.find((option) => option.value === value)?.label}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
