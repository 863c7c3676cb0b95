import { Stack } from '@/app/navigation/stack';

import { ImportPupilsScreen } from './ImportPupilsScreen';
import { ImportStaffScreen } from './ImportStaffScreen';
import { ImportTimetableScreen } from './ImportTimetableScreen';

export type ImportsParamList = {
  /** Without classId, the file names the classes. */
  ImportPupils: { classId?: string };
  ImportStaff: undefined;
  ImportTimetable: undefined;
};

export const importsScreens = (
  <>
    <Stack.Screen name="ImportPupils" component={ImportPupilsScreen} />
    <Stack.Screen name="ImportStaff" component={ImportStaffScreen} />
    <Stack.Screen name="ImportTimetable" component={ImportTimetableScreen} />
  </>
);
