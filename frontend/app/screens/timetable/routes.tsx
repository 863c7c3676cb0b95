import { Stack } from '@/app/navigation/stack';
import type { GridCell } from '@/utils/domain/timetableGrid';

import { ClassTimetableScreen } from './ClassTimetableScreen';
import { SlotFormScreen } from './SlotFormScreen';

export type TimetableParamList = {
  ClassTimetable: { classId: string };
  SlotForm: { classId: string; slotId?: string; cell?: GridCell };
};

export const timetableScreens = (
  <>
    <Stack.Screen name="ClassTimetable" component={ClassTimetableScreen} />
    <Stack.Screen name="SlotForm" component={SlotFormScreen} />
  </>
);
