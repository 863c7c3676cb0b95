import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  QueryBoundary,
  SegmentedTabs,
  Sheet,
  SheetButton,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { useDashboardTables } from '@/hooks/reports/printing/useDashboardTables';
import { usePermissions } from '@/hooks/usePermissions';
import type { Dashboard, School } from '@/services/api/generated';
import {
  buildDashboardDocument,
  type DashboardDocumentData,
} from '@/utils/documents/dashboardDocument';

import { DocumentActions } from './DocumentActions';
import { MonthlyReturnActions } from './MonthlyReturnActions';

const DOCUMENT_KINDS = ['dashboard', 'monthlyReturn'] as const;

type DashboardSheetProps = DashboardDocumentData & { onClose: () => void };

function DashboardActions({ onClose, ...data }: DashboardSheetProps): ReactElement {
  const { t } = useTranslation();
  const [areTablesOptional, setAreTablesOptional] = useState(false);
  const query = useDashboardTables(data);
  const tables = query.data;

  if (!tables && !areTablesOptional) {
    return (
      <>
        <QueryBoundary isInline query={query} skeleton={<SkeletonRows rowCount={2} />} />
        <Button
          variant="text"
          label={t('printing.dashboard.omitTables')}
          onPress={() => setAreTablesOptional(true)}
        />
      </>
    );
  }
  return (
    <>
      {!tables && (
        <Text variant="secondary" className="text-center">
          {t('printing.dashboard.summaryOnly')}
        </Text>
      )}
      <DocumentActions
        buildDocument={() => buildDashboardDocument({ ...data, tables })}
        onClose={onClose}
      />
    </>
  );
}

/** An official finds the monthly return in Schools, a tab that an admin lacks. */
function DashboardSheet(props: DashboardSheetProps): ReactElement {
  const { t } = useTranslation();
  const { school, onClose } = props;
  const { can } = usePermissions(school.id);
  const [kind, setKind] = useState<(typeof DOCUMENT_KINDS)[number]>('dashboard');

  return (
    <Sheet title={t(`printing.${kind}.title`)} subtitle={school.name} onClose={onClose}>
      {can('manageSchool') && (
        <SegmentedTabs
          options={DOCUMENT_KINDS.map((value) => ({ value, label: t(`printing.${value}.title`) }))}
          value={kind}
          onChange={setKind}
        />
      )}
      {kind === 'dashboard' ? (
        <DashboardActions {...props} />
      ) : (
        <MonthlyReturnActions schoolId={school.id} onClose={onClose} />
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
