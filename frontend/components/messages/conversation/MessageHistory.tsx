import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, View } from 'react-native';

import { EmptyState, QueryBoundary, SkeletonBlock, Text } from '@/components/ui';
import type { ConversationQueries } from '@/hooks/messages/useConversation';
import { useSchool } from '@/hooks/useMembership';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { Message } from '@/services/api/generated';
import { listPageItems } from '@/services/api/pagination';
import { selectUnsentMessages } from '@/services/offline/selectors';
import { getLocalDateTime } from '@/utils/domain/dates';
import { isSameAddress, type Parties } from '@/utils/domain/messages';
import { formatRelativeDate } from '@/utils/formatting/dates';

import { ExcuseReplyButton } from './ExcuseReplyButton';
import { SavedBubble } from './SavedBubble';
import { UnsentBubble } from './UnsentBubble';

export const HISTORY_SKELETON = (
  <>
    <SkeletonBlock className="h-20 w-4/5 self-end rounded-row" />
    <SkeletonBlock className="h-11 w-3/5 rounded-row" />
    <SkeletonBlock className="h-16 w-4/5 self-end rounded-row" />
  </>
);

interface MessageHistoryProps {
  ref: Ref<FlatList<Message>>;
  conversation: ConversationQueries;
  parties: Parties;
  onEdit?: (body: string) => void;
}

/** An inverted list: it opens on the latest message, and its header is at the bottom. */
export function MessageHistory({
  ref,
  conversation,
  parties,
  onEdit,
}: MessageHistoryProps): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useSchool(parties.school_id);
  const today = useSchoolToday(parties.school_id);
  const { detail, history } = conversation;
  const messages = listPageItems(history.data?.pages);
  const unsentMessages = useOfflineStore(selectUnsentMessages).filter(
    ({ id, address }) =>
      isSameAddress(address, parties) && !messages.some((message) => message.id === id),
  );
  const excusableDates = parties.side === 'staff' ? detail.data?.excusable_dates : null;

  function renderMessage({ item, index }: ListRenderItemInfo<Message>): ReactElement {
    const { date } = getLocalDateTime(item.created_at, timezone);
    const previous = messages[index + 1];
    const startsDay = !previous || getLocalDateTime(previous.created_at, timezone).date !== date;
    return (
      <View className="gap-3 pb-3">
        {startsDay && (
          <Text variant="caption" className="text-center">
            {formatRelativeDate(date, today)}
          </Text>
        )}
        <SavedBubble message={item} parties={parties}>
          {excusableDates?.message_id === item.id && (
            <ExcuseReplyButton pupilId={parties.pupil_id} dates={excusableDates} />
          )}
        </SavedBubble>
      </View>
    );
  }

  function renderEmptyState(): ReactElement | null {
    if (conversation.id) {
      return <QueryBoundary isInline query={history} skeleton={HISTORY_SKELETON} />;
    }
    return unsentMessages.length > 0 ? null : (
      <EmptyState
        icon="chatbubbles"
        title={t('messages.empty.title')}
        message={t('messages.empty.conversation')}
      />
    );
  }

  function loadEarlierMessages(): void {
    if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
  }

  return (
    <FlatList
      ref={ref}
      inverted
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={renderMessage}
      contentContainerClassName="grow justify-end px-5"
      keyboardShouldPersistTaps="handled"
      onEndReached={loadEarlierMessages}
      ListHeaderComponent={
        <View className="gap-3 pb-1">
          {messages.length === 0 && renderEmptyState()}
          {unsentMessages.map((message) => (
            <UnsentBubble key={message.id} message={message} onEdit={onEdit} />
          ))}
        </View>
      }
    />
  );
}
