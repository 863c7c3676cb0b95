import { Stack } from '@/app/navigation/stack';

import { PrivacyScreen } from './PrivacyScreen';
import { ServerAddressScreen } from './ServerAddressScreen';
import { SignInAddressScreen } from './SignInAddressScreen';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';

export const authScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="ServerAddress" component={ServerAddressScreen} />
    <Stack.Screen name="SignInAddress" component={SignInAddressScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </>
);

export const publicScreens = <Stack.Screen name="Privacy" component={PrivacyScreen} />;
