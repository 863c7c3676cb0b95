import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ParentAlertCard } from '@/components/reports/parents/ParentAlertCard';
import {
  EmptyState,
  Notice,
  QueryList,
  SegmentedTabs,
  SkeletonCards,
  TabScreen,
} from '@/components/ui';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { useSchool } from '@/hooks/useMembership';
import { groupAlerts } from '@/utils/domain/alerts';

const STATES = ['unresolved', 'resolved'] as const;

export function ParentAlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const school = useSchool();
  const [state, setState] = useState<(typeof STATES)[number]>('unresolved');
  const { query, items } = useAlerts({
    school_id: school.id,
    state,
    children_only: true,
    group_by_pupil: state === 'unresolved',
  });

  return (
    <TabScreen title={t('common.tabs.Alerts')} subtitle={school.name}>
      <View className="px-5 pb-3">
        <SegmentedTabs
          options={STATES.map((value) => ({ value, label: t(`parents.alerts.tabs.${value}`) }))}
          value={state}
          onChange={setState}
        />
      </View>
      <QueryList
        query={query}
        skeleton={<SkeletonCards cardCount={2} />}
        key={state}
        data={groupAlerts(items)}
        pagination={query}
        keyExtractor={([{ id }]) => id}
        renderItem={({ item }) => <ParentAlertCard alerts={item} />}
        ListHeaderComponent={
          state === 'unresolved' && items.length > 0 ? (
            <Notice icon="heart" message={t('parents.alerts.support')} className="mb-3" />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-circle"
            tone="success"
            title={t(`parents.alerts.empty.${state}.title`)}
            message={t(`parents.alerts.empty.${state}.message`)}
          />
        }
      />
    </TabScreen>
  );
}
