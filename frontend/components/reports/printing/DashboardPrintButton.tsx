import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, SkeletonRows } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  type Dashboard,
  getGenderOutcomesOptions,
  listClassDaysOptions,
  type School,
} from '@/services/api/generated';
import {
  buildDashboardDocument,
  type DashboardDocumentData,
} from '@/utils/documents/dashboardDocument';
import type { HtmlDocument } from '@/utils/documents/document';

import { DocumentActions } from './DocumentActions';
import { PrintButton } from './PrintButton';

/** How much older than the dashboard a cached table may be and still print under its time. */
const MAX_TABLE_LAG_MS = 5 * 60_000;

function DashboardSheet({
  onClose,
  ...data
}: DashboardDocumentData & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const query = { school_id: data.school.id };
  const classDays = useScreenQuery(listClassDaysOptions({ query }));
  const outcomes = useScreenQuery(getGenderOutcomesOptions({ query }));

  function getRecentData<Data>(table: UseQueryResult<Data, unknown>): Data | undefined {
    return data.updatedAt - table.dataUpdatedAt <= MAX_TABLE_LAG_MS ? table.data : undefined;
  }

  function buildDocument(): HtmlDocument {
    return buildDashboardDocument({
      ...data,
      classDays: getRecentData(classDays),
      outcomes: getRecentData(outcomes),
    });
  }

  const isLoading = [classDays, outcomes].some(
    (table) => table.isFetching && !table.isFetchedAfterMount,
  );
  return (
    <Sheet title={t('printing.dashboard.title')} subtitle={data.school.name} onClose={onClose}>
      {isLoading ? (
        <SkeletonRows rowCount={2} />
      ) : (
        <DocumentActions buildDocument={buildDocument} onClose={onClose} />
      )}
    </Sheet>
  );
}

interface DashboardPrintButtonProps {
  school: School;
  query: UseQueryResult<Dashboard, unknown>;
}

export function DashboardPrintButton({
  school,
  query,
}: DashboardPrintButtonProps): ReactElement | null {
  const { data: dashboard, dataUpdatedAt } = query;
  if (!dashboard || dashboard.setup) return null;
  return (
    <PrintButton
      renderSheet={(onClose) => (
        <DashboardSheet
          school={school}
          dashboard={dashboard}
          updatedAt={dataUpdatedAt}
          onClose={onClose}
        />
      )}
    />
  );
}
