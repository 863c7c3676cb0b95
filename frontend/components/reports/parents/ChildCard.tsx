import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, ListRow, Notice, Touchable } from '@/components/ui';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { i18n } from '@/i18n';
import type { Child } from '@/services/api/generated';
import { formatDate } from '@/utils/formatting/dates';
import { formatExcuseDates } from '@/utils/formatting/excuses';
import { formatLeave } from '@/utils/formatting/leave';
import { formatFullName } from '@/utils/formatting/names';
import { joinDetails } from '@/utils/formatting/text';

import { ChildActions } from './ChildActions';
import { ChildWeekStrip } from './ChildWeekStrip';

function describeAttendance(child: Child): string {
  const { withdrawn, gender, absent_since_date, week_days, week_absent_count } = child;
  if (child.expected_return_date) return formatLeave(child.expected_return_date);
  if (withdrawn) return i18n.t('parents.week.withdrawn');
  if (absent_since_date) {
    const date = formatDate(absent_since_date, 'dayMonth');
    return i18n.t(`parents.absentSince.${gender}`, { date });
  }
  if (week_days.length === 0) return i18n.t('parents.week.noRolls');
  if (week_absent_count === 0) return i18n.t('parents.week.noAbsences');
  return i18n.t('parents.week.missed', { count: week_absent_count });
}

function describeAlerts({
  open_alert_kinds,
  consecutive_absent_day_count: dayCount,
}: Child): string {
  if (dayCount > 1) return i18n.t('parents.missedDays', { dayCount });
  return open_alert_kinds.map((kind) => `${i18n.t(`alerts.kind.${kind}`)}.`).join(' ');
}

export function ChildCard({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useSchoolToday(child.school_id);
  const openPupil = (): void => navigation.navigate('PupilDetail', { pupilId: child.id });
  return (
    <Card className="gap-3">
      <View className="-my-3">
        <ListRow
          title={child.first_name}
          subtitle={joinDetails(child.class_name, describeAttendance(child))}
          leading={<Avatar name={formatFullName(child)} size={52} />}
          onPress={openPupil}
        />
      </View>
      {!child.withdrawn && (
        <ChildWeekStrip startDate={child.week_start_date} days={child.week_days} />
      )}
      {child.open_alert_kinds.length > 0 && (
        <Touchable onPress={() => navigation.navigate('Tabs', { screen: 'Alerts' })}>
          <Notice
            icon="notifications"
            tone="danger"
            title={describeAlerts(child)}
            message={t('parents.schoolWantsToTalk')}
            className="min-h-12"
          />
        </Touchable>
      )}
      {child.pending_excuse_count > 0 && (
        <Notice
          icon="mail"
          message={t('parents.pendingNotes', { count: child.pending_excuse_count })}
        />
      )}
      {child.declined_excuses.map((excuse) => (
        <Touchable key={excuse.id} onPress={openPupil}>
          <Notice
            icon="close-circle"
            tone="warning"
            title={t('parents.declinedNote', { dates: formatExcuseDates(excuse, today) })}
            message={t('excuses.parentStateHint.declined')}
            className="min-h-12"
          />
        </Touchable>
      ))}
      <ChildActions child={child} />
    </Card>
  );
}
