import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { PupilImportState } from '@/hooks/pupils/usePupilImport';
import { isConnectionError } from '@/services/api/errors';

/** The import's next step: choose a file, retry its upload, or save its valid rows. */
export function ImportButton({ state }: { state: PupilImportState }): ReactElement {
  const { t } = useTranslation();
  const validRowCount = state.preview?.rows.filter(({ status }) => status === 'valid').length;

  if (validRowCount) {
    return (
      <Button
        label={t('imports.submit', { count: validRowCount })}
        isBusy={state.isSaving}
        onPress={state.saveValidRows}
      />
    );
  }
  if (isConnectionError(state.previewError)) {
    return <Button icon="refresh" label={t('common.retry')} onPress={state.requestPreview} />;
  }
  return (
    <Button
      icon="folder-open"
      label={t(state.fileName ? 'imports.chooseAnotherFile' : 'imports.chooseFile')}
      isDisabled={state.progress !== undefined}
      onPress={state.pickFile}
    />
  );
}
