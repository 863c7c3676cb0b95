import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import {
  Button,
  EmptyState,
  IconCircle,
  ListRow,
  QueryBoundary,
  ScreenFooter,
  ScreenScrollView,
  SkeletonRows,
  StackScreen,
} from '@/components/ui';
import { useClassName } from '@/hooks/pupils/classes/useClasses';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getGroupListOptions } from '@/services/queries/timetable';

export function PupilGroupsScreen({ navigation, route }: ScreenProps<'PupilGroups'>): ReactElement {
  const { t } = useTranslation();
  const { classId } = route.params;
  const query = useScreenQuery(getGroupListOptions(classId));

  return (
    <StackScreen title={t('groups.title')} subtitle={useClassName(classId)}>
      <View className="flex-1 overflow-hidden">
        <QueryBoundary query={query} skeleton={<SkeletonRows isOutlined rowCount={3} />}>
          {(groups) => (
            <ScreenScrollView>
              {groups.length === 0 && (
                <EmptyState
                  icon="people"
                  title={t('groups.emptyTitle')}
                  message={t('groups.emptyMessage')}
                />
              )}
              {groups.map(({ id, name, pupil_ids: { length: count } }) => (
                <ListRow
                  key={id}
                  isOutlined
                  title={name}
                  subtitle={count > 0 ? t('common.pupilCount', { count }) : t('groups.noPupils')}
                  leading={<IconCircle name="people" />}
                  onPress={() => navigation.navigate('GroupForm', { classId, groupId: id })}
                />
              ))}
            </ScreenScrollView>
          )}
        </QueryBoundary>
      </View>
      <ScreenFooter>
        <Button
          icon="add"
          label={t('groups.add')}
          onPress={() => navigation.navigate('GroupForm', { classId })}
        />
      </ScreenFooter>
    </StackScreen>
  );
}
