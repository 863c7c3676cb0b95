import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { GroupForm } from '@/components/timetable/groups/GroupForm';
import { ForbiddenState, QueryBoundary, SkeletonRows, StackScreen } from '@/components/ui';
import { useClassName } from '@/hooks/pupils/classes/useClasses';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { combineQueries } from '@/services/api/combineQueries';
import { getClassRosterOptions } from '@/services/api/generated';
import { getGroupListOptions } from '@/services/queries/timetable';

export function GroupFormScreen({ route }: ScreenProps<'GroupForm'>): ReactElement {
  const { t } = useTranslation();
  const { classId, groupId } = route.params;
  const groups = useScreenQuery(getGroupListOptions(classId));
  const roster = useScreenQuery(getClassRosterOptions({ path: { class_id: classId } }));
  const group = groups.data?.find(({ id }) => id === groupId);
  const header = {
    title: t(groupId ? 'groups.editTitle' : 'groups.newTitle'),
    subtitle: useClassName(classId),
  };

  if (roster.data && (group || !groupId))
    return <GroupForm {...header} roster={roster.data} group={group} />;
  return (
    <StackScreen {...header}>
      <QueryBoundary
        query={combineQueries([groups, roster], roster.data && groups.data)}
        skeleton={<SkeletonRows />}
      >
        {() => <ForbiddenState />}
      </QueryBoundary>
    </StackScreen>
  );
}
