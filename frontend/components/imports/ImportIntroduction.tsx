import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle, Text } from '@/components/ui';

export function ImportIntroduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-2 py-2">
      <IconCircle name="cloud-upload" size={64} />
      <Text variant="section" role="heading" className="text-center">
        {t('imports.introTitle')}
      </Text>
      <Text color="muted" className="text-center">
        {t('imports.introMessage')}
      </Text>
    </View>
  );
}
