import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconCircle, Text, TextLink } from '@/components/ui';
import type { PupilImportState } from '@/hooks/pupils/usePupilImport';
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

export function ImportFileCard({ state }: { state: PupilImportState }): ReactElement {
  const { t } = useTranslation();
  const { fileName, preview, progress, pickFile } = state;
  const details =
    preview &&
    joinDetails(
      t('imports.rowCount', { count: preview.rows.length }),
      preview.sheet_name && t('imports.sheetName', { name: preview.sheet_name }),
    );
  return (
    <Card shape="row" className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle name="document-text" size={44} />
        <View className="flex-1">
          <Text variant="row" numberOfLines={2}>
            {fileName}
          </Text>
          {preview && <Text variant="secondary">{details}</Text>}
        </View>
        {progress === undefined && <TextLink label={t('imports.change')} onPress={pickFile} />}
      </View>
      {progress !== undefined && <UploadProgress progress={progress} />}
    </Card>
  );
}
