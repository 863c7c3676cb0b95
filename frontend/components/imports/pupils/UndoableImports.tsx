import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useSchool } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  listUndoableImportsOptions,
  type UndoableImport,
  undoImportMutation,
} from '@/services/api/generated';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';
import { formatInstant } from '@/utils/formatting/dates';

export function UndoableImports(): ReactElement | null {
  const { t } = useTranslation();
  const school = useSchool();
  const { data } = useScreenQuery(listUndoableImportsOptions({ path: { school_id: school.id } }));
  const undoMutation = useApiMutation(['pupils', 'classes'], {
    ...undoImportMutation(),
    onSuccess: () => showToast(t('imports.undo.done')),
  });

  async function confirmUndo({ id, pupil_count, deletable_count }: UndoableImport): Promise<void> {
    const keptCount = pupil_count - deletable_count;
    const deletionMessage = t('imports.undo.message', { count: deletable_count });
    const keptMessage = keptCount > 0 ? t('imports.undo.kept', { count: keptCount }) : '';
    const isConfirmed = await requestConfirmation({
      title: t('imports.undo.title'),
      message: `${deletionMessage} ${keptMessage}`.trim(),
      confirmLabel: t('imports.undo.confirm'),
      cancelLabel: t('imports.undo.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) undoMutation.mutate({ path: { school_id: school.id, import_id: id } });
  }

  if (!data?.items.length) return null;
  return (
    <>
      <SectionHeader title={t('imports.undo.sectionTitle')} />
      <RowGroup>
        {data.items.map((item) => (
          <ListRow
            key={item.id}
            title={t('common.pupilCount', { count: item.pupil_count })}
            subtitle={formatInstant(item.imported_at, school.timezone)}
            trailing={
              <Button
                variant="danger"
                isCompact
                label={t('imports.undo.action')}
                isBusy={undoMutation.isPending}
                onPress={() => confirmUndo(item)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
