import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';

const MAX_SHOWN_COUNT = 99;

interface UnreadBadgeProps {
  count: number;
  className?: string;
}

export function UnreadBadge({ count, className }: UnreadBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View
      role="img"
      aria-label={t('messages.unreadCount', { count })}
      pointerEvents="none"
      className={clsx(
        'h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1.5',
        className,
      )}
    >
      <Text
        variant="caption"
        weight="semibold"
        color="on-primary"
        allowFontScaling={false}
        numberOfLines={1}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
