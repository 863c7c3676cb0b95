import type { ReactElement } from 'react';

import { useClassPermissions } from '@/hooks/pupils/classes/useClassPermissions';
import type { ClassSummary } from '@/services/api/generated';

import { PrintButton } from './PrintButton';
import { RegisterSheet } from './RegisterSheet';

export function RegisterPrintButton({
  classGroup,
}: {
  classGroup: ClassSummary;
}): ReactElement | null {
  // The server omits the count from a teacher who may not read the class.
  const { canViewPupils } = useClassPermissions(classGroup);
  if (!canViewPupils) return null;
  return (
    <PrintButton
      renderSheet={(onClose) => <RegisterSheet classGroup={classGroup} onClose={onClose} />}
    />
  );
}
