import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { ClassRollList } from '@/components/pupils/supervisors/ClassRollList';
import { LessonDayPickerSkeleton } from '@/components/rolls/LessonDayPicker';
import {
  ForbiddenState,
  IconButton,
  QueryBoundary,
  SkeletonRows,
  StackScreen,
} from '@/components/ui';
import { useSupervisedClasses } from '@/hooks/pupils/supervisors/useSupervisedClasses';
import { useSchoolNow } from '@/hooks/useSchoolClock';

const SKELETON = (
  <>
    <LessonDayPickerSkeleton />
    <SkeletonRows isOutlined />
  </>
);

/** For a supervisor: the rolls of one of their classes, day by day. */
export function ClassRollsScreen({ navigation, route }: ScreenProps<'ClassRolls'>): ReactElement {
  const { t } = useTranslation();
  const { classId } = route.params;
  const now = useSchoolNow();
  const [date, setDate] = useState(route.params.date);
  const query = useSupervisedClasses(date, now);
  const supervisedClass = query.data?.find(({ id }) => id === classId);

  return (
    <StackScreen
      title={supervisedClass?.name ?? t('classes.title')}
      subtitle={t('supervisors.rolls.subtitle')}
      action={
        <IconButton
          icon="people"
          label={t('supervisors.rolls.openClass')}
          onPress={() => navigation.navigate('ClassDetail', { classId })}
        />
      }
    >
      <QueryBoundary query={query} skeleton={SKELETON}>
        {() =>
          supervisedClass ? (
            <ClassRollList
              supervisedClass={supervisedClass}
              date={date}
              today={now.date}
              onSelectDate={setDate}
            />
          ) : (
            <ForbiddenState />
          )
        }
      </QueryBoundary>
    </StackScreen>
  );
}
