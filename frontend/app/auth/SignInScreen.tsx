import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenProps } from '@/app/navigation/stack';
import { ServerCard } from '@/components/accounts/auth/ServerCard';
import { Button, Chip, IconCircle, ListRow, Logo, Text, Touchable } from '@/components/ui';
import { useServerInfo } from '@/hooks/accounts/auth/useServer';
import { LANGUAGE_NAMES } from '@/i18n';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useSessionStore } from '@/stores/sessionStore';
import { useSignInStore } from '@/stores/signInStore';

const BENEFITS = [
  { key: 'roll', icon: 'checkmark-done', tone: 'success' },
  { key: 'alerts', icon: 'notifications', tone: 'danger' },
  { key: 'girls', icon: 'female', tone: 'accent' },
] as const;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const otherLanguage = usePreferencesStore(({ language }) => (language === 'fr' ? 'en' : 'fr'));
  const hasServer = useSessionStore(({ serverUrl }) => serverUrl !== null);
  const hasInvite = useSignInStore(({ inviteCode }) => inviteCode !== undefined);
  // Loads what the next screen offers.
  useServerInfo();

  useEffect(() => {
    const { codeRequest } = useSignInStore.getState();
    if (!codeRequest) return;
    navigation.navigate('SignInAddress');
    navigation.navigate('SignInCode', codeRequest);
  }, [navigation]);

  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerClassName="grow px-5 pt-2">
        <View className="items-end">
          <Chip
            role="button"
            label={LANGUAGE_NAMES[otherLanguage]}
            trailingIcon="language"
            onPress={() => usePreferencesStore.setState({ language: otherLanguage })}
          />
        </View>
        <View className="grow justify-center gap-4">
          <View className="items-center gap-1">
            <Logo size={92} />
            <Text variant="display" role="heading">
              {t('auth.appName')}
            </Text>
            <Text variant="row" weight="regular" color="muted" className="text-center">
              {t('auth.tagline')}
            </Text>
          </View>
          {hasInvite ? (
            <ServerCard />
          ) : (
            <View className="px-2">
              {BENEFITS.map(({ key, icon, tone }) => (
                <ListRow
                  key={key}
                  title={t(`auth.benefits.${key}.title`)}
                  subtitle={t(`auth.benefits.${key}.description`)}
                  leading={<IconCircle name={icon} tone={tone} size={46} />}
                />
              ))}
            </View>
          )}
        </View>
      </ScrollView>
      <View className="px-5 py-2">
        <Button
          label={t('auth.continueWithAccount')}
          onPress={() => navigation.navigate(hasServer ? 'SignInAddress' : 'ServerAddress')}
        />
        <Touchable
          className="min-h-12 justify-center"
          onPress={() => navigation.navigate('Privacy')}
        >
          <Text variant="caption" className="text-center">
            {`${t('auth.dataUse')} `}
            <Text variant="caption" weight="semibold" color="accent">
              {t('auth.privacy')}
            </Text>
          </Text>
        </Touchable>
      </View>
    </View>
  );
}
