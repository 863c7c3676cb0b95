import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { useConfirmedMutation } from '@/hooks/useConfirmedMutation';
import { useSchool } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { i18n } from '@/i18n';
import {
  listUndoableImportsOptions,
  type UndoableImport,
  undoImport,
} from '@/services/api/generated';
import { formatInstant } from '@/utils/formatting/dates';

function describeUndo({ pupil_count, deletable_count }: UndoableImport): string {
  const keptCount = pupil_count - deletable_count;
  const keptMessage = keptCount > 0 ? i18n.t('imports.undo.kept', { count: keptCount }) : '';
  return `${i18n.t('imports.undo.message', { count: deletable_count })} ${keptMessage}`.trim();
}

export function UndoableImports(): ReactElement | null {
  const { t } = useTranslation();
  const school = useSchool();
  const { data } = useScreenQuery(listUndoableImportsOptions({ path: { school_id: school.id } }));
  const undoMutation = useConfirmedMutation(['pupils', 'classes'], {
    mutationFn: ({ id }: UndoableImport) =>
      undoImport({ path: { school_id: school.id, import_id: id } }),
    getConfirmation: (item) => ({
      title: t('imports.undo.title'),
      message: describeUndo(item),
      confirmLabel: t('imports.undo.confirm'),
      cancelLabel: t('imports.undo.cancel'),
      isDestructive: true,
    }),
    successMessage: t('imports.undo.done'),
  });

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
                onPress={() => undoMutation.confirmAndMutate(item)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
