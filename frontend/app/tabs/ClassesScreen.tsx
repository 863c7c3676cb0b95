import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ImportMenuButton } from '@/components/imports/ImportMenuButton';
import { ClassList } from '@/components/pupils/classes/ClassList';
import {
  Card,
  EmptyState,
  IconButton,
  QueryBoundary,
  SegmentedTabs,
  SkeletonBlock,
  TabScreen,
} from '@/components/ui';
import { useClassSummaries } from '@/hooks/pupils/classes/useClasses';
import { useSchool } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';
import { i18n } from '@/i18n';
import type { ClassSummary } from '@/services/api/generated';
import { joinDetails } from '@/utils/formatting/text';

const TABS = ['current', 'archived'] as const;

const SKELETON = Array.from({ length: 5 }, (_, index) => (
  <Card key={index} shape="row" className="flex-row items-center gap-3">
    <View className="flex-1 gap-3">
      <SkeletonBlock className="h-5 w-1/4 rounded-full" />
      <SkeletonBlock className="h-3 w-3/5 rounded-full" />
    </View>
    <SkeletonBlock className="size-16 rounded-full" />
  </Card>
));

function formatTotals(classes: ClassSummary[]): string {
  const pupilCount = classes.reduce((sum, { pupil_count }) => sum + (pupil_count ?? 0), 0);
  return joinDetails(
    i18n.t('classes.classCount', { count: classes.length }),
    i18n.t('common.pupilCount', { count: pupilCount }),
  );
}

export function ClassesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const school = useSchool();
  const { can } = usePermissions();
  const query = useClassSummaries(school.id);
  const [tab, setTab] = useState<(typeof TABS)[number]>('current');

  const canAdd = can('manageClasses');
  const classes = (query.data ?? []).filter(
    ({ is_own_class }) => can('viewAllClasses') || is_own_class,
  );
  const hasArchivedClasses = classes.some(({ archived }) => archived);
  const showsArchived = hasArchivedClasses && tab === 'archived';
  const visibleClasses = classes.filter(({ archived }) => archived === showsArchived);
  const addAction = {
    icon: 'add',
    label: t('classes.list.add'),
    onPress: () => navigation.navigate('ClassForm'),
  } as const;

  const emptyState = (
    <EmptyState
      icon="people"
      title={t('classes.list.emptyTitle')}
      message={t(canAdd ? 'classes.list.emptyMessage' : 'classes.list.teacherEmptyMessage')}
      action={
        canAdd
          ? addAction
          : { icon: 'refresh', label: t('common.checkAgain'), onPress: query.refetch }
      }
    />
  );

  return (
    <TabScreen
      title={t('common.tabs.Classes')}
      subtitle={visibleClasses.length > 0 ? formatTotals(visibleClasses) : school.name}
      action={
        <View className="flex-row gap-2">
          {classes.length > 0 && (
            <IconButton
              icon="search"
              label={t('pupils.find')}
              onPress={() => navigation.navigate('PupilSearch', { schoolId: school.id })}
            />
          )}
          {canAdd && <ImportMenuButton />}
          {canAdd && <IconButton {...addAction} />}
        </View>
      }
    >
      {hasArchivedClasses && (
        <View className="px-5 pb-2">
          <SegmentedTabs
            options={TABS.map((value) => ({ value, label: t(`classes.list.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </View>
      )}
      <QueryBoundary query={query} skeleton={SKELETON}>
        {() => <ClassList classes={visibleClasses} emptyState={emptyState} />}
      </QueryBoundary>
    </TabScreen>
  );
}
