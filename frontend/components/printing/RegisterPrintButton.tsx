import type { ReactElement } from 'react';

import { useClassSummaries } from '@/hooks/classes/useClasses';
import { useSchool } from '@/hooks/useMembership';
import type { ClassSummary } from '@/services/api/generated';

import { PrintButton } from './PrintButton';
import { RegisterSheet } from './RegisterSheet';

export function RegisterPrintButton({
  classGroup,
}: {
  classGroup: ClassSummary;
}): ReactElement | null {
  // The server omits the count from a teacher who may not read the class.
  if (classGroup.pupil_count === null) return null;
  return (
    <PrintButton
      renderSheet={(onClose) => <RegisterSheet classGroup={classGroup} onClose={onClose} />}
    />
  );
}

/** For a class whose own page cannot load: the class list and the roster are cached. */
export function CachedRegisterPrintButton({ classId }: { classId: string }): ReactElement | null {
  const classGroup = useClassSummaries(useSchool().id).data?.find(({ id }) => id === classId);
  return classGroup ? <RegisterPrintButton classGroup={classGroup} /> : null;
}
