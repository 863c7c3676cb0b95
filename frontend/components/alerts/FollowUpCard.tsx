import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import type { FollowUpPriority, FollowUpStatus } from '@/services/api/generated';
import { describePriorityReason } from '@/utils/domain/alerts';
import { formatInstantDate } from '@/utils/formatting/dates';

import { NextFollowUpBadge } from './NextFollowUpBadge';
import { PupilHeading } from './PupilHeading';
import { ReasonLine } from './ReasonLine';

const REASON_STYLES = {
  consecutive_absence: { icon: 'repeat', tone: 'danger' },
  low_window_rate: { icon: 'speedometer-outline', tone: 'warning' },
  rate_drop: { icon: 'trending-down', tone: 'warning' },
  over_age: { icon: 'hourglass-outline', tone: 'muted' },
} as const;

function FollowUpStatusBadge({ status }: { status: FollowUpStatus }): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useSchool();
  if (status.next_follow_up) return <NextFollowUpBadge followUp={status.next_follow_up} />;
  if (!status.last_note_at)
    return <Badge icon="flag" tone="accent" label={t('alerts.status.noFollowUp')} />;

  const date = formatInstantDate(status.last_note_at, timezone, 'short');
  return (
    <Badge icon="checkmark" label={t('alerts.status.lastFollowUp', { date })} className="shrink" />
  );
}

interface FollowUpCardProps {
  item: FollowUpPriority;
  /** Shows the first reason only, beside the class name. */
  isCompact?: boolean;
}

export function FollowUpCard({ item, isCompact }: FollowUpCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pupil, reasons, follow_up } = item;
  const details = isCompact
    ? reasons.slice(0, 1).map((reason) => describePriorityReason(reason, pupil.gender))
    : [t(`common.gender.${pupil.gender}`)];

  function openFollowUp(): void {
    if (follow_up?.alert_id) navigation.navigate('AlertDetail', { alertId: follow_up.alert_id });
    else navigation.navigate('PupilDetail', { pupilId: pupil.id });
  }

  return (
    <Card shape="row" onPress={openFollowUp} className="gap-2">
      <PupilHeading pupil={pupil} details={details} />
      {!isCompact && (
        <View className="gap-1 py-1">
          {reasons.map((reason) => (
            <ReasonLine
              key={reason.code}
              {...REASON_STYLES[reason.code]}
              text={describePriorityReason(reason, pupil.gender)}
            />
          ))}
        </View>
      )}
      {follow_up && (
        <View className={isCompact ? 'flex-row pl-[52px]' : 'flex-row'}>
          <FollowUpStatusBadge status={follow_up} />
        </View>
      )}
    </Card>
  );
}
