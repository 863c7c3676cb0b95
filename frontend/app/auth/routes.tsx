import { Stack } from '@/app/navigation/stack';

import { PrivacyScreen } from './PrivacyScreen';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInEmailScreen } from './SignInEmailScreen';
import { SignInScreen } from './SignInScreen';

export const authScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </>
);

export const publicScreens = <Stack.Screen name="Privacy" component={PrivacyScreen} />;
