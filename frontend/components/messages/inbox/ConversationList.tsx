import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotificationOptInCard } from '@/components/notifications/NotificationOptInCard';
import { EmptyState, PagedList, SkeletonRows } from '@/components/ui';
import { useConversations, useMessageScope } from '@/hooks/messages/useMessageLists';
import { usePermissions } from '@/hooks/usePermissions';

import { ConversationRow } from './ConversationRow';
import { UnsentMessageList } from './UnsentMessageList';

interface ConversationListProps {
  header: ReactNode;
  onCompose: () => void;
}

export function ConversationList({ header, onCompose }: ConversationListProps): ReactElement {
  const { t } = useTranslation();
  const { side } = useMessageScope();
  const { can } = usePermissions();
  const query = useConversations();
  return (
    <PagedList
      query={query}
      skeleton={<SkeletonRows />}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ConversationRow conversation={item} />}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <View className="gap-2">
          {header}
          {/* The other members are asked on Home. */}
          {can('teachLessons') && <NotificationOptInCard />}
          <UnsentMessageList />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="chatbubbles"
          title={t('messages.empty.title')}
          message={t(`messages.empty.${side}`)}
          action={{ label: t('messages.composer.label'), onPress: onCompose }}
        />
      }
    />
  );
}
