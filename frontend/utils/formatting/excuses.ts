import { i18n } from '@/i18n';
import { countExcuseDays, type ExcuseDates, isLongExcuse } from '@/utils/domain/excuses';

import { formatRelativeDateRange } from './dates';

/** The dates, followed by their count when the excuse is long. */
export function formatExcuseDates(excuse: ExcuseDates, today: string): string {
  const dates = formatRelativeDateRange(excuse.start_date, excuse.end_date, today);
  return isLongExcuse(excuse)
    ? i18n.t('excuses.longDates', { dates, dayCount: countExcuseDays(excuse) })
    : dates;
}
