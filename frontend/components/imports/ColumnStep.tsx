import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Notice, RowGroup, ScreenScrollView, Text, Touchable } from '@/components/ui';
import type { ImportState } from '@/hooks/imports/useImport';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { ImportField, ImportTable } from '@/services/api/generated';
import type { FieldTexts, ImportPreview } from '@/utils/domain/imports';
import { formatShortList, joinDetails } from '@/utils/formatting/text';

import { ColumnSheet } from './ColumnSheet';
import { ImportCounts } from './ImportCounts';
import { ImportFileCard } from './ImportFileCard';

interface ColumnRowProps {
  table: ImportTable;
  field: ImportField;
  example: string | undefined;
  onPress: () => void;
}

function ColumnRow({ table, field, example, onPress }: ColumnRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const headers = table.columns[field] ?? [];
  const isMissing = table.missing_fields.includes(field);
  const label = t(`imports.fields.${field}`);
  const usesSheetNames = field === 'class_name' && table.sheet_names.length > 0;
  const defaultSource = usesSheetNames ? t('imports.columns.sheetNames') : undefined;
  const source = isMissing ? t('imports.columns.choose') : headers.join(' + ') || defaultSource;
  const samples = table.available_columns
    .filter(({ header }) => headers.includes(header))
    .map(({ sample }) => sample);
  const details = example || joinDetails(...samples);
  const sourceColor = source ? 'foreground' : 'muted';

  return (
    <Touchable
      aria-label={`${label}: ${joinDetails(source ?? t('imports.columns.none'), details)}`}
      className="min-h-14 flex-row items-center gap-3 py-2.5"
      onPress={onPress}
    >
      {!isNarrow && (
        <Text variant="secondary" className="w-[30%]">
          {label}
        </Text>
      )}
      <View className="flex-1">
        {isNarrow && <Text variant="caption">{label}</Text>}
        <Text weight="semibold" color={isMissing ? 'danger' : sourceColor}>
          {source ?? t('imports.columns.none')}
        </Text>
        {details ? (
          <Text variant="secondary" numberOfLines={2}>
            {details}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-down" color="muted" size={18} />
    </Touchable>
  );
}

interface ColumnStepProps {
  state: ImportState;
  preview: ImportPreview;
  fields: ImportField[];
  /** What was read for a field, shown in place of its column's first cell. */
  examples?: FieldTexts;
  children?: ReactNode;
}

export function ColumnStep({
  state,
  preview,
  fields,
  examples,
  children,
}: ColumnStepProps): ReactElement {
  const { t } = useTranslation();
  const [openField, setOpenField] = useState<ImportField>();
  const { table } = preview;

  return (
    <ScreenScrollView>
      <ImportFileCard state={state} />
      <RowGroup>
        {fields.map((field) => (
          <ColumnRow
            key={field}
            table={table}
            field={field}
            example={examples?.[field]}
            onPress={() => setOpenField(field)}
          />
        ))}
      </RowGroup>
      {table.missing_fields.length === 0 && <ImportCounts preview={preview} />}
      {table.skipped_sheet_names.length > 0 && (
        <Notice
          icon="eye-off"
          tone="warning"
          message={t('imports.columns.skippedSheets', {
            count: table.skipped_sheet_names.length,
            names: formatShortList(table.skipped_sheet_names),
          })}
        />
      )}
      {children}
      {openField && (
        <ColumnSheet
          table={table}
          field={openField}
          onSelect={(headers) => state.selectColumns(openField, headers)}
          onClose={() => setOpenField(undefined)}
        />
      )}
    </ScreenScrollView>
  );
}
