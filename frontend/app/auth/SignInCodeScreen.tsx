import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { CodeForm } from '@/components/accounts/auth/CodeForm';
import { requestSignInCode, signIn } from '@/services/signIn';
import { updateSignIn } from '@/stores/signInStore';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactElement {
  const request = route.params;
  const { t } = useTranslation();
  useEffect(
    () => navigation.addListener('beforeRemove', () => updateSignIn({ codeRequest: undefined })),
    [navigation],
  );

  return (
    <CodeForm
      address={request.address}
      submitLabel={t('auth.signIn')}
      help={request.address.phone ? t('auth.noSmsHelp') : undefined}
      onSubmit={(code) => signIn(request, code)}
      onResend={() => requestSignInCode(request)}
    />
  );
}
