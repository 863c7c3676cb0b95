import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, CheckRow, Sheet } from '@/components/ui';
import type { ImportField, ImportTable } from '@/services/api/generated';
import { setIncluded } from '@/utils/domain/lists';

/** Fields that a file can spread over columns: a middle name, a second phone, a start and an end. */
const MULTI_COLUMN_FIELDS: ImportField[] = [
  'class_name',
  'last_name',
  'first_name',
  'parent_phone',
  'phone',
  'hour',
];

interface ColumnSheetProps {
  table: ImportTable;
  field: ImportField;
  onSelect: (headers: string[]) => void;
  onClose: () => void;
}

export function ColumnSheet({ table, field, onSelect, onClose }: ColumnSheetProps): ReactElement {
  const { t } = useTranslation();
  const [headers, setHeaders] = useState(table.columns[field] ?? []);
  const isMultiple = MULTI_COLUMN_FIELDS.includes(field);

  function submitHeaders(selectedHeaders: string[]): void {
    onClose();
    onSelect(selectedHeaders);
  }

  function toggleHeader(header: string, isChecked: boolean): void {
    if (!isMultiple) submitHeaders([header]);
    else setHeaders(setIncluded(headers, header, isChecked));
  }

  return (
    <Sheet
      title={t(`imports.fields.${field}`)}
      subtitle={t(isMultiple ? 'imports.columns.chooseSeveral' : 'imports.columns.choose')}
      footer={
        isMultiple && <Button label={t('common.done')} onPress={() => submitHeaders(headers)} />
      }
      onClose={onClose}
    >
      <View role={isMultiple ? 'group' : 'radiogroup'}>
        {table.available_columns.map(({ header, sample }) => (
          <CheckRow
            key={header}
            role={isMultiple ? 'checkbox' : 'radio'}
            title={header}
            subtitle={sample}
            value={headers.includes(header)}
            onChange={(isChecked) => toggleHeader(header, isChecked)}
          />
        ))}
        {!isMultiple && (
          <CheckRow
            role="radio"
            title={t(`imports.columns.${field === 'full_name' ? 'separateNames' : 'none'}`)}
            value={headers.length === 0}
            onChange={() => submitHeaders([])}
          />
        )}
      </View>
    </Sheet>
  );
}
