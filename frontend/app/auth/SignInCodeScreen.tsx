import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { SignInIntroduction } from '@/components/accounts/auth/SignInIntroduction';
import { Button, CodeField, FormScreen } from '@/components/ui';
import { useRequestSignInCode, useSignIn } from '@/hooks/accounts/auth/useSignIn';
import { useForm } from '@/hooks/useForm';
import limits from '@/services/api/generated/limits.json';
import { showToast } from '@/stores/toastStore';
import { object, string } from '@/utils/domain/validation';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const signIn = useSignIn();
  const requestCode = useRequestSignInCode();
  const form = useForm({
    initialValues: { code: '' },
    validationSchema: object({
      code: string()
        .required(t('auth.codeIncomplete'))
        .matches(new RegExp(`^\\d{${limits.sign_in_code_length}}$`), t('auth.codeIncomplete')),
    }),
    onSubmit: ({ code }) => signIn.mutateAsync({ email, code }),
  });

  return (
    <FormScreen
      title={t('auth.codeTitle')}
      form={form}
      submitLabel={t('auth.signIn')}
      confirmsDiscard={false}
    >
      <SignInIntroduction icon="mail-unread" message={t('auth.codeIntroduction', { email })} />
      <CodeField
        length={limits.sign_in_code_length}
        label={t('auth.codeLabel')}
        hint={t('auth.codeHint')}
        autoComplete="one-time-code"
        autoFocus
        inputMode="numeric"
        onSubmitEditing={form.submit}
        {...form.bindField('code')}
      />
      <Button
        variant="text"
        label={t('auth.resendCode')}
        isBusy={requestCode.isPending}
        onPress={() =>
          requestCode.mutate(email, { onSuccess: () => showToast(t('auth.codeResent')) })
        }
      />
    </FormScreen>
  );
}
