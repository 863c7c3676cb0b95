import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LessonTimes } from '@/components/rolls/LessonTimes';
import { Badge, CompletedState, ListRow, PagedList, SkeletonRows } from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import { listLessonCancellationsInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { PAGE_SIZE } from '@/services/api/pagination';
import { formatRelativeDate } from '@/utils/formatting/dates';
import { formatNumber } from '@/utils/formatting/numbers';
import { formatLessonTitle } from '@/utils/formatting/rolls';
import { joinDetails } from '@/utils/formatting/text';

import type { MissingRollFilter } from './MissingRollLists';

/** The lessons that were not held, below their counts by reason. */
export function CancelledLessonList({ filter }: { filter: MissingRollFilter }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useSchoolToday(filter.school_id);
  const canTakeRoll = usePermissions(filter.school_id).can('takeRoll');
  const query = useScreenInfiniteQuery(
    listLessonCancellationsInfiniteOptions({ query: { ...filter, limit: PAGE_SIZE } }),
  );
  return (
    <PagedList
      query={query}
      skeleton={<SkeletonRows isOutlined />}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <View className="flex-row flex-wrap gap-2 pb-3">
          {query.data?.pages[0]?.reason_counts.map(({ reason, lesson_count }) => (
            <Badge
              key={reason}
              tone="accent"
              label={joinDetails(t(`rolls.notHeld.reason.${reason}`), formatNumber(lesson_count))}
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
  );
}
