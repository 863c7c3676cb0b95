import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, EmptyState, QueryBoundary, SkeletonRows, Text } from '@/components/ui';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import type { Alert, Pupil } from '@/services/api/generated';
import { formatDate } from '@/utils/formatting/dates';

import { AlertCauseLines } from './AlertCauseLines';
import { AlertStatusBadges } from './AlertStatusBadges';

function AlertHistoryCard({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      shape="row"
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
      className="gap-2"
    >
      <View>
        <Text variant="row">{t(`alerts.kind.${alert.kind}`)}</Text>
        <Text variant="secondary">{formatDate(alert.opened_date, 'full')}</Text>
      </View>
      <AlertCauseLines alerts={[alert]} />
      <AlertStatusBadges alert={alert} />
    </Card>
  );
}

export function PupilAlertHistory({ pupil }: { pupil: Pupil }): ReactElement {
  const { t } = useTranslation();
  const { query, items } = useAlerts({
    school_id: pupil.school_id,
    pupil_id: pupil.id,
    state: 'all',
  });

  return (
    <QueryBoundary isInline query={query} skeleton={<SkeletonRows rowCount={2} />}>
      {() => (
        <View className="gap-2.5">
          {items.length === 0 && (
            <EmptyState
              icon="checkmark-circle"
              tone="success"
              title={t('alerts.history.emptyTitle')}
              message={t('alerts.history.emptyMessage', { name: pupil.first_name })}
            />
          )}
          {items.map((alert) => (
            <AlertHistoryCard key={alert.id} alert={alert} />
          ))}
          {query.hasNextPage && (
            <Button
              variant="text"
              label={t('alerts.history.showOlder')}
              isBusy={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </View>
      )}
    </QueryBoundary>
  );
}
