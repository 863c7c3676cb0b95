import { Stack } from '@/app/navigation/stack';

import { ImportPupilsScreen } from './ImportPupilsScreen';
import { ImportStaffScreen } from './ImportStaffScreen';

export type ImportsParamList = {
  /** Without classId, the file names the classes. */
  ImportPupils: { classId?: string };
  ImportStaff: undefined;
};

export const importsScreens = (
  <>
    <Stack.Screen name="ImportPupils" component={ImportPupilsScreen} />
    <Stack.Screen name="ImportStaff" component={ImportStaffScreen} />
  </>
);
