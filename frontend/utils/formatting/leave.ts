import { i18n } from '@/i18n';

import { formatDate } from './dates';

export function formatLeave(expectedReturnDate: string): string {
  return i18n.t('cases.leave.until', { date: formatDate(expectedReturnDate, 'full') });
}
