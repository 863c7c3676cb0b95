import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExcuseNote } from '@/components/excuses/ExcuseNote';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { ExcuseSummary } from '@/services/api/generated';
import { isStaffExcuse } from '@/utils/domain/excuses';
import { formatExcuseDates } from '@/utils/formatting/excuses';
import { joinDetails } from '@/utils/formatting/text';

interface DayExcuseNoteProps {
  excuse: ExcuseSummary;
  isOwnNote: boolean;
}

/** An excuse beside one of its days. The caption gives its scope when that is not the day. */
export function DayExcuseNote({ excuse, isOwnNote }: DayExcuseNoteProps): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const { author_role, start_date, end_date, slot_id, state } = excuse;
  const otherAuthor = isStaffExcuse(excuse) ? excuse.author_role : 'parent';
  const caption = joinDetails(
    author_role
      ? t(`excuses.author.${isOwnNote ? 'self' : otherAuthor}`)
      : t('common.formerMember'),
    start_date !== end_date && formatExcuseDates(excuse, today),
    slot_id !== null && t('excuses.oneLesson'),
    !isStaffExcuse(excuse) && t(`excuses.state.${state}`),
  );
  return <ExcuseNote caption={caption} note={excuse.note} />;
}
