import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { PeriodEditor } from '@/components/calendar/PeriodEditor';

export function ClosureFormScreen({ route }: ScreenProps<'ClosureForm'>): ReactElement {
  return <PeriodEditor kind="closures" periodId={route.params?.closureId} />;
}
