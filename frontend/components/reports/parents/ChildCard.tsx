import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, Card, ListRow, Notice, Touchable } from '@/components/ui';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { i18n } from '@/i18n';
import type { Child } from '@/services/api/generated';
import { formatExcuseDates } from '@/utils/formatting/excuses';
import { formatFullName } from '@/utils/formatting/names';
import { joinDetails } from '@/utils/formatting/text';

import { ChildWeekStrip } from './ChildWeekStrip';

function describeWeek({ withdrawn, week_days, week_absent_count }: Child): string {
  if (withdrawn) return i18n.t('parents.week.withdrawn');
  if (week_days.length === 0) return i18n.t('parents.week.noRolls');
  if (week_absent_count === 0) return i18n.t('parents.week.noAbsences');
  return i18n.t('parents.week.missed', { count: week_absent_count });
}

interface ChildCardProps {
  child: Child;
  onOpen: () => void;
  onOpenAlerts: () => void;
  onExplain: () => void;
}

export function ChildCard({
  child,
  onOpen,
  onOpenAlerts,
  onExplain,
}: ChildCardProps): ReactElement {
  const { t } = useTranslation();
  const alertTitles = child.open_alert_kinds.map((kind) => `${t(`alerts.kind.${kind}`)}.`);
  const hasAlert = alertTitles.length > 0;
  const today = useSchoolToday(child.school_id);
  const hasUnexcusedDay = child.week_days.some(
    ({ status }) => status === 'absent' || status === 'partly_absent',
  );
  return (
    <Card className="gap-3">
      <View className="-my-3">
        <ListRow
          title={child.first_name}
          subtitle={joinDetails(child.class_name, describeWeek(child))}
          leading={<Avatar name={formatFullName(child)} size={52} />}
          onPress={onOpen}
        />
      </View>
      {!child.withdrawn && (
        <ChildWeekStrip startDate={child.week_start_date} days={child.week_days} />
      )}
      {hasAlert && (
        <Touchable onPress={onOpenAlerts}>
          <Notice
            icon="notifications"
            tone="danger"
            title={alertTitles.join(' ')}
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
        <Touchable key={excuse.id} onPress={onOpen}>
          <Notice
            icon="close-circle"
            tone="warning"
            title={t('parents.declinedNote', { dates: formatExcuseDates(excuse, today) })}
            message={t('excuses.parentStateHint.declined')}
            className="min-h-12"
          />
        </Touchable>
      ))}
      {!child.withdrawn && (
        <Button
          isCompact
          variant={hasAlert || hasUnexcusedDay ? 'primary' : 'secondary'}
          label={t('excuses.form.parent.title')}
          onPress={onExplain}
        />
      )}
    </Card>
  );
}
