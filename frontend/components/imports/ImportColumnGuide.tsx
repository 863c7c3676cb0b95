import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, RowGroup, SectionHeader, Text } from '@/components/ui';
import { showErrorToast } from '@/services/errorReporting';
import { shareImportTemplate } from '@/services/pupilImport';
import { formatImportField, IMPORT_FIELDS } from '@/utils/domain/importFields';

export function ImportColumnGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('imports.columnsTitle')} />
      <RowGroup>
        {IMPORT_FIELDS.map((field) => (
          <View key={field} className="flex-row items-center justify-between gap-3 py-3">
            <Text weight="semibold" className="shrink">
              {formatImportField(field)}
            </Text>
            <Text variant="secondary">{t(`imports.examples.${field}`)}</Text>
          </View>
        ))}
      </RowGroup>
      <Button
        variant="secondary"
        icon="share-social"
        isCompact
        label={t('imports.shareTemplate')}
        onPress={() => shareImportTemplate().catch(showErrorToast)}
      />
    </>
  );
}
