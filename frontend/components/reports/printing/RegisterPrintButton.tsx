import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetButton } from '@/components/ui';
import { useClassPermissions } from '@/hooks/pupils/classes/useClassPermissions';
import type { ClassSummary } from '@/services/api/generated';

import { RegisterSheet } from './RegisterSheet';

export function RegisterPrintButton({
  classGroup,
}: {
  classGroup: ClassSummary;
}): ReactElement | null {
  const { t } = useTranslation();
  const { canViewPupils } = useClassPermissions(classGroup);
  if (!canViewPupils) return null;
  return (
    <SheetButton
      icon="print-outline"
      label={t('printing.open')}
      renderSheet={(onClose) => <RegisterSheet classGroup={classGroup} onClose={onClose} />}
    />
  );
}
