import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { ExcuseCard } from '@/components/excuses/ExcuseCard';
import {
  CompletedState,
  EmptyState,
  QueryList,
  SegmentedTabs,
  SkeletonCards,
  StackScreen,
} from '@/components/ui';
import { useExcuses } from '@/hooks/excuses/useExcuses';
import { useSchool } from '@/hooks/useMembership';

const TABS = ['pending', 'decided'] as const;
const TAB_FILTERS = { pending: { state: 'pending' }, decided: { decided: true } } as const;

export function ExcuseReviewScreen({ navigation }: ScreenProps<'ExcuseReview'>): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('pending');
  const { query, items } = useExcuses({ school_id: useSchool().id, ...TAB_FILTERS[tab] });
  const EmptyComponent = tab === 'pending' ? CompletedState : EmptyState;

  return (
    <StackScreen title={t('excuses.reviewTitle')}>
      <View className="px-5 pb-3">
        <SegmentedTabs
          options={TABS.map((value) => ({ value, label: t(`excuses.reviewTabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      <QueryList
        query={query}
        skeleton={<SkeletonCards cardCount={2} />}
        key={tab}
        data={items}
        pagination={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ExcuseCard
            excuse={item}
            onOpenPupil={() => navigation.navigate('PupilDetail', { pupilId: item.pupil_id })}
          />
        )}
        ListEmptyComponent={
          <EmptyComponent
            icon="mail-open"
            title={t(`excuses.empty.${tab}.title`)}
            message={t(`excuses.empty.${tab}.message`)}
          />
        }
      />
    </StackScreen>
  );
}
