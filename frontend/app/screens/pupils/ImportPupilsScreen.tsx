import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { ImportButton } from '@/components/imports/ImportButton';
import { ImportColumnGuide } from '@/components/imports/ImportColumnGuide';
import { ImportFileCard } from '@/components/imports/ImportFileCard';
import { ImportIntroduction } from '@/components/imports/ImportIntroduction';
import { ImportPreview } from '@/components/imports/ImportPreview';
import { Notice, ScreenFooter, ScreenScrollView, StackScreen } from '@/components/ui';
import { useClassName } from '@/hooks/pupils/classes/useClasses';
import { usePupilImport } from '@/hooks/pupils/usePupilImport';
import { i18n } from '@/i18n';
import { getErrorMessage, hasErrorCode } from '@/services/api/errors';
import { formatImportField, IMPORT_FIELDS } from '@/utils/domain/importFields';

function formatPreviewError(error: Error): string {
  if (!hasErrorCode(error, 'columns_missing')) return getErrorMessage(error);
  const missingFields = String(error.details.columns).split(',');
  const labels = IMPORT_FIELDS.filter((field) => missingFields.includes(field)).map(
    formatImportField,
  );
  return i18n.t('imports.missingColumns', { columns: labels.join(', ') });
}

export function ImportPupilsScreen({
  navigation,
  route,
}: ScreenProps<'ImportPupils'>): ReactElement {
  const { t } = useTranslation();
  const className = useClassName(route.params.classId);
  const state = usePupilImport(route.params.classId, navigation.goBack);

  return (
    <StackScreen
      title={t('imports.title')}
      subtitle={className && t('imports.subtitle', { className })}
    >
      {state.preview ? (
        <ImportPreview state={state} preview={state.preview} />
      ) : (
        <ScreenScrollView>
          {state.fileName ? <ImportFileCard state={state} /> : <ImportIntroduction />}
          {state.previewError && (
            <Notice
              icon="alert-circle"
              tone="danger"
              message={formatPreviewError(state.previewError)}
            />
          )}
          <ImportColumnGuide />
        </ScreenScrollView>
      )}
      <ScreenFooter>
        <ImportButton state={state} />
      </ScreenFooter>
    </StackScreen>
  );
}
