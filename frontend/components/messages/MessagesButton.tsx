import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import { useUnreadCounts } from '@/hooks/messages/useUnreadCounts';
import { formatMessagesLabel } from '@/utils/formatting/messages';

import { UnreadBadge } from './UnreadBadge';

/** Opens Messages for a member who has no such tab. */
export function MessagesButton(): ReactElement {
  const navigation = useNavigation();
  const { totalCount } = useUnreadCounts();
  return (
    <View>
      <IconButton
        icon="chatbubbles-outline"
        label={formatMessagesLabel(totalCount)}
        onPress={() => navigation.navigate('SchoolMessages')}
      />
      <UnreadBadge count={totalCount} className="absolute -right-1 -top-1" />
    </View>
  );
}
