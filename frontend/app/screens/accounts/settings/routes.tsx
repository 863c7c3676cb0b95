import { Stack } from '@/app/navigation/stack';

import { RequestDeletionScreen } from './RequestDeletionScreen';
import { SchoolDetailsScreen } from './SchoolDetailsScreen';

export type SettingsParamList = {
  SchoolDetails: undefined;
  RequestDeletion: undefined;
};

export const settingsScreens = (
  <>
    <Stack.Screen name="SchoolDetails" component={SchoolDetailsScreen} />
    <Stack.Screen name="RequestDeletion" component={RequestDeletionScreen} />
  </>
);
