import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { ImportState, SubmitAction } from '@/hooks/imports/useImport';
import type { ImportStep } from '@/hooks/imports/useImportSteps';
import { isConnectionError } from '@/services/api/errors';

interface ImportButtonProps {
  state: ImportState;
  nextStep: ImportStep | undefined;
  submitAction: SubmitAction | undefined;
}

/** The import's next action: choose a file, retry its upload, open the next step, or save. */
export function ImportButton({ state, nextStep, submitAction }: ImportButtonProps): ReactElement {
  const { t } = useTranslation();
  const { preview, previewError } = state;
  const isBusy = state.progress !== undefined;

  // After any error, the preview on screen is not that of the current input.
  if (previewError && (preview || isConnectionError(previewError))) {
    return <Button icon="refresh" label={t('common.retry')} onPress={state.retryPreview} />;
  }
  if (preview && nextStep) {
    return (
      <Button
        label={nextStep === 'review' ? t(`imports.${state.kind}.review`) : t('imports.continue')}
        isBusy={isBusy}
        isDisabled={preview.table.missing_fields.length > 0}
        onPress={() => state.openStep(nextStep)}
      />
    );
  }
  if (submitAction) return <Button {...submitAction} isBusy={isBusy} />;
  return (
    <Button
      icon="folder-open"
      label={t(state.fileName ? 'imports.chooseAnotherFile' : 'imports.chooseFile')}
      isDisabled={isBusy}
      onPress={state.pickFile}
    />
  );
}
