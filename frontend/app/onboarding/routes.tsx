import { Stack } from '@/app/navigation/stack';

import { CreateSchoolScreen } from './CreateSchoolScreen';
import { JoinSchoolScreen } from './JoinSchoolScreen';

export const onboardingScreens = (
  <>
    <Stack.Screen name="JoinSchool" component={JoinSchoolScreen} />
    <Stack.Screen name="CreateSchool" component={CreateSchoolScreen} />
  </>
);
