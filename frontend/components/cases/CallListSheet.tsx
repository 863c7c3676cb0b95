import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentActions } from '@/components/reports/printing/DocumentActions';
import { QueryBoundary, Sheet, SkeletonRows } from '@/components/ui';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  listFollowUpPriority,
  listFollowUpPriorityQueryKey,
  type School,
} from '@/services/api/generated';
import { getFullListOptions } from '@/services/api/pagination';
import { buildCallListDocument } from '@/utils/documents/callListDocument';

import type { PriorityFilters } from './PriorityFilterChips';

interface CallListSheetProps {
  school: School;
  filters: PriorityFilters;
  onClose: () => void;
}

/** Prints every pupil that matches filters, beyond the pages that the screen has loaded. */
export function CallListSheet({ school, filters, onClose }: CallListSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday(school.id);
  const query = useScreenQuery(
    getFullListOptions(listFollowUpPriority, listFollowUpPriorityQueryKey, filters),
  );
  const { data, dataUpdatedAt: updatedAt } = query;
  return (
    <Sheet
      title={t('cases.callList.title')}
      subtitle={data && t('common.pupilCount', { count: data.length })}
      onClose={onClose}
    >
      <QueryBoundary isInline query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {(items) => (
          <DocumentActions
            buildDocument={() => buildCallListDocument({ school, items, today, updatedAt })}
            onClose={onClose}
          />
        )}
      </QueryBoundary>
    </Sheet>
  );
}
