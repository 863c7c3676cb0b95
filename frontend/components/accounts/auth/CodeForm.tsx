import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CodeField, FormScreen, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useForm } from '@/hooks/useForm';
import type { AddressRequest } from '@/services/api/generated';
import limits from '@/services/api/generated/limits.json';
import { formatAddress } from '@/utils/domain/addresses';
import { object, string } from '@/utils/domain/validation';

import { SignInIntroduction } from './SignInIntroduction';

interface CodeFormProps {
  address: AddressRequest;
  submitLabel: string;
  /** Says why no code may arrive. */
  help?: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<unknown>;
}

export function CodeForm({
  address,
  submitLabel,
  help,
  onSubmit,
  onResend,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const resendMutation = useApiMutation([], {
    mutationFn: onResend,
    successMessage: t('auth.codeResent'),
  });
  const form = useForm({
    initialValues: { code: '' },
    validationSchema: object({
      code: string()
        .required(t('auth.codeIncomplete'))
        .matches(new RegExp(`^\\d{${limits.sign_in_code_length}}$`), t('auth.codeIncomplete')),
    }),
    onSubmit: ({ code }) => onSubmit(code),
  });
  const { values, isSubmitting } = form;
  const previousCode = useRef('');
  const submitCode = useEffectEvent(form.submit);
  useEffect(() => {
    // A code that is corrected during a request is submitted after its response.
    if (isSubmitting || values.code === previousCode.current) return;
    previousCode.current = values.code;
    if (values.code.length === limits.sign_in_code_length) submitCode();
  }, [values.code, isSubmitting]);

  return (
    <FormScreen
      title={t(`auth.codeTitles.${address.phone ? 'phone' : 'email'}`)}
      form={form}
      submitLabel={submitLabel}
      confirmsDiscard={false}
    >
      <SignInIntroduction
        icon={address.phone ? 'chatbubble-ellipses' : 'mail-unread'}
        message={t('auth.codeIntroduction', { address: formatAddress(address) })}
      />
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
        isBusy={resendMutation.isPending}
        // Autofill appends to the field, which would keep the old code.
        onPress={() =>
          resendMutation.mutate(undefined, { onSuccess: () => form.resetValues({ code: '' }) })
        }
      />
      {help ? (
        <Text variant="secondary" className="text-center">
          {help}
        </Text>
      ) : null}
    </FormScreen>
  );
}
