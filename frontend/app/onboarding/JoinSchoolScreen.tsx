import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { SchoolCreationNotice } from '@/components/accounts/auth/SchoolCreationNotice';
import { AccountMenuButton } from '@/components/accounts/settings/AccountMenuButton';
import { UnsentRollsNotice } from '@/components/rolls/sync/UnsentRollsNotice';
import { CodeField, FormScreen, IconCircle, ListRow, Text, TextField } from '@/components/ui';
import { useJoinSchoolForm } from '@/hooks/accounts/auth/useJoinSchoolForm';
import { useAccount } from '@/hooks/useMembership';
import limits from '@/services/api/generated/limits.json';

export function JoinSchoolScreen({ navigation, route }: ScreenProps<'JoinSchool'>): ReactElement {
  const { t } = useTranslation();
  const { memberships, can_create_school } = useAccount();
  const form = useJoinSchoolForm(route.params, () => navigation.popTo('Tabs', { screen: 'Home' }));

  return (
    <FormScreen
      title={t('auth.join.title')}
      action={memberships.length === 0 && <AccountMenuButton />}
      form={form}
      submitLabel={t('auth.join.submit')}
    >
      <UnsentRollsNotice />
      <CodeField
        length={limits.invite_code_length}
        label={t('auth.join.codeLabel')}
        hint={t('auth.join.codeHint')}
        {...form.bindField('code')}
      />
      {form.needsName && (
        <TextField
          label={t('auth.yourName')}
          hint={t('auth.join.nameHint')}
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
          {...form.bindField('display_name')}
        />
      )}
      <TextField
        label={t('members.phone')}
        hint={t('auth.join.phoneHint')}
        isOptional
        autoComplete="tel"
        inputMode="tel"
        onSubmit={form.submit}
        {...form.bindField('phone')}
      />
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-outline" />
        <Text variant="secondary">{t('auth.join.alternative')}</Text>
        <View className="h-px flex-1 bg-outline" />
      </View>
      {can_create_school ? (
        <ListRow
          isOutlined
          title={t('auth.join.createTitle')}
          subtitle={t('auth.join.createDescription')}
          leading={<IconCircle name="business" />}
          onPress={() => navigation.navigate('CreateSchool')}
        />
      ) : (
        <SchoolCreationNotice />
      )}
    </FormScreen>
  );
}
