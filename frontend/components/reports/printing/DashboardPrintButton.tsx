import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryBoundary, Sheet, SheetButton, SkeletonRows } from '@/components/ui';
import { useDashboardTables } from '@/hooks/reports/printing/useDashboardTables';
import type { Dashboard, School } from '@/services/api/generated';
import {
  buildDashboardDocument,
  type DashboardDocumentData,
} from '@/utils/documents/dashboardDocument';
import { joinDetails } from '@/utils/formatting/text';

import { DocumentActions } from './DocumentActions';

function DashboardSheet({
  onClose,
  ...data
}: DashboardDocumentData & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [areTablesOptional, setAreTablesOptional] = useState(false);
  const query = useDashboardTables(data);
  const tables = query.data;
  const isSummary = !tables && areTablesOptional;

  return (
    <Sheet
      title={t('printing.dashboard.title')}
      subtitle={joinDetails(data.school.name, isSummary && t('printing.dashboard.summaryOnly'))}
      onClose={onClose}
    >
      {tables || isSummary ? (
        <DocumentActions
          buildDocument={() => buildDashboardDocument({ ...data, tables })}
          onClose={onClose}
        />
      ) : (
        <>
          <QueryBoundary isInline query={query} skeleton={<SkeletonRows rowCount={2} />} />
          <Button
            variant="text"
            label={t('printing.dashboard.omitTables')}
            onPress={() => setAreTablesOptional(true)}
          />
        </>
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
  const { t } = useTranslation();
  const { data: dashboard, dataUpdatedAt } = query;
  if (!dashboard || dashboard.setup) return null;
  return (
    <SheetButton
      icon="print-outline"
      label={t('printing.open')}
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
