import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useConfirmedMutation } from '@/hooks/useConfirmedMutation';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { i18n } from '@/i18n';
import {
  type ClassGroup,
  getPromotionOptions,
  type PromotionUndo,
  undoPromotion,
} from '@/services/api/generated';
import { showToast } from '@/stores/toastStore';

function formatResult(name: string, result: PromotionUndo): string {
  const { skipped_pupil_count: pupilCount, skipped_slot_count: slotCount } = result;
  return [
    i18n.t('classes.newYear.undo.done', { name }),
    pupilCount > 0 && i18n.t('classes.newYear.undo.skippedPupils', { count: pupilCount }),
    slotCount > 0 && i18n.t('classes.newYear.undo.skippedSlots', { count: slotCount }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Renders nothing unless the class has a promotion that can still be undone. */
export function UndoPromotionButton({
  classGroup: { id, name },
}: {
  classGroup: ClassGroup;
}): ReactElement | null {
  const { t } = useTranslation();
  const request = { path: { class_id: id } };
  const promotion = useScreenQuery(getPromotionOptions(request));
  const undoMutation = useConfirmedMutation(['classes', 'pupils'], {
    getConfirmation: () => ({
      title: t('classes.newYear.undo.title', { name }),
      message: t('classes.newYear.undo.message'),
      confirmLabel: t('classes.newYear.undo.confirm'),
    }),
    mutationFn: () => undoPromotion(request),
    onSuccess: ({ data }) => showToast(formatResult(name, data)),
  });
  if (!promotion.data?.can_undo) return null;

  return (
    <Button
      isCompact
      variant="secondary"
      icon="arrow-undo"
      label={t('classes.newYear.undo.action')}
      isBusy={undoMutation.isPending}
      onPress={undoMutation.confirmAndMutate}
    />
  );
}
