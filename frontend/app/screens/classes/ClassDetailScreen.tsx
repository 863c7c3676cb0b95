import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { ClassMenuButton } from '@/components/classes/ClassMenuButton';
import { ClassPupilList } from '@/components/classes/ClassPupilList';
import { CachedRegisterPrintButton } from '@/components/printing/RegisterPrintButton';
import {
  ForbiddenState,
  QueryBoundary,
  SkeletonBlock,
  SkeletonRows,
  StackScreen,
} from '@/components/ui';
import { useClassWithPupils } from '@/hooks/classes/useClassWithPupils';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSchool } from '@/hooks/useMembership';
import { hasErrorCode } from '@/services/api/errors';
import { formatSchoolYear } from '@/utils/schoolYears';

const skeleton = (
  <>
    <SkeletonBlock className="h-[72px] rounded-row" />
    <SkeletonBlock className="h-[72px] rounded-row" />
    <SkeletonBlock className="h-12 rounded-input" />
    <SkeletonRows />
  </>
);

export function ClassDetailScreen({ route }: ScreenProps<'ClassDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useClassWithPupils(route.params.classId);
  const classGroup = query.data?.classGroup;
  const { country } = useSchool(classGroup?.school_id);
  const isUnreachable = !useIsOnline() || hasErrorCode(query.error, 'network', 'timeout');

  return (
    <StackScreen
      title={classGroup?.name ?? t('classes.title')}
      subtitle={classGroup && `${classGroup.level} · ${formatSchoolYear(classGroup.year, country)}`}
      action={
        query.data ? (
          <ClassMenuButton {...query.data} />
        ) : (
          isUnreachable && <CachedRegisterPrintButton classId={route.params.classId} />
        )
      }
    >
      <QueryBoundary query={query} skeleton={skeleton}>
        {(data) =>
          data.classGroup.pupil_count === null ? <ForbiddenState /> : <ClassPupilList {...data} />
        }
      </QueryBoundary>
    </StackScreen>
  );
}
