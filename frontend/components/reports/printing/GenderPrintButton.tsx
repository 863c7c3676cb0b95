import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetButton } from '@/components/ui';
import type { GenderAnalysis, Period, School } from '@/services/api/generated';
import { buildGenderDocument } from '@/utils/documents/genderDocument';
import { formatPeriod } from '@/utils/formatting/reports';

import { DocumentSheet } from './DocumentActions';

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
    <SheetButton
      icon="share-outline"
      label={t('printing.open')}
      renderSheet={(onClose) => (
        <DocumentSheet
          title={t('analysis.title')}
          subtitle={formatPeriod(period, analysis)}

          buildDocument={() => buildGenderDocument({ school, analysis, period, updatedAt })}
          exportScope={{ schoolId: school.id, name: school.name, period, dates: analysis }}
          onClose={onClose}
        />
      )}
    />
  );
}
