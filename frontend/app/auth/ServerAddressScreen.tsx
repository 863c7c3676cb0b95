import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { SignInIntroduction } from '@/components/accounts/auth/SignInIntroduction';
import { Button, CodeField, FormScreen, TextField } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import limits from '@/services/api/generated/limits.json';
import { changeServer } from '@/services/server';
import { useServerStore } from '@/stores/serverStore';
import { updateSignIn } from '@/stores/signInStore';
import { findInviteCode } from '@/utils/domain/links';
import { formatServerUrl, parseServerUrl } from '@/utils/domain/serverUrls';
import { object, string } from '@/utils/domain/validation';

export function ServerAddressScreen({ navigation }: ScreenProps<'ServerAddress'>): ReactElement {
  const { t } = useTranslation();
  const defaultUrl = useServerStore((state) => state.defaultUrl);
  const form = useForm({
    initialValues: { server: '', code: '' },
    validationSchema: object({
      server: string().test('url', t('auth.server.invalid'), (text = '') =>
        Boolean(parseServerUrl(text)),
      ),
      code: string().length(limits.invite_code_length, t('auth.join.codeIncomplete')),
    }),
    async onSubmit({ server, code }) {
      await changeServer(parseServerUrl(server) ?? server);
      const inviteCode = code || findInviteCode(server);
      if (inviteCode) updateSignIn({ inviteCode });
      navigation.popTo('SignInAddress');
    },
  });

  return (
    <FormScreen
      title={t('auth.server.title')}
      form={form}
      submitLabel={t('auth.server.connect')}
      confirmsDiscard={false}
    >
      <SignInIntroduction icon="school" message={t('auth.server.introduction')} />
      <TextField
        label={t('auth.server.label')}
        placeholder={t('auth.server.example')}
        autoCapitalize="none"
        autoFocus
        inputMode="url"
        onSubmit={form.submit}
        {...form.bindField('server')}
      />
      {defaultUrl ? (
        <Button
          variant="text"
          label={t('auth.server.useDefault', { host: formatServerUrl(defaultUrl) })}
          onPress={() => form.setValues({ server: defaultUrl })}
        />
      ) : null}
      <CodeField
        length={limits.invite_code_length}
        label={t('common.optionalLabel', { label: t('auth.join.codeLabel') })}
        onSubmitEditing={form.submit}
        {...form.bindField('code')}
      />
    </FormScreen>
  );
}
