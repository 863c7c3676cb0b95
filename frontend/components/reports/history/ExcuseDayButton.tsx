import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useCreateExcuse } from '@/hooks/excuses/useCreateExcuse';
import { useExcuseDecision } from '@/hooks/excuses/useExcuseDecision';
import type { AbsenceDay } from '@/utils/domain/absenceDays';
import { coversOneWholeDay } from '@/utils/domain/excuses';

interface ExcuseDayButtonProps {
  pupilId: string;
  day: AbsenceDay;
}

/** Accepts the parent's pending note for exactly this day, or else creates an excuse. */
export function ExcuseDayButton({ pupilId, day }: ExcuseDayButtonProps): ReactElement {
  const { t } = useTranslation();
  const creation = useCreateExcuse();
  const { decideExcuse, getPendingDecision } = useExcuseDecision();
  const pendingNote = day.excuses.find(
    (excuse) => excuse.state === 'pending' && coversOneWholeDay(excuse),
  );
  const isCreating = creation.isPending && creation.variables.start_date === day.date;

  function excuseDay(): void {
    if (pendingNote) void decideExcuse(pendingNote, 'accepted');
    else creation.mutate({ pupil_id: pupilId, start_date: day.date, end_date: day.date });
  }

  return (
    <Button
      isCompact
      variant="secondary"
      label={t('history.excuseDay')}
      isBusy={isCreating || day.excuses.some(getPendingDecision)}
      onPress={excuseDay}
    />
  );
}
