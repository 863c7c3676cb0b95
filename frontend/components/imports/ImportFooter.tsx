import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ScreenFooter } from '@/components/ui';
import type { PupilImportState } from '@/hooks/pupils/usePupilImport';
import { hasErrorCode } from '@/services/api/errors';
import { showErrorToast } from '@/services/errorReporting';
import { shareImportTemplate } from '@/services/pupilImport';

export function ImportFooter({ state }: { state: PupilImportState }): ReactElement {
  const { t } = useTranslation();
  const validRowCount = state.preview?.rows.filter(({ status }) => status === 'valid').length;

  if (validRowCount) {
    return (
      <ScreenFooter>
        <Button
          label={t('imports.submit', { count: validRowCount })}
          isBusy={state.isSaving}
          onPress={state.saveValidRows}
        />
      </ScreenFooter>
    );
  }
  if (hasErrorCode(state.previewError, 'network', 'timeout')) {
    return (
      <ScreenFooter>
        <Button icon="refresh" label={t('common.retry')} onPress={state.requestPreview} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <Button
        icon="folder-open"
        label={t(state.fileName ? 'imports.chooseAnotherFile' : 'imports.chooseFile')}
        isDisabled={state.progress !== undefined}
        onPress={state.pickFile}
      />
      <Button
        variant="text"
        isCompact
        label={t('imports.shareTemplate')}
        onPress={() => shareImportTemplate().catch(showErrorToast)}
      />
    </ScreenFooter>
  );
}
