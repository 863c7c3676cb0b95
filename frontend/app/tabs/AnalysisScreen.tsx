import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GenderReport } from '@/components/reports/analysis/GenderReport';
import { SchoolSwitcher } from '@/components/reports/dashboard/SchoolSwitcher';
import { GenderPrintButton } from '@/components/reports/printing/GenderPrintButton';
import { TabScreen } from '@/components/ui';
import { useGenderAnalysis } from '@/hooks/reports/analysis/useGenderAnalysis';
import { useSchool } from '@/hooks/useMembership';
import { useSyncSubtitle } from '@/hooks/useSyncSubtitle';
import { type PeriodSelection } from '@/utils/domain/reports';

export function AnalysisScreen(): ReactElement {
  const { t } = useTranslation();
  const [schoolId, setSchoolId] = useState<string>();
  const [selection, setSelection] = useState<PeriodSelection>({ period: 'month' });
  const school = useSchool(schoolId);
  const query = useGenderAnalysis(school.id, selection);
  const subtitle = useSyncSubtitle(query) || school.name;

  return (
    <TabScreen
      title={t('analysis.title')}
      subtitle={subtitle}
      action={<GenderPrintButton school={school} period={selection.period} query={query} />}
    >
      <SchoolSwitcher
        label={school.name}
        schoolId={school.id}
        onChange={({ school_id }) => setSchoolId(school_id)}
      />
      <GenderReport school={school} query={query} selection={selection} onChange={setSelection} />
    </TabScreen>
  );
}
