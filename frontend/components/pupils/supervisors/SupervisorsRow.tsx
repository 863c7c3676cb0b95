import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow } from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';
import type { ClassSummary } from '@/services/api/generated';

import { SupervisorsSheet } from './SupervisorsSheet';

/** Shows nothing for a class that has no supervisor. */
export function SupervisorsRow({ classGroup }: { classGroup: ClassSummary }): ReactElement {
  const { t } = useTranslation();
  const canAssign = usePermissions(classGroup.school_id).can('manageMembers');
  const [isOpen, setIsOpen] = useState(false);
  const names = classGroup.supervisors.map(({ display_name }) => display_name);
  return (
    <>
      {names.length > 0 && (
        <ListRow
          isOutlined
          title={names.join(', ')}
          subtitle={t('supervisors.count', { count: names.length })}
          leading={<IconCircle name="shield-checkmark" />}
          onPress={canAssign ? () => setIsOpen(true) : undefined}
        />
      )}
      {isOpen && <SupervisorsSheet classGroup={classGroup} onClose={() => setIsOpen(false)} />}
    </>
  );
}
