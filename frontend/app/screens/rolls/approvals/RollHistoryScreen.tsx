import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { RollHistoryEntry } from '@/components/rolls/approvals/RollHistoryEntry';
import { EmptyState, QueryList, SkeletonRows, StackScreen } from '@/components/ui';
import { useSubmissions } from '@/hooks/rolls/approvals/useSubmissions';
import { formatDate } from '@/utils/formatting/dates';
import { formatLessonTitle } from '@/utils/formatting/rolls';
import { capitalizeText, joinDetails } from '@/utils/formatting/text';

export function RollHistoryScreen({ navigation, route }: ScreenProps<'RollHistory'>): ReactElement {
  const { t } = useTranslation();
  const { slotId, date } = route.params;
  const query = useSubmissions({ slot_id: slotId, date });
  const submissions = query.data ?? [];
  const [lesson] = submissions;
  const dateLabel = capitalizeText(formatDate(date, 'short'));

  return (
    <StackScreen
      title={t('approvals.history.title')}
      subtitle={joinDetails(lesson && formatLessonTitle(lesson), dateLabel)}
    >
      <QueryList
        query={query}
        skeleton={<SkeletonRows rowCount={3} />}
        data={[...submissions].reverse()}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <EmptyState
            icon="time"
            title={t('approvals.history.emptyTitle')}
            message={t('approvals.history.emptyMessage')}
            action={{
              label: t('rolls.takeRoll'),
              onPress: () => navigation.navigate('TakeRoll', { slotId, date }, { pop: true }),
            }}
          />
        }
        renderItem={({ item }) => <RollHistoryEntry submission={item} history={submissions} />}
      />
    </StackScreen>
  );
}
