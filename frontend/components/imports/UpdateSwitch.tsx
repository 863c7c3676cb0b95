import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui';
import type { ListSubmission } from '@/hooks/imports/useListSubmission';

export function UpdateSwitch({ submission }: { submission: ListSubmission }): ReactElement | null {
  const { t } = useTranslation();
  if (submission.updateCount === 0) return null;
  return (
    <SwitchRow
      title={t('imports.applyUpdates', { count: submission.updateCount })}
      value={submission.appliesUpdates}
      onChange={submission.setAppliesUpdates}
    />
  );
}
