import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { AlertFollowUp } from '@/components/alerts/AlertFollowUp';
import {
  Card,
  IconButton,
  QueryBoundary,
  SkeletonMetrics,
  SkeletonRows,
  StackScreen,
} from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getAlertOptions } from '@/services/api/generated';
import { formatDate } from '@/utils/formatting/dates';

const SKELETON = (
  <>
    <Card className="gap-4">
      <SkeletonRows rowCount={1} />
      <SkeletonMetrics />
    </Card>
    <SkeletonRows rowCount={4} />
  </>
);

export function AlertDetailScreen({ navigation, route }: ScreenProps<'AlertDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useScreenQuery(getAlertOptions({ path: { alert_id: route.params.alertId } }));
  const { data } = query;

  return (
    <StackScreen
      title={t(data ? `alerts.kind.${data.kind}` : 'alerts.detail.title')}
      subtitle={data && t('alerts.detail.opened', { date: formatDate(data.opened_date, 'long') })}
      action={
        data && (
          <IconButton
            icon="person-outline"
            label={t('alerts.detail.openPupil')}
            onPress={() =>
              navigation.navigate('PupilDetail', { pupilId: data.pupil_id }, { pop: true })
            }
          />
        )
      }
    >
      <QueryBoundary query={query} skeleton={SKELETON}>
        {(alert) => <AlertFollowUp key={alert.id} alert={alert} />}
      </QueryBoundary>
    </StackScreen>
  );
}
