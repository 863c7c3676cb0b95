import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconCircle, Notice, Text, TextLink } from '@/components/ui';
import type { ImportState } from '@/hooks/imports/useImport';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { getErrorMessage } from '@/services/api/errors';
import { formatPercentage } from '@/utils/formatting/numbers';
import { joinDetails } from '@/utils/formatting/text';

function UploadProgress({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation();
  const percentage = Math.floor(progress * 100);
  const label =
    percentage < 100
      ? t('imports.uploading', { percentage: formatPercentage(percentage) })
      : t('imports.checking');
  return (
    <View accessible role="progressbar" aria-label={label} className="gap-2">
      <View className="h-1.5 overflow-hidden rounded-full bg-control">
        <View className="h-full rounded-full bg-primary" style={{ width: `${percentage}%` }} />
      </View>
      <Text variant="secondary">{label}</Text>
    </View>
  );
}

export function ImportFileCard({ state }: { state: ImportState }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { fileName, preview, previewError, progress, pickFile } = state;
  const sheetNames = preview?.table.sheet_names ?? [];
  const rowCount = preview?.rows.length ?? 0;
  const details = joinDetails(
    sheetNames.length > 0 && t('imports.sheets', { count: sheetNames.length, name: sheetNames[0] }),
    rowCount > 0 && t('imports.rowCount', { count: rowCount }),
  );
  return (
    <>
      <Card shape="row" className="gap-3">
        <View className="flex-row items-center gap-3">
          {!isNarrow && <IconCircle name="document-text" size={44} />}
          <View className="flex-1">
            <Text variant="row" numberOfLines={2}>
              {fileName}
            </Text>
            {details ? <Text variant="secondary">{details}</Text> : null}
          </View>
          {progress === undefined && <TextLink label={t('imports.change')} onPress={pickFile} />}
        </View>
        {progress !== undefined && <UploadProgress progress={progress} />}
      </Card>
      {previewError && (
        <Notice icon="alert-circle" tone="danger" message={getErrorMessage(previewError)} />
      )}
    </>
  );
}
