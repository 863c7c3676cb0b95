import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { ExcusePermissions } from '@/hooks/reports/history/usePupilHistory';
import { type AbsenceDay, isUnexcusedAbsence } from '@/utils/domain/absenceDays';

import { ExcuseDayButton } from './ExcuseDayButton';

export interface AbsenceDayActionProps extends ExcusePermissions {
  pupilId: string;
  day: AbsenceDay;
  onExplain: (date: string) => void;
}

/** What the reader can do about the day's unexcused absences. */
export function AbsenceDayAction({
  pupilId,
  day,
  canExcuse,
  canExplain,
  onExplain,
}: AbsenceDayActionProps): ReactElement | null {
  const { t } = useTranslation();
  if (day.unexcusedCount === 0) return null;
  if (canExcuse) return <ExcuseDayButton pupilId={pupilId} day={day} />;

  const isAwaitingReview = day.lessons
    .filter(isUnexcusedAbsence)
    .every(({ excuses }) => excuses.some(({ state }) => state === 'pending'));
  return !canExplain || isAwaitingReview ? null : (
    <Button
      isCompact
      variant="secondary"
      label={t('history.explainDay')}
      onPress={() => onExplain(day.date)}
    />
  );
}
