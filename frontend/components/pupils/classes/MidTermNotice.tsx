import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { formatDate } from '@/utils/formatting/dates';

/** Warns that ending a class's year today would interrupt the current term. */
export function MidTermNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { term_start, term_end } = useSchool();
  const today = useSchoolToday();
  if (today <= term_start || today >= term_end) return null;
  return (
    <Notice
      icon="warning"
      tone="warning"
      title={t('classes.newYear.midTermTitle', { date: formatDate(term_end, 'full') })}
      message={t('classes.newYear.midTermMessage')}
    />
  );
}
