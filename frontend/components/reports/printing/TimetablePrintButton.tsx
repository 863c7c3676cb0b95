import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetButton } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import type { QueryState } from '@/services/api/combineQueries';
import type { TimetableSlot } from '@/services/api/generated';
import {
  buildTimetableDocument,
  getTimetableOwnerName,
  type TimetableDocumentData,
} from '@/utils/documents/timetableDocument';

import { DocumentSheet } from './DocumentActions';

interface TimetablePrintButtonProps {
  query: QueryState<TimetableSlot[]>;
  owner: TimetableDocumentData['owner'];
}

export function TimetablePrintButton({
  query,
  owner,
}: TimetablePrintButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: slots = [], dataUpdatedAt: updatedAt } = query;
  const school = useSchool(slots[0]?.school_id);
  if (slots.length === 0) return null;

  const data = { school, slots, owner, updatedAt };
  return (
    <SheetButton
      icon="print-outline"
      label={t('printing.open')}
      renderSheet={(onClose) => (
        <DocumentSheet
          title={t('timetable.title')}
          subtitle={getTimetableOwnerName(data)}
          buildDocument={() => buildTimetableDocument(data)}
          onClose={onClose}
        />
      )}
    />
  );
}
