import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Metric,
  MetricRow,
  Notice,
  ScreenList,
  SectionHeader,
  SegmentedField,
} from '@/components/ui';
import type { PupilImportState } from '@/hooks/pupils/usePupilImport';
import type { DateOrder, ImportRow, ImportRowStatus, PupilImport } from '@/services/api/generated';
import { formatNumber } from '@/utils/formatting/numbers';

import { ImportFileCard } from './ImportFileCard';
import { ImportRowCard } from './ImportRowCard';

const DATE_ORDERS: DateOrder[] = ['day_first', 'month_first'];
const SECTION_ORDER: ImportRowStatus[] = ['invalid', 'valid', 'duplicate'];
const METRICS = [
  { status: 'valid', color: 'success' },
  { status: 'invalid', color: 'danger' },
  { status: 'duplicate', color: 'foreground' },
] as const;

interface ImportPreviewProps {
  state: PupilImportState;
  preview: PupilImport;
}

export function ImportPreview({ state, preview }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const listRows = (status: ImportRowStatus): ImportRow[] =>
    preview.rows.filter((row) => row.status === status);
  const items = SECTION_ORDER.flatMap((status) => {
    const rows = listRows(status);
    return rows.length > 0 ? [status, ...rows] : [];
  });

  const header = (
    <View className="gap-3.5 pb-3">
      <ImportFileCard state={state} />
      <MetricRow>
        {METRICS.map(({ status, color }) => {
          const rowCount = listRows(status).length;
          return (
            <Metric
              key={status}
              value={formatNumber(rowCount)}
              label={t(`imports.counts.${status}`)}
              color={rowCount > 0 ? color : 'muted'}
            />
          );
        })}
      </MetricRow>
      {preview.is_date_order_ambiguous && (
        <SegmentedField
          label={t('imports.dateOrder.label')}
          hint={t('imports.dateOrder.hint')}
          options={DATE_ORDERS.map((value) => ({ value, label: t(`imports.dateOrder.${value}`) }))}
          value={preview.date_order}
          onChange={state.requestPreview}
        />
      )}
      {!preview.has_phone_column && (
        <Notice icon="call" tone="warning" message={t('imports.noPhoneColumn')} />
      )}
    </View>
  );

  return (
    <ScreenList
      data={items}
      getItemType={(item) => typeof item}
      keyExtractor={(item) => (typeof item === 'string' ? item : String(item.line_number))}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeader title={t(`imports.sections.${item}`)} />
        ) : (
          <ImportRowCard row={item} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Notice icon="alert-circle" tone="warning" message={t('imports.noRows')} />
      }
    />
  );
}
