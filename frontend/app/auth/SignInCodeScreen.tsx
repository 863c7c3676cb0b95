import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { Button, CodeField, FormScreen, IconCircle, Text } from '@/components/ui';
import { useRequestSignInCode, useSignIn } from '@/hooks/auth/useSignIn';
import { useForm } from '@/hooks/useForm';
import { showToast } from '@/stores/toastStore';
import { object, string } from '@/utils/validation';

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
        .matches(/^\d{6}$/, t('auth.codeIncomplete')),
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
      <IconCircle name="mail-unread" size={56} />
      <Text color="muted">{t('auth.codeIntroduction', { email })}</Text>
      <CodeField
        label={t('auth.codeLabel')}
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
