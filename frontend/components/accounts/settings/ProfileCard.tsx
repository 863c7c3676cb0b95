import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileSheet } from '@/components/members/ProfileSheet';
import { Avatar, Card, SheetButton, Text } from '@/components/ui';
import { useAccount, useMembership } from '@/hooks/useMembership';
import { formatAddress } from '@/utils/domain/addresses';
import { formatPhone } from '@/utils/domain/phones';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const address = formatAddress(useAccount());
  const membership = useMembership();

  return (
    <Card shape="row" className="flex-row items-center gap-3">
      <Avatar name={membership.display_name} size={52} />
      <View className="flex-1">
        <Text variant="section">{membership.display_name}</Text>
        <Text variant="secondary" weight="medium" color="accent">
          {t(`common.role.${membership.role}`)}
        </Text>
        <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
          {address}
        </Text>
        {membership.phone !== null && (
          <Text variant="secondary">{formatPhone(membership.phone)}</Text>
        )}
      </View>
      <SheetButton
        icon="create-outline"
        label={t('settings.editProfile')}
        renderSheet={(onClose) => (
          <ProfileSheet title={t('settings.profileTitle')} member={membership} onClose={onClose} />
        )}
      />
    </Card>
  );
}
