import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LessonTimes } from '@/components/rolls/LessonTimes';
import {
  Badge,
  CompletedState,
  ListRow,
  QueryBoundary,
  ScreenList,
  SkeletonRows,
} from '@/components/ui';
import {
  type MissingRollFilter,
  useCancelledLessons,
} from '@/hooks/rolls/approvals/useMissingRolls';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { listPageItems } from '@/services/api/pagination';
import { formatRelativeDate } from '@/utils/formatting/dates';
import { formatNumber } from '@/utils/formatting/numbers';
import { formatLessonTitle } from '@/utils/formatting/rolls';
import { joinDetails } from '@/utils/formatting/text';

/** The lessons that were not held, below their counts by reason. */
export function CancelledLessonList({ filter }: { filter: MissingRollFilter }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useSchoolToday(filter.school_id);
  const canTakeRoll = usePermissions(filter.school_id).can('takeRoll');
  const query = useCancelledLessons(filter);
  return (
    <QueryBoundary query={query} skeleton={<SkeletonRows isOutlined />}>
      {({ pages }) => (
        <ScreenList
          data={listPageItems(pages)}
          pagination={query}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={
            <View className="flex-row flex-wrap gap-2 pb-3">
              {pages[0]?.reason_counts.map(({ reason, lesson_count }) => (
                <Badge
                  key={reason}
                  tone="accent"
                  label={joinDetails(
                    t(`rolls.notHeld.reason.${reason}`),
                    formatNumber(lesson_count),
                  )}
                />
              ))}
            </View>
          }
          ListEmptyComponent={
            <CompletedState
              icon="checkmark-done"
              title={t('rolls.notHeld.emptyTitle')}
              message={t('rolls.notHeld.emptyMessage')}
            />
          }
          renderItem={({ item }) => (
            <ListRow
              isOutlined
              title={formatLessonTitle(item)}
              subtitle={joinDetails(
                formatRelativeDate(item.date, today),
                t(`rolls.notHeld.reason.${item.reason}`),
              )}
              leading={<LessonTimes start={item.start} end={item.end} />}
              onPress={
                canTakeRoll
                  ? () => navigation.navigate('TakeRoll', { slotId: item.slot_id, date: item.date })
                  : undefined
              }
            />
          )}
        />
      )}
    </QueryBoundary>
  );
}
