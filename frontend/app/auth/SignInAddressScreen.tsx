import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { AddressField } from '@/components/accounts/auth/AddressField';
import { ServerCard } from '@/components/accounts/auth/ServerCard';
import { FormScreen, SegmentedTabs, Text, VersionNotice } from '@/components/ui';
import { useAddressForm } from '@/hooks/accounts/auth/useAddressForm';
import { useServerInfo } from '@/hooks/accounts/auth/useServer';
import { requestSignInCode } from '@/services/signIn';
import { useSignInStore } from '@/stores/signInStore';
import { ADDRESS_KINDS, type AddressKind } from '@/utils/domain/addresses';

export function SignInAddressScreen({ navigation }: ScreenProps<'SignInAddress'>): ReactElement {
  const { t } = useTranslation();
  const server = useServerInfo();
  const { inviteCode, codeRequest } = useSignInStore();
  const startsOnPhone = codeRequest ? codeRequest.address.phone : inviteCode;
  const [selectedKind, setKind] = useState<AddressKind>(startsOnPhone ? 'phone' : 'email');
  // Someone who has no email can still try while the server has not answered.
  const offersPhone = server?.has_sms_gateway !== false;
  const form = useAddressForm({
    kind: offersPhone ? selectedKind : 'email',
    defaultCountry: server?.country,
    initialAddress: codeRequest?.address,
    async onSubmit(address) {
      const request = { address, id: randomUUID() };
      await requestSignInCode(request);
      navigation.navigate('SignInCode', request);
    },
  });

  return (
    <FormScreen title="" form={form} submitLabel={t('auth.sendCode')} confirmsDiscard={false}>
      <ServerCard />
      <VersionNotice />
      <View>
        <Text variant="title" role="heading">
          {t('auth.addressTitle')}
        </Text>
        <Text color="muted">{t('auth.addressIntroduction')}</Text>
      </View>
      {offersPhone && (
        <SegmentedTabs
          options={ADDRESS_KINDS.map((value) => ({
            value,
            label: t(`auth.addressKinds.${value}`),
          }))}
          value={form.kind}
          onChange={setKind}
        />
      )}
      <AddressField form={form} />
    </FormScreen>
  );
}
