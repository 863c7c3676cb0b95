import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { CalendarPeriodEditor } from '@/components/schools/calendar/CalendarPeriodEditor';

export function ClosureFormScreen({ route }: ScreenProps<'ClosureForm'>): ReactElement {
  return <CalendarPeriodEditor kind="closures" periodId={route.params?.closureId} />;
}
