import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { CalendarPeriodEditor } from '@/components/schools/calendar/CalendarPeriodEditor';

export function TermFormScreen({ route }: ScreenProps<'TermForm'>): ReactElement {
  return <CalendarPeriodEditor kind="terms" periodId={route.params?.termId} />;
}
