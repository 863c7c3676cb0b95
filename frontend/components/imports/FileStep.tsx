import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  IconCircle,
  RowGroup,
  ScreenScrollView,
  SectionHeader,
  Text,
} from '@/components/ui';
import type { ImportState } from '@/hooks/imports/useImport';
import type { ImportField } from '@/services/api/generated';
import { showErrorToast } from '@/services/errorReporting';
import { shareImportTemplate } from '@/services/imports';

import { ImportFileCard } from './ImportFileCard';

interface FileStepProps {
  state: ImportState;
  templateFields: ImportField[];
  children?: ReactNode;
}

export function FileStep({ state, templateFields, children }: FileStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      {state.fileName ? (
        <ImportFileCard state={state} />
      ) : (
        <View className="items-center gap-2 py-2">
          <IconCircle name="cloud-upload" size={64} />
          <Text variant="section" role="heading" className="text-center">
            {t(`imports.${state.kind}.introTitle`)}
          </Text>
          <Text color="muted" className="text-center">
            {t(`imports.${state.kind}.introMessage`)}
          </Text>
        </View>
      )}
      {children}
      <SectionHeader title={t('imports.columnsTitle')} />
      <RowGroup>
        {templateFields.map((field) => (
          <View key={field} className="flex-row items-center justify-between gap-3 py-3">
            <Text weight="semibold" className="shrink">
              {t(`imports.fields.${field}`)}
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
        onPress={() => shareImportTemplate(state.kind, templateFields).catch(showErrorToast)}
      />
    </ScreenScrollView>
  );
}
