import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SupervisorsSheet } from '@/components/pupils/supervisors/SupervisorsSheet';
import { NoClassesState } from '@/components/reports/dashboard/NoClassesState';
import { Badge, ListRow, Notice, QueryList, SkeletonRows, StackScreen } from '@/components/ui';
import { useClassSummaries } from '@/hooks/pupils/classes/useClasses';
import { useSchool } from '@/hooks/useMembership';

/** Every class with its supervisors, who take its register. */
export function RegisterSupervisorsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useClassSummaries(useSchool().id);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedClass = query.data?.find(({ id }) => id === selectedId);

  return (
    <StackScreen title={t('registers.supervisors.title')}>
      <QueryList
        query={query}
        skeleton={<SkeletonRows isOutlined />}
        data={query.data?.filter(({ archived }) => !archived)}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Notice
            icon="shield-checkmark"
            message={t('registers.supervisors.explanation')}
            className="mb-3"
          />
        }
        ListEmptyComponent={NoClassesState}
        renderItem={({ item: { id, name, supervisors } }) => (
          <ListRow
            isOutlined
            title={name}
            subtitle={supervisors.map(({ display_name }) => display_name).join(', ') || undefined}
            badge={
              supervisors.length === 0 && (
                <Badge tone="warning" label={t('registers.noSupervisor')} />
              )
            }
            onPress={() => setSelectedId(id)}
          />
        )}
      />
      {selectedClass && (
        <SupervisorsSheet classGroup={selectedClass} onClose={() => setSelectedId(undefined)} />
      )}
    </StackScreen>
  );
}
