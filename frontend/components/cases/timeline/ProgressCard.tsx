import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ParentContactButtons } from '@/components/alerts/ParentContactButtons';
import { Badge, Card, Text } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import type { LastAction, PupilTimeline } from '@/services/api/generated';
import { getLocalDateTime } from '@/utils/domain/dates';
import { describeRecentDays, describeWithdrawal } from '@/utils/formatting/cases';
import { formatRate } from '@/utils/formatting/numbers';

import { ReturnButton } from './ReturnButton';
import { DayStrip } from '../DayStrip';

type Progress = 'leave' | 'withdrawn' | 'returned' | 'absent' | 'returning' | 'recent';

function getProgress(
  { pupil, withdrawal, days, events }: PupilTimeline,
  timezone: string,
): Progress {
  if (withdrawal) return withdrawal.reason === 'leave' ? 'leave' : 'withdrawn';
  const returnTime = events.find(({ kind }) => kind === 'return')?.occurred_at;
  const returnDate = returnTime && getLocalDateTime(returnTime, timezone).date;
  if (returnDate && days.every(({ date }) => date < returnDate)) return 'returned';
  if (pupil.consecutive_absent_day_count > 0) return 'absent';
  const isReturning = pupil.consecutive_attended_day_count > 0 && pupil.missed_day_count >= 1;
  return isReturning ? 'returning' : 'recent';
}

function RateComparison({ lastAction }: { lastAction: LastAction }): ReactElement {
  const { t } = useTranslation();
  const { action, rate_before, rate_since } = lastAction;
  const change = rate_before === null || rate_since === null ? 0 : rate_since - rate_before;
  const changeColor = change > 0 ? 'success' : 'danger';
  return (
    <View className="flex-row justify-between gap-3">
      <View accessible className="shrink">
        <Text variant="metric" color={change > 0 ? 'danger' : 'foreground'}>
          {formatRate(rate_before)}
        </Text>
        <Text variant="caption">{t(`cases.progress.before.${action}`)}</Text>
      </View>
      <View accessible className="items-end">
        <Text variant="metric" color={change === 0 ? 'foreground' : changeColor}>
          {formatRate(rate_since)}
        </Text>
        <Text variant="caption">{t('cases.progress.since')}</Text>
      </View>
    </View>
  );
}

/** The pupil's attendance before and since the last action, and the ways to reach the family. */
export function ProgressCard({ timeline }: { timeline: PupilTimeline }): ReactElement {
  const { t } = useTranslation();
  const { pupil, days, withdrawal, last_action: lastAction } = timeline;
  const progress = getProgress(timeline, useSchool(pupil.school_id).timezone);

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="section" role="heading">
          {t(`cases.progress.${progress}`)}
        </Text>
        {progress === 'returning' && (
          <Badge
            icon="trending-up"
            tone="success"
            label={t('cases.progress.run', { count: pupil.consecutive_attended_day_count })}
          />
        )}
        {progress === 'absent' && (
          <Badge
            icon="trending-down"
            tone="danger"
            label={t('cases.progress.run', { count: pupil.consecutive_absent_day_count })}
          />
        )}
      </View>
      {withdrawal && <Text>{describeWithdrawal(withdrawal)}</Text>}
      {progress === 'leave' && <ReturnButton timeline={timeline} />}
      <DayStrip isLarge days={days} markerDate={lastAction?.date} />
      {days.length === 0 && <Text variant="secondary">{t('cases.progress.noRolls')}</Text>}
      {days.length > 0 &&
        (lastAction ? (
          <RateComparison lastAction={lastAction} />
        ) : (
          <Text variant="secondary">
            {describeRecentDays('missed_days', pupil.missed_day_count)}
          </Text>
        ))}
      <ParentContactButtons
        schoolId={pupil.school_id}
        pupil={pupil}
        contacts={timeline.parent_contacts}
      />
    </Card>
  );
}
