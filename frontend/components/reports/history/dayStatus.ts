import type { IconName, Tone } from '@/components/ui';
import { i18n } from '@/i18n';
import type { DayStatus, PupilDay } from '@/services/api/generated';
import { formatDate } from '@/utils/formatting/dates';
import { capitalizeText } from '@/utils/formatting/text';

type DisplayedDayStatus = DayStatus | 'partlyExcused';

export const DAY_STATUS_ICONS: Record<DisplayedDayStatus, { name: IconName; tone: Tone }> = {
  present: { name: 'checkmark', tone: 'success' },
  late: { name: 'time', tone: 'warning' },
  partly_absent: { name: 'contrast', tone: 'warning' },
  absent: { name: 'close', tone: 'danger' },
  partlyExcused: { name: 'contrast', tone: 'info' },
  excused: { name: 'document-text', tone: 'info' },
};

export function findDayStatus(days: PupilDay[], date: string): DisplayedDayStatus | 'unrecorded' {
  const day = days.find((item) => item.date === date);
  // A newer server can add a status.
  if (!day || !(day.status in DAY_STATUS_ICONS)) return 'unrecorded';
  return day.is_partly_excused ? 'partlyExcused' : day.status;
}

/** The text alternative of a day's mark. */
export function formatDayLabel(
  date: string,
  status: DisplayedDayStatus | 'unrecorded' | 'excusedAhead',
): string {
  return i18n.t('history.dayLabel', {
    date: capitalizeText(formatDate(date, 'long')),
    status: i18n.t(`history.dayStatus.${status}`),
  });
}
