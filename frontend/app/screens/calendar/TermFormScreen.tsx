import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { PeriodEditor } from '@/components/calendar/PeriodEditor';

export function TermFormScreen({ route }: ScreenProps<'TermForm'>): ReactElement {
  return <PeriodEditor kind="terms" periodId={route.params?.termId} />;
}
