import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Text } from '@/components/ui';
import { useMembership } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getSmsUsageOptions } from '@/services/api/generated';

/** It opens the families whom no message reaches. */
export function SmsUsageCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { school_id } = useMembership();
  const { data: usage } = useScreenQuery(getSmsUsageOptions({ query: { school_id } }));
  if (!usage) return null;

  const { segment_count: used, monthly_limit: limit, written_limit } = usage;
  const warning = used >= written_limit ? 'limitReached' : 'nearLimit';
  return (
    <Card shape="row" className="gap-2" onPress={() => navigation.navigate('UnreachableFamilies')}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="semibold">{t('messages.smsUsage.title')}</Text>
        <Text variant="secondary">{t('messages.smsUsage.count', { used, limit })}</Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-control">
        <View
          className={clsx('h-2 rounded-full', usage.is_near_limit ? 'bg-warning' : 'bg-primary')}
          style={{ width: `${used < limit ? (100 * used) / limit : 100}%` }}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Badge
          icon="checkmark-done"
          tone="success"
          label={t('messages.smsUsage.delivered', { count: usage.delivered_count })}
        />
        {usage.failed_count > 0 && (
          <Badge
            icon="close-circle"
            tone="danger"
            label={t('messages.smsUsage.failed', { count: usage.failed_count })}
          />
        )}
        {usage.failing_phone_count > 0 && (
          <Badge
            icon="alert-circle"
            tone="warning"
            label={t('messages.smsUsage.failingPhones', { count: usage.failing_phone_count })}
          />
        )}
      </View>
      {usage.is_near_limit && (
        <Text variant="caption" color="warning">
          {t(`messages.smsUsage.${warning}`, { limit: written_limit })}
        </Text>
      )}
    </Card>
  );
}
