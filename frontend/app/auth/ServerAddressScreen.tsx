import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { SignInIntroduction } from '@/components/accounts/auth/SignInIntroduction';
import { Button, FormScreen, TextField } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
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
    initialValues: { server: '' },
    validationSchema: object({
      server: string().test('url', t('auth.server.invalid'), (text = '') =>
        Boolean(parseServerUrl(text)),
      ),
    }),
    async onSubmit({ server }) {
      await changeServer(parseServerUrl(server) ?? server);
      const inviteCode = findInviteCode(server);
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
    </FormScreen>
  );
}
