import { i18n } from '@/i18n';
import { countCoveredRolls, type CoveredRollCount } from '@/services/api/generated';
import { requestChoice } from '@/stores/confirmationStore';
import { formatDateRange } from '@/utils/formatting/dates';
import { joinDetails } from '@/utils/formatting/text';

const MAX_LISTED_CLASS_COUNT = 3;

function formatCoveredRolls(item: CoveredRollCount): string {
  return joinDetails(
    item.class_name,
    formatDateRange(item.start_date, item.end_date),
    i18n.t('calendar.coveredRolls.rollCount', { count: item.roll_count }),
  );
}

/**
 * Shows the rolls that a closure covers, if any. Resolves to whether to delete them, or to undefined
 * when the dialog is dismissed.
 */
export async function confirmRollDeletion(
  query: { school_id: string; start_date: string; end_date: string },
  classIds: string[] | null,
): Promise<boolean | undefined> {
  const { data: page } = await countCoveredRolls({ query });
  const items = page.items.filter(({ class_id }) => classIds?.includes(class_id) ?? true);
  if (items.length === 0) return false;

  const lines = items.slice(0, MAX_LISTED_CLASS_COUNT).map(formatCoveredRolls);
  if (items.length > lines.length) {
    lines.push(
      i18n.t('calendar.coveredRolls.otherClasses', { count: items.length - lines.length }),
    );
  }
  const rollCount = items.reduce((sum, item) => sum + item.roll_count, 0);
  const absentCount = items.reduce((sum, item) => sum + item.absent_count, 0);
  if (absentCount > 0)
    lines.push('', i18n.t('calendar.coveredRolls.effect', { count: absentCount }));
  return requestChoice({
    title: i18n.t('calendar.coveredRolls.title', { count: rollCount }),
    message: lines.join('\n'),
    confirmLabel: i18n.t('common.delete'),
    cancelLabel: i18n.t('calendar.coveredRolls.keep'),
    isDestructive: true,
  });
}
