import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useCreateExcuse } from '@/hooks/excuses/useCreateExcuse';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { ExcusableDates } from '@/services/api/generated';
import { formatExcuseDates } from '@/utils/formatting/excuses';

interface ExcuseReplyButtonProps {
  pupilId: string;
  dates: ExcusableDates;
}

/** Excuses the dates that it shows, with the parent's reply as the note. */
export function ExcuseReplyButton({ pupilId, dates }: ExcuseReplyButtonProps): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const mutation = useCreateExcuse();
  return (
    <Button
      isCompact
      variant="text"
      icon="document-text"
      label={t('messages.excuse', { dates: formatExcuseDates(dates, today) })}
      isBusy={mutation.isPending}
      onPress={() => mutation.mutate({ pupil_id: pupilId, ...dates })}
      className="max-w-full border border-outline"
    />
  );
}
