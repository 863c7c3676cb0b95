import { i18n } from '@/i18n';
import {
  type ConflictingDay,
  listConflictingRecords,
  type ListConflictingRecordsData,
  type PupilUpdate,
} from '@/services/api/generated';
import { requestChoice } from '@/stores/confirmationStore';
import { formatDate, formatDateRange } from '@/utils/formatting/dates';
import { capitalizeText, joinDetails } from '@/utils/formatting/text';

const MAX_LINE_COUNT = 4;

/** "Mon 22 Feb · 3 rolls · 2 absences" */
function formatLine(label: string, days: ConflictingDay[]): string {
  const rollCount = days.reduce((sum, day) => sum + day.record_count, 0);
  const absenceCount = days.reduce((sum, day) => sum + day.absent_count, 0);
  return joinDetails(
    capitalizeText(label),
    i18n.t('pupils.conflictingRecords.rollCount', { count: rollCount }),
    absenceCount > 0 && i18n.t('pupils.conflictingRecords.absenceCount', { count: absenceCount }),
  );
}

/** One line a day. The last of lineCount lines sums the remaining days. */
function formatDays(days: ConflictingDay[], lineCount: number): string[] {
  const [firstDay, ...laterDays] = days;
  if (!firstDay) return [];
  const lastDay = laterDays.at(-1);
  if (lastDay && lineCount === 1) {
    return [formatLine(formatDateRange(firstDay.date, lastDay.date), days)];
  }
  const firstLine = formatLine(formatDate(firstDay.date, 'short'), [firstDay]);
  return [firstLine, ...formatDays(laterDays, lineCount - 1)];
}

/**
 * Shows the records that an enrollment change contradicts, and proposes to delete them. Resolves
 * to the fields to add to the change's request, or to undefined when the dialog is dismissed.
 */
export async function confirmRecordDeletion(
  pupil: { id: string; first_name: string },
  query: ListConflictingRecordsData['query'],
): Promise<Pick<PupilUpdate, 'delete_records'> | undefined> {
  const days = (await listConflictingRecords({ path: { pupil_id: pupil.id }, query })).data.items;
  if (days.length === 0) return {};

  const classNames = [...new Set(days.map(({ class_name }) => class_name))].join(', ');
  const introduction = i18n.t('pupils.conflictingRecords.message', {
    name: pupil.first_name,
    classNames,
  });
  const isConfirmed = await requestChoice({
    title: i18n.t('pupils.conflictingRecords.title', { name: pupil.first_name }),
    message: [introduction, '', ...formatDays(days, MAX_LINE_COUNT)].join('\n'),
    confirmLabel: i18n.t('pupils.conflictingRecords.delete'),
    cancelLabel: i18n.t('pupils.conflictingRecords.keep'),
    isDestructive: true,
  });
  return isConfirmed === undefined ? undefined : { delete_records: isConfirmed };
}
