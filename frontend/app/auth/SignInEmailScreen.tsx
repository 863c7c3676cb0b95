import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { SignInIntroduction } from '@/components/accounts/auth/SignInIntroduction';
import { FormScreen, TextField } from '@/components/ui';
import { useRequestSignInCode } from '@/hooks/accounts/auth/useSignIn';
import { useForm } from '@/hooks/useForm';
import { object, string } from '@/utils/domain/validation';

export function SignInEmailScreen({ navigation }: ScreenProps<'SignInEmail'>): ReactElement {
  const { t } = useTranslation();
  const requestCode = useRequestSignInCode();
  const form = useForm({
    initialValues: { email: '' },
    validationSchema: object({ email: string().trim().required().email(t('auth.emailInvalid')) }),
    async onSubmit(values) {
      const email = values.email.trim();
      await requestCode.mutateAsync(email);
      navigation.navigate('SignInCode', { email });
    },
  });

  return (
    <FormScreen
      title={t('auth.emailTitle')}
      form={form}
      submitLabel={t('auth.sendCode')}
      confirmsDiscard={false}
    >
      <SignInIntroduction icon="mail" message={t('auth.emailIntroduction')} />
      <TextField
        label={t('auth.emailLabel')}
        autoCapitalize="none"
        autoComplete="email"
        autoFocus
        inputMode="email"
        onSubmit={form.submit}
        {...form.bindField('email')}
      />
    </FormScreen>
  );
}
