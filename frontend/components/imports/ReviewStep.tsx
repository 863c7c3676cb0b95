import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice, ScreenList, SectionHeader, Text } from '@/components/ui';
import type { ImportState } from '@/hooks/imports/useImport';
import type { ImportRowStatus } from '@/services/api/generated';
import {
  type FieldTexts,
  getRowKey,
  type ImportPreview,
  type PreviewRow,
} from '@/utils/domain/imports';

import { ImportCounts } from './ImportCounts';
import { ImportFileCard } from './ImportFileCard';
import { ImportRowCard } from './ImportRowCard';
import { RowCorrectionSheet } from './RowCorrectionSheet';

const SECTION_ORDER: ImportRowStatus[] = ['invalid', 'update', 'valid', 'duplicate', 'skipped'];

interface ReviewStepProps<Row> {
  state: ImportState;
  preview: Omit<ImportPreview, 'rows'> & { rows: Row[] };
  describeRow: (row: Row) => { title: string; details: string[] };
  /** The fields that a correction can change, with their current texts. */
  getRowTexts: (row: Row) => FieldTexts;
  children?: ReactNode;
}

export function ReviewStep<Row extends PreviewRow>({
  state,
  preview,
  describeRow,
  getRowTexts,
  children,
}: ReviewStepProps<Row>): ReactElement {
  const { t } = useTranslation();
  const [firstSection, setFirstSection] = useState<ImportRowStatus>('invalid');
  const [openRow, setOpenRow] = useState<Row>();
  const items = [...new Set([firstSection, ...SECTION_ORDER])].flatMap((status) => {
    const rows = preview.rows.filter((row) => row.status === status);
    return rows.length > 0 ? [status, ...rows] : [];
  });

  const header = (
    <View className="gap-3.5 pb-3">
      <ImportFileCard state={state} />
      <ImportCounts preview={preview} onSelect={setFirstSection} />
      {children}
      <Button
        variant="secondary"
        icon="options"
        isCompact
        label={t('imports.steps.columns')}
        onPress={() => state.openStep('columns')}
      />
    </View>
  );

  return (
    <>
      <ScreenList
        data={items}
        getItemType={(item) => typeof item}
        keyExtractor={(item) => (typeof item === 'string' ? item : getRowKey(item))}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <View>
              <SectionHeader title={t(`imports.sections.${item}`)} />
              {item === 'invalid' && (
                <Text variant="secondary">{t('imports.correction.hint')}</Text>
              )}
            </View>
          ) : (
            <ImportRowCard row={item} {...describeRow(item)} onPress={() => setOpenRow(item)} />
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Notice icon="alert-circle" tone="warning" message={t('imports.noRows')} />
        }
      />
      {openRow && (
        <RowCorrectionSheet
          row={openRow}
          texts={getRowTexts(openRow)}
          onSubmit={(values) => state.correctRow(openRow, values)}
          onClose={() => setOpenRow(undefined)}
        />
      )}
    </>
  );
}
