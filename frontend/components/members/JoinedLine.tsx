import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { Member } from '@/services/api/generated';
import { formatPhone } from '@/utils/domain/phones';
import { joinDetails, preventLineBreaks } from '@/utils/formatting/text';

/** The addresses of the member's account, by which an admin sees who used an invite. */
export function JoinedLine({ member }: { member: Member }): ReactElement | null {
  const { t } = useTranslation();
  const { account_email, account_phone } = member;
  const address = joinDetails(
    account_email,
    account_phone && preventLineBreaks(formatPhone(account_phone)),
  );
  if (!address) return null;
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="checkmark-circle" color="success" size={14} />
      <Text variant="secondary" className="shrink">
        {t('members.joinedWith', { address })}
      </Text>
    </View>
  );
}
