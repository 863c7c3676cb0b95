import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Button, Card, ListRow, Text } from '@/components/ui';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { i18n } from '@/i18n';
import type { Alert } from '@/services/api/generated';
import { type AlertGroup, getCurrentAbsences } from '@/utils/domain/alerts';
import { formatDayCount } from '@/utils/formatting/alerts';
import { formatRelativeDate } from '@/utils/formatting/dates';
import { formatFullName } from '@/utils/formatting/names';
import { formatRate } from '@/utils/formatting/numbers';
import { joinDetails } from '@/utils/formatting/text';

function describePastAlert(alert: Alert): string {
  const name = alert.pupil.first_name;
  return alert.kind === 'low_rate'
    ? i18n.t('parents.alerts.lowRate', { name, rate: formatRate(alert.attendance_rate) })
    : i18n.t(`parents.alerts.absences.${alert.count_unit}`, {
        name,
        count: alert.absence_count,
        dayCount: alert.window_days,
      });
}

function describeCurrentAlert(alert: Alert): string {
  const name = alert.pupil.first_name;
  const { term_rate, window_days } = alert.current_attendance;
  if (alert.kind === 'low_rate') {
    return term_rate === null
      ? i18n.t('parents.alerts.noCurrentRate', { name })
      : i18n.t('parents.alerts.currentRate', { name, rate: formatRate(term_rate) });
  }
  const { unit, count } = getCurrentAbsences(alert);
  return count === 0
    ? i18n.t('parents.alerts.noAbsence', { name, window: formatDayCount(window_days) })
    : i18n.t(`parents.alerts.absences.${unit}`, { name, count, dayCount: window_days });
}

function listSentences(alerts: AlertGroup): string[] {
  const [alert] = alerts;
  // The figures that opened a corrected alert were wrong.
  if (alert.resolution_reason === 'corrected') return [];
  if (alert.state === 'resolved') return [describePastAlert(alert)];

  const { excused_lesson_count: count, window_days } = alert.current_attendance;
  const sentences = alerts.map(describeCurrentAlert);
  if (count > 0)
    sentences.push(
      i18n.t('parents.alerts.excused', { count, window: formatDayCount(window_days) }),
    );
  return sentences;
}

export function ParentAlertCard({ alerts }: { alerts: AlertGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useSchoolToday();
  const [alert] = alerts;
  const name = formatFullName(alert.pupil);
  return (
    <Card shape="row" className="gap-3">
      <View className="-my-3">
        <ListRow
          title={name}
          subtitle={joinDetails(
            alert.pupil.class_name,
            formatRelativeDate(alert.opened_date, today),
          )}
          leading={<Avatar name={name} />}
        />
      </View>
      {listSentences(alerts).map((sentence) => (
        <Text key={sentence}>{sentence}</Text>
      ))}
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
          onPress={() => navigation.navigate('PupilDetail', { pupilId: alert.pupil_id })}
        />
      )}
    </Card>
  );
}
