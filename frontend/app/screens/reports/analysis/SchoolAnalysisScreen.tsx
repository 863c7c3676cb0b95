import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { GenderReport } from '@/components/reports/analysis/GenderReport';
import { GenderPrintButton } from '@/components/reports/printing/GenderPrintButton';
import { StackScreen } from '@/components/ui';
import { useGenderAnalysis } from '@/hooks/reports/analysis/useGenderAnalysis';
import { useSchool } from '@/hooks/useMembership';
import { useSyncSubtitle } from '@/hooks/useSyncSubtitle';

export function SchoolAnalysisScreen({ route }: ScreenProps<'SchoolAnalysis'>): ReactElement {
  const { t } = useTranslation();
  const { schoolId } = route.params;
  const [selection, setSelection] = useState(route.params.selection);
  const school = useSchool(schoolId);
  const query = useGenderAnalysis(schoolId, selection);
  const subtitle = useSyncSubtitle(query, school.name);

  return (
    <StackScreen
      title={t('analysis.title')}
      subtitle={subtitle}
      action={<GenderPrintButton school={school} period={selection.period} query={query} />}
    >
      <GenderReport school={school} query={query} selection={selection} onChange={setSelection} />
    </StackScreen>
  );
}
