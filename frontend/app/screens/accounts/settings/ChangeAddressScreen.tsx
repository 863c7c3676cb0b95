import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { AddressField } from '@/components/accounts/auth/AddressField';
import { SignInIntroduction } from '@/components/accounts/auth/SignInIntroduction';
import { EmptyState, FormScreen, StackScreen } from '@/components/ui';
import { useAddressForm } from '@/hooks/accounts/auth/useAddressForm';
import { useServerInfo } from '@/hooks/accounts/auth/useServer';
import { useAccount, useSchool } from '@/hooks/useMembership';
import { createAddressCode } from '@/services/api/generated';
import { ADDRESS_ICONS, formatAddress } from '@/utils/domain/addresses';

export function ChangeAddressScreen({
  navigation,
  route,
}: ScreenProps<'ChangeAddress'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const server = useServerInfo();
  const title = t(`auth.change.titles.${kind}`);
  const currentAddress = formatAddress({ [kind]: useAccount()[kind] });
  const form = useAddressForm({
    kind,
    defaultCountry: useSchool().country,
    async onSubmit(address) {
      await createAddressCode({ body: address });
      navigation.navigate('VerifyAddress', { address, id: randomUUID() });
    },
  });

  if (kind === 'phone' && server?.has_sms_gateway === false) {
    return (
      <StackScreen title={title}>
        <EmptyState
          icon={ADDRESS_ICONS.phone}
          title={t('auth.change.noSmsTitle')}
          message={t('errors.sms_not_configured')}
        />
      </StackScreen>
    );
  }
  return (
    <FormScreen title={title} form={form} submitLabel={t('auth.sendCode')} confirmsDiscard={false}>
      <SignInIntroduction
        icon={ADDRESS_ICONS[kind]}
        message={
          currentAddress
            ? t('auth.change.replaceIntroduction', { address: currentAddress })
            : t('auth.change.addIntroduction')
        }
      />
      <AddressField form={form} />
    </FormScreen>
  );
}
