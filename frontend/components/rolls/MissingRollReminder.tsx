import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow } from '@/components/ui';
import type { Lesson } from '@/utils/domain/rolls';
import { formatDate } from '@/utils/formatting/dates';

interface MissingRollReminderProps {
  /** Latest first. */
  lessons: Lesson[];
  onSelectDate: (date: string) => void;
}

/** Leads to the oldest missing roll, which is the first that the teacher can no longer take. */
export function MissingRollReminder({
  lessons,
  onSelectDate,
}: MissingRollReminderProps): ReactElement | null {
  const { t } = useTranslation();
  const oldestDate = lessons.at(-1)?.date;
  if (!oldestDate) return null;
  return (
    <ListRow
      isOutlined
      title={t('rolls.home.missingCount', { count: lessons.length })}
      subtitle={t('rolls.home.missingSince', { date: formatDate(oldestDate, 'long') })}
      leading={<IconCircle name="alert" tone="warning" />}
      onPress={() => onSelectDate(oldestDate)}
    />
  );
}
