import { Stack } from '@/app/navigation/stack';
import type { AddressKind, CodeRequest } from '@/utils/domain/addresses';

import { ChangeAddressScreen } from './ChangeAddressScreen';
import { RequestDeletionScreen } from './RequestDeletionScreen';
import { SchoolDetailsScreen } from './SchoolDetailsScreen';
import { VerifyAddressScreen } from './VerifyAddressScreen';

export type SettingsParamList = {
  SchoolDetails: undefined;
  RequestDeletion: undefined;
  ChangeAddress: { kind: AddressKind };
  VerifyAddress: CodeRequest;
};

export const settingsScreens = (
  <>
    <Stack.Screen name="SchoolDetails" component={SchoolDetailsScreen} />
    <Stack.Screen name="RequestDeletion" component={RequestDeletionScreen} />
    <Stack.Screen name="ChangeAddress" component={ChangeAddressScreen} />
    <Stack.Screen name="VerifyAddress" component={VerifyAddressScreen} />
  </>
);
