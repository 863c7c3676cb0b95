import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { DaySheetEditor } from '@/components/rolls/daySheet/DaySheetEditor';
import { EmptyState, QueryBoundary, SkeletonRows, StackScreen } from '@/components/ui';
import { useLatestLessons } from '@/hooks/pupils/classes/useLatestLessons';
import { useRollSources } from '@/hooks/rolls/useRoll';
import type { Lesson } from '@/utils/domain/rolls';
import { formatDate } from '@/utils/formatting/dates';
import { capitalizeText, joinDetails } from '@/utils/formatting/text';

function DaySheetContent({
  lessons,
  firstLesson,
}: {
  lessons: Lesson[];
  firstLesson: Lesson;
}): ReactElement {
  const query = useRollSources({ lesson: firstLesson, exceedsMaxRollAge: false });
  return (
    <QueryBoundary query={query} skeleton={<SkeletonRows isOutlined />}>
      {(sources) => <DaySheetEditor sources={sources} lessons={lessons} />}
    </QueryBoundary>
  );
}

/** Enters a class's paper sheet: every roll of one day at once. */
export function DaySheetScreen({ route }: ScreenProps<'DaySheet'>): ReactElement {
  const { t } = useTranslation();
  const { classId, date } = route.params;
  const { query, lessons } = useLatestLessons(classId, date);
  const [firstLesson] = lessons;

  return (
    <StackScreen
      title={joinDetails(firstLesson?.slot.class_name, t('daySheet.title'))}
      subtitle={capitalizeText(formatDate(date, 'long'))}
    >
      {firstLesson ? (
        <DaySheetContent lessons={lessons} firstLesson={firstLesson} />
      ) : (
        <QueryBoundary query={query} skeleton={<SkeletonRows isOutlined />}>
          {() => (
            <EmptyState
              icon="cafe"
              title={t('rolls.home.noLessonsOnDate')}
              message={t('rolls.home.noLessonsMessage')}
            />
          )}
        </QueryBoundary>
      )}
    </StackScreen>
  );
}
