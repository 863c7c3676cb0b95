import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { ClassMenuButton } from '@/components/pupils/classes/ClassMenuButton';
import { ClassPupilList } from '@/components/pupils/classes/ClassPupilList';
import { OfflineClassDetail } from '@/components/pupils/classes/OfflineClassDetail';
import {
  ForbiddenState,
  QueryBoundary,
  SkeletonBlock,
  SkeletonMetrics,
  SkeletonRows,
  StackScreen,
} from '@/components/ui';
import { useClassPermissions } from '@/hooks/pupils/classes/useClassPermissions';
import {
  type ClassWithPupils,
  useClassWithPupils,
} from '@/hooks/pupils/classes/useClassWithPupils';
import { useIsServerUnreachable } from '@/hooks/useIsOnline';
import { useSchool } from '@/hooks/useMembership';
import { formatSchoolYear } from '@/utils/formatting/schoolYears';
import { joinDetails } from '@/utils/formatting/text';

const SKELETON = (
  <>
    <View className="py-2.5">
      <SkeletonMetrics />
    </View>
    <View className="flex-row gap-2.5">
      {Array.from({ length: 3 }, (_, index) => (
        <SkeletonBlock key={index} className="h-[72px] flex-1 rounded-row" />
      ))}
    </View>
    <SkeletonBlock className="h-12 rounded-input" />
    <SkeletonRows />
  </>
);

function ClassContent(props: ClassWithPupils): ReactElement {
  const { canViewPupils } = useClassPermissions(props.classGroup);
  return canViewPupils ? <ClassPupilList {...props} /> : <ForbiddenState />;
}

export function ClassDetailScreen({ route }: ScreenProps<'ClassDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useClassWithPupils(route.params.classId);
  const classGroup = query.data?.classGroup;
  const { country } = useSchool(classGroup?.school_id);
  const isServerUnreachable = useIsServerUnreachable(query.error);

  if (!query.data && isServerUnreachable) {
    return (
      <OfflineClassDetail classId={route.params.classId}>
        <QueryBoundary isInline query={query} skeleton={SKELETON} />
      </OfflineClassDetail>
    );
  }

  return (
    <StackScreen
      title={classGroup?.name ?? t('classes.title')}
      subtitle={
        classGroup && joinDetails(classGroup.level, formatSchoolYear(classGroup.year, country))
      }
      action={query.data && <ClassMenuButton {...query.data} />}
    >
      <QueryBoundary query={query} skeleton={SKELETON}>
        {(data) => <ClassContent {...data} />}
      </QueryBoundary>
    </StackScreen>
  );
}
