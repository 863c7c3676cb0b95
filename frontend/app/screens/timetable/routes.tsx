import { Stack } from '@/app/navigation/stack';
import type { GridCell } from '@/utils/domain/timetableGrid';

import { ClassTimetableScreen } from './ClassTimetableScreen';
import { GroupFormScreen } from './groups/GroupFormScreen';
import { PupilGroupsScreen } from './groups/PupilGroupsScreen';
import { RegisterSupervisorsScreen } from './registers/RegisterSupervisorsScreen';
import { RollModeScreen } from './registers/RollModeScreen';
import { SlotFormScreen } from './SlotFormScreen';

export type TimetableParamList = {
  ClassTimetable: { classId: string };
  SlotForm: { classId: string; slotId?: string; cell?: GridCell };
  PupilGroups: { classId: string };
  GroupForm: { classId: string; groupId?: string };
  /** During set-up, the form asks for no start date. */
  RollMode: { isSetup: boolean } | undefined;
  RegisterSupervisors: undefined;
};

export const timetableScreens = (
  <>
    <Stack.Screen name="ClassTimetable" component={ClassTimetableScreen} />
    <Stack.Screen name="SlotForm" component={SlotFormScreen} />
    <Stack.Screen name="PupilGroups" component={PupilGroupsScreen} />
    <Stack.Screen name="GroupForm" component={GroupFormScreen} />
    <Stack.Screen name="RollMode" component={RollModeScreen} />
    <Stack.Screen name="RegisterSupervisors" component={RegisterSupervisorsScreen} />
  </>
);
