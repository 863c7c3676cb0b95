import type { ReactElement } from 'react';

import { PrivacyScreen } from '@/app/auth/PrivacyScreen';
import { ServerAddressScreen } from '@/app/auth/ServerAddressScreen';
import { SignInAddressScreen } from '@/app/auth/SignInAddressScreen';
import { SignInCodeScreen } from '@/app/auth/SignInCodeScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';
import { CreateSchoolScreen } from '@/app/onboarding/CreateSchoolScreen';
import { JoinSchoolScreen } from '@/app/onboarding/JoinSchoolScreen';
import { selectMembership, useSessionStore } from '@/stores/sessionStore';

import { schoolScreens } from './schoolScreens';
import { Stack } from './stack';
import { ignoreClosedScreenActions } from './stackRouter';

export function RootNavigator(): ReactElement {
  const accountId = useSessionStore((state) => state.account?.id);
  const memberId = useSessionStore((state) => selectMembership(state)?.id);

  // A new navigationKey closes every screen of the previous account or membership.
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      UNSTABLE_router={ignoreClosedScreenActions}
    >
      <Stack.Group navigationKey={memberId ?? accountId ?? 'signed-out'}>
        {memberId !== undefined && schoolScreens}
        {accountId === undefined ? (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="ServerAddress" component={ServerAddressScreen} />
            <Stack.Screen name="SignInAddress" component={SignInAddressScreen} />
            <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="JoinSchool" component={JoinSchoolScreen} />
            <Stack.Screen name="CreateSchool" component={CreateSchoolScreen} />
          </>
        )}
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
