import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Card, IconCircle, StackScreen, Text } from '@/components/ui';

const SECTIONS = [
  { key: 'purpose', icon: 'school' },
  { key: 'content', icon: 'folder' },
  { key: 'access', icon: 'eye' },
  { key: 'messages', icon: 'chatbubble' },
  { key: 'device', icon: 'phone-portrait' },
  { key: 'deletion', icon: 'trash' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('auth.privacy')}>
      <ScrollView contentContainerClassName="gap-3 px-5 pb-6">
        {SECTIONS.map(({ key, icon }) => (
          <Card key={key} shape="row" className="gap-2">
            <View className="flex-row items-center gap-3">
              <IconCircle name={icon} />
              <Text variant="row" role="heading" className="flex-1">
                {t(`auth.privacyNotice.${key}.title`)}
              </Text>
            </View>
            <Text color="muted">{t(`auth.privacyNotice.${key}.text`)}</Text>
          </Card>
        ))}
      </ScrollView>
    </StackScreen>
  );
}
