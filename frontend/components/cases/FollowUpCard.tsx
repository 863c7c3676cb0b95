import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Card, Text } from '@/components/ui';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useMembership, useSchool } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { Case, FollowUpPriority } from '@/services/api/generated';
import { describeNextStep, describeReasons } from '@/utils/formatting/cases';
import { formatInstantDate } from '@/utils/formatting/dates';
import { formatFullName } from '@/utils/formatting/names';
import { joinDetails } from '@/utils/formatting/text';

import { ACTION_ICONS } from './actionIcons';
import { DayStrip } from './DayStrip';

function StatusBadge({ item }: { item: FollowUpPriority }): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useSchool();
  const today = useSchoolToday();
  const { next_step: step, follow_up } = item;

  if (step) {
    return (
      <Badge
        icon={step.action ? ACTION_ICONS[step.action] : 'calendar'}
        tone={step.is_due ? 'danger' : 'muted'}
        label={describeNextStep(step, today)}
        className="shrink"
      />
    );
  }
  if (!follow_up?.last_note_at)
    return <Badge icon="alert-circle" tone="warning" label={t('cases.status.noFollowUp')} />;

  const date = formatInstantDate(follow_up.last_note_at, timezone, 'short');
  return (
    <Badge icon="checkmark" label={t('cases.status.lastFollowUp', { date })} className="shrink" />
  );
}

function AssigneeBadge({ pupilCase }: { pupilCase: Case }): ReactElement | null {
  const { t } = useTranslation();
  const isOwnCase = useMembership().id === pupilCase.assignee_member_id;
  const label = isOwnCase ? t('cases.status.you') : pupilCase.assignee_name;
  if (!label) return null;
  return (
    <Badge icon="person" tone={isOwnCase ? 'accent' : 'muted'} label={label} className="shrink" />
  );
}

interface FollowUpCardProps {
  item: FollowUpPriority;
  /** Omits the assignee, and every reason but the main one. */
  isCompact?: boolean;
}

export function FollowUpCard({ item, isCompact }: FollowUpCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const { pupil, can_work_on_case } = item;
  const { can } = usePermissions();
  const name = formatFullName(pupil);
  const [mainReason, ...otherReasons] = describeReasons(item);
  const routeName = can_work_on_case ? 'PupilTimeline' : 'PupilDetail';
  const openAlertId = can('manageAlerts') && pupil.risk !== 'none' && item.follow_up?.alert_id;
  const dayStrip = <DayStrip days={item.recent_days} />;

  function openFollowUp(): void {
    if (openAlertId && !item.case) navigation.navigate('AlertDetail', { alertId: openAlertId });
    else navigation.navigate(routeName, { pupilId: pupil.id });
  }

  return (
    <Card shape="row" onPress={openFollowUp} className="gap-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} />
        <View className="flex-1">
          <Text variant="row">{name}</Text>
          <View className="flex-row items-center gap-3">
            <Text variant="secondary" className="flex-1">
              {pupil.class_name}
            </Text>
            {isNarrow && dayStrip}
          </View>
        </View>
        {!isNarrow && dayStrip}
      </View>
      <View>
        <Text>{mainReason}</Text>
        {!isCompact && otherReasons.length > 0 && (
          <Text variant="caption">{joinDetails(...otherReasons)}</Text>
        )}
      </View>
      {can_work_on_case && (
        <View className="flex-row flex-wrap gap-2">
          <StatusBadge item={item} />
          {item.has_recent_reply && (
            <Badge icon="chatbubble" tone="info" label={t('messages.familyReplied')} />
          )}
          {item.case && !isCompact && <AssigneeBadge pupilCase={item.case} />}
        </View>
      )}
    </Card>
  );
}
