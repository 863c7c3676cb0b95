import { Stack } from '@/app/navigation/stack';

import { PupilFormScreen } from './PupilFormScreen';
import { PupilSearchScreen } from './PupilSearchScreen';

export type PupilsParamList = {
  PupilForm: { classId: string; pupilId?: string };
  PupilSearch: { schoolId: string; filter?: 'at_risk' | 'chronically_absent' | 'dropouts' };
};

export const pupilsScreens = (
  <>
    <Stack.Screen name="PupilForm" component={PupilFormScreen} />
    <Stack.Screen name="PupilSearch" component={PupilSearchScreen} />
  </>
);
