import { Stack } from '@/app/navigation/stack';

import { CalendarScreen } from './CalendarScreen';
import { ClosureFormScreen } from './ClosureFormScreen';
import { TermFormScreen } from './TermFormScreen';

export type CalendarParamList = {
  Calendar: undefined;
  TermForm: { termId?: string } | undefined;
  ClosureForm: { closureId?: string } | undefined;
};

export const calendarScreens = (
  <>
    <Stack.Screen name="Calendar" component={CalendarScreen} />
    <Stack.Screen name="TermForm" component={TermFormScreen} />
    <Stack.Screen name="ClosureForm" component={ClosureFormScreen} />
  </>
);
