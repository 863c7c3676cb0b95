import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { FollowUpCard } from '@/components/alerts/FollowUpCard';
import { NoFilterMatches } from '@/components/alerts/NoFilterMatches';
import { PriorityFilterChips } from '@/components/alerts/PriorityFilterChips';
import {
  CompletedState,
  QueryBoundary,
  ScreenList,
  SkeletonCards,
  StackScreen,
  Text,
} from '@/components/ui';
import { useFollowUpPriority } from '@/hooks/alerts/useFollowUpPriority';
import { useSchool } from '@/hooks/useMembership';
import { describeEmptyPriorityList, formatDayCount } from '@/utils/domain/alerts';

export function FollowUpPriorityScreen({ route }: ScreenProps<'FollowUpPriority'>): ReactElement {
  const { t } = useTranslation();
  const { schoolId } = route.params;
  const school = useSchool(schoolId);
  const { query, items, totalCount, filters, setFilters } = useFollowUpPriority(schoolId);

  const explanation = (
    <Text variant="secondary" className="pb-3">
      {t('alerts.priority.explanation', { window: formatDayCount(school.alert_window_days) })}
    </Text>
  );
  const emptyState = Object.values(filters).some(Boolean) ? (
    <NoFilterMatches onClear={() => setFilters({})} />
  ) : (
    <CompletedState
      icon="checkmark-done"
      title={t('alerts.priority.emptyTitle')}
      message={describeEmptyPriorityList(school)}
    />
  );

  return (
    <StackScreen
      title={t('alerts.priority.title')}
      subtitle={totalCount ? t('common.pupilCount', { count: totalCount }) : undefined}
    >
      <View className="px-5 pb-1">
        <PriorityFilterChips schoolId={schoolId} filters={filters} onChange={setFilters} />
      </View>
      <QueryBoundary query={query} skeleton={<SkeletonCards />}>
        {() => (
          <ScreenList
            key={JSON.stringify(filters)}
            data={items}
            keyExtractor={({ pupil_id }) => pupil_id}
            renderItem={({ item }) => <FollowUpCard item={item} />}
            pagination={query}
            ListHeaderComponent={items.length > 0 ? explanation : null}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
