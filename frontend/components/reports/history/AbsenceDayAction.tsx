import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { type AbsenceDay, isUnexcusedAbsence } from '@/utils/domain/absenceDays';
import type { ExcuseAuthorRole } from '@/utils/domain/excuses';

import { ExcuseDayButton } from './ExcuseDayButton';

export interface AbsenceDayActionProps {
  pupilId: string;
  day: AbsenceDay;
  /** Null for a reader who cannot create an excuse for the pupil. */
  authorRole: ExcuseAuthorRole | null;
  onExplain: (date: string) => void;
}

/** What the reader can do about the day's unexcused absences. */
export function AbsenceDayAction({
  pupilId,
  day,
  authorRole,
  onExplain,
}: AbsenceDayActionProps): ReactElement | null {
  const { t } = useTranslation();
  if (authorRole === null || day.unexcusedCount === 0) return null;
  if (authorRole === 'admin') return <ExcuseDayButton pupilId={pupilId} day={day} />;

  const isAwaitingReview = day.lessons
    .filter(isUnexcusedAbsence)
    .every(({ excuses }) => excuses.some(({ state }) => state === 'pending'));
  return isAwaitingReview ? null : (
    <Button
      isCompact
      variant="secondary"
      label={t('history.explainDay')}
      onPress={() => onExplain(day.date)}
    />
  );
}
