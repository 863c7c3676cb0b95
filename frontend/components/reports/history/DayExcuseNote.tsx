import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExcuseNote } from '@/components/excuses/ExcuseNote';
import type { ExcuseSummary } from '@/services/api/generated';
import { formatDateRange } from '@/utils/formatting/dates';
import { joinDetails } from '@/utils/formatting/text';

interface DayExcuseNoteProps {
  excuse: ExcuseSummary;
  isOwnNote: boolean;
}

/** An excuse beside one of its days. The caption gives its scope when that is not the day. */
export function DayExcuseNote({ excuse, isOwnNote }: DayExcuseNoteProps): ReactElement {
  const { t } = useTranslation();
  const { author_role, start_date, end_date, slot_id, state } = excuse;
  const otherAuthor = author_role === 'admin' ? 'admin' : 'parent';
  const caption = joinDetails(
    author_role
      ? t(`excuses.author.${isOwnNote ? 'self' : otherAuthor}`)
      : t('common.formerMember'),
    start_date !== end_date && formatDateRange(start_date, end_date),
    slot_id !== null && t('excuses.oneLesson'),
    author_role !== 'admin' && t(`excuses.state.${state}`),
  );
  return <ExcuseNote caption={caption} note={excuse.note} />;
}
