import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countRows } from '@/utils/domain/imports';

import type { ImportState, SubmitAction } from './useImport';

export interface ListSubmission {
  updateCount: number;
  appliesUpdates: boolean;
  setAppliesUpdates: (appliesUpdates: boolean) => void;
  action: SubmitAction | undefined;
}

/** The saving of a list of people, whose proposed updates the admin can decline. */
export function useListSubmission(
  { kind, preview, saveImport }: ImportState,
  confirmSave?: () => Promise<boolean>,
): ListSubmission {
  const { t } = useTranslation();
  const [appliesUpdates, setAppliesUpdates] = useState(true);
  const newCount = preview ? countRows(preview, 'valid') : 0;
  const updateCount = preview ? countRows(preview, 'update') : 0;
  const action = {
    label:
      newCount > 0
        ? t(`imports.${kind}.submit`, { count: newCount })
        : t('imports.submitUpdates', { count: updateCount }),
    async onPress() {
      if (!confirmSave || (await confirmSave())) saveImport({ skip_updates: !appliesUpdates });
    },
  };
  const hasChanges = newCount > 0 || (appliesUpdates && updateCount > 0);
  return {
    updateCount,
    appliesUpdates,
    setAppliesUpdates,
    action: hasChanges ? action : undefined,
  };
}
