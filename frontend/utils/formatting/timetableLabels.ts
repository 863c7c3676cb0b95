import { i18n } from '@/i18n';
import { type GridCell, MINUTES_PER_HOUR, sumMinutes } from '@/utils/domain/timetableGrid';

const MAX_WORD_LENGTH = 5;
const MAX_LABEL_LENGTH = 20;

function abbreviateWord(word: string): string {
  const letters = [...word];
  return letters.length > MAX_WORD_LENGTH
    ? `${letters.slice(0, MAX_WORD_LENGTH - 1).join('')}.`
    : word;
}

/** Fits a grid cell: "Histoire-Géo" gives "Hist. Géo", and a long title gives its initials. */
export function abbreviateLabel(label: string): string {
  const words = label.split(/[\s/-]+/);
  const initials = words.filter((word) => word.length > 2).map(([initial]) => initial);
  return label.length > MAX_LABEL_LENGTH && initials.length > 2
    ? initials
        .slice(0, MAX_WORD_LENGTH - 1)
        .join('')
        .toUpperCase()
    : words.map(abbreviateWord).join(' ');
}

/** A room that is wider than a grid column keeps its last word: "Salle 12" gives "S12". */
export function abbreviateRoom(room: string): string {
  return abbreviateLabel(room.replace(/^(\S)\S{3,} (\S{1,3})$/u, '$1$2'));
}

export function formatWeeklyHours(slots: GridCell[] | undefined): string | undefined {
  if (!slots?.length) return undefined;
  const totalMinutes = sumMinutes(slots);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return minutes === 0
    ? i18n.t('timetable.weeklyHours', { count: hours })
    : i18n.t('timetable.weeklyDuration', { hours, minutes });
}
