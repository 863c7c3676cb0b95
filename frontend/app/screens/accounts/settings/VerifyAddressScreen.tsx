import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { CodeForm } from '@/components/accounts/auth/CodeForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { changeAddressMutation, createAddressCode } from '@/services/api/generated';
import { showToast } from '@/stores/toastStore';
import { formatAddress } from '@/utils/domain/addresses';

export function VerifyAddressScreen({
  navigation,
  route,
}: ScreenProps<'VerifyAddress'>): ReactElement {
  const { address, id } = route.params;
  const { t } = useTranslation();
  const changeMutation = useApiMutation(['members'], changeAddressMutation());

  async function changeAddress(code: string): Promise<void> {
    await changeMutation.mutateAsync({ body: { ...address, code, id } });
    showToast(t('auth.change.saved', { address: formatAddress(address) }));
    navigation.popToTop();
  }

  return (
    <CodeForm
      address={address}
      submitLabel={t('auth.change.confirm')}
      help={address.phone ? t('auth.change.noSmsHelp') : undefined}
      onSubmit={changeAddress}
      onResend={() => createAddressCode({ body: address })}
    />
  );
}
