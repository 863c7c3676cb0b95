import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui';
import type { GenderAnalysis, Period, School } from '@/services/api/generated';
import { buildGenderDocument } from '@/utils/documents/genderDocument';
import { formatPeriod } from '@/utils/domain/reports';

import { DocumentActions } from './DocumentActions';
import { PrintButton } from './PrintButton';

interface GenderPrintButtonProps {
  school: School;
  period: Period;
  query: UseQueryResult<GenderAnalysis, unknown>;
}

export function GenderPrintButton({
  school,
  period,
  query,
}: GenderPrintButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: analysis, dataUpdatedAt: updatedAt } = query;
  if (!analysis?.classes.length) return null;
  return (
    <PrintButton
      icon="share-outline"
      renderSheet={(onClose) => (
        <Sheet
          title={t('analysis.title')}
          subtitle={formatPeriod(period, analysis)}
          onClose={onClose}
        >
          <DocumentActions
            buildDocument={() => buildGenderDocument({ school, analysis, period, updatedAt })}
            exportScope={{ schoolId: school.id, name: school.name, period, dates: analysis }}
            onClose={onClose}
          />
        </Sheet>
      )}
    />
  );
}
