import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Button, Card, ListRow, Text } from '@/components/ui';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { i18n } from '@/i18n';
import type { Alert } from '@/services/api/generated';
import { formatRelativeDate } from '@/utils/formatting/dates';
import { formatFullName } from '@/utils/formatting/names';
import { formatRate } from '@/utils/formatting/numbers';

function describeAlertForParent(alert: Alert): string {
  const name = alert.pupil.first_name;
  return alert.kind === 'low_rate'
    ? i18n.t('parents.alerts.lowRate', { name, rate: formatRate(alert.attendance_rate) })
    : i18n.t(`parents.alerts.absences.${alert.count_unit}`, {
        name,
        count: alert.absence_count,
        dayCount: alert.window_days,
      });
}

interface ParentAlertCardProps {
  alert: Alert;
  onOpenPupil: () => void;
}

export function ParentAlertCard({ alert, onOpenPupil }: ParentAlertCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  return (
    <Card shape="row" className="gap-3">
      <View className="-my-3">
        <ListRow
          title={t(`alerts.kind.${alert.kind}`)}
          subtitle={formatRelativeDate(alert.opened_date, today)}
          leading={<Avatar name={formatFullName(alert.pupil)} />}
        />
      </View>
      <Text>{describeAlertForParent(alert)}</Text>
      {alert.state === 'resolved' ? (
        <Badge
          icon="checkmark-circle"
          tone="success"
          label={t(`parents.alerts.resolution.${alert.resolution_reason ?? 'manual'}`)}
          className="self-start"
        />
      ) : (
        <Button
          isCompact
          variant="secondary"
          label={t('parents.alerts.seeAbsences')}
          onPress={onOpenPupil}
        />
      )}
    </Card>
  );
}
