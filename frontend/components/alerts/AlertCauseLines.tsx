import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlertGroup } from '@/utils/domain/alerts';
import {
  describeAlertCause,
  describeCurrentAttendance,
  formatDayCount,
} from '@/utils/formatting/alerts';

import { ReasonLine } from './ReasonLine';

const KIND_ICONS = { repeated_absence: 'repeat', low_rate: 'trending-down' } as const;

export function AlertCauseLines({ alerts }: { alerts: AlertGroup }): ReactElement {
  const { t } = useTranslation();
  const [newestAlert] = alerts;
  const { kind, state, pupil, current_attendance } = newestAlert;
  if (state === 'resolved') {
    return (
      <ReasonLine icon={KIND_ICONS[kind]} tone="muted" text={describeAlertCause(newestAlert)} />
    );
  }
  const alertsByKind = [...alerts].sort((first, second) => second.kind.localeCompare(first.kind));
  return (
    <View className="gap-1.5">
      {alertsByKind.map((alert) => (
        <ReasonLine
          key={alert.id}
          icon={KIND_ICONS[alert.kind]}
          tone={pupil.risk === 'high' ? 'danger' : 'warning'}
          text={describeCurrentAttendance(alert)}
        />
      ))}
      {current_attendance.excused_lesson_count > 0 && (
        <ReasonLine
          icon="document-text"
          tone="muted"
          text={t('alerts.cause.excused', {
            count: current_attendance.excused_lesson_count,
            window: formatDayCount(current_attendance.window_days),
          })}
        />
      )}
    </View>
  );
}
