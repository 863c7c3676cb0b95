import { useNavigation } from '@react-navigation/native';
import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import {
  Button,
  IconButton,
  ScreenFooter,
  type ScreenLayoutProps,
  SegmentedTabs,
} from '@/components/ui';
import { useMessageScope } from '@/hooks/messages/useMessageLists';
import { useUnreadCounts } from '@/hooks/messages/useUnreadCounts';
import { useMembership } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';

import { ConversationList } from './ConversationList';
import { MessagePupilSheet } from './MessagePupilSheet';
import { SmsUsageCard } from './SmsUsageCard';
import { AnnouncementList } from '../announcements/AnnouncementList';

/** On a shorter window, a fixed SMS card would leave no room for the list. */
const MIN_FIXED_CARD_HEIGHT = 700;

interface MessageInboxProps {
  /** TabScreen or StackScreen. */
  Layout: ComponentType<ScreenLayoutProps>;
}

export function MessageInbox({ Layout }: MessageInboxProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = usePermissions();
  const { child_ids: [firstChildId, ...otherChildIds] = [] } = useMembership();
  const { side } = useMessageScope();
  const { messageCount, announcementCount, totalCount } = useUnreadCounts();
  const [tab, setTab] = useState<'conversations' | 'announcements'>(
    announcementCount > 0 && messageCount === 0 ? 'announcements' : 'conversations',
  );
  const [isPickingPupil, setIsPickingPupil] = useState(false);
  const { height, fontScale } = useWindowDimensions();
  const isCardFixed = height / fontScale >= MIN_FIXED_CARD_HEIGHT;
  const smsCard = can('viewSmsUsage') && <SmsUsageCard />;

  function openNewMessage(pupilId: string): void {
    navigation.navigate('NewMessage', { pupilId });
  }

  function startMessage(): void {
    if (firstChildId && otherChildIds.length === 0) openNewMessage(firstChildId);
    else setIsPickingPupil(true);
  }

  function startAnnouncement(): void {
    setTab('announcements');
    navigation.navigate('AnnouncementForm');
  }

  return (
    <Layout
      title={t('messages.title')}
      subtitle={totalCount > 0 ? t('messages.unreadCount', { count: totalCount }) : undefined}
      action={
        <IconButton icon="create-outline" label={t('messages.compose')} onPress={startMessage} />
      }
    >
      <View className="gap-3 px-5 pb-3">
        {isCardFixed && smsCard}
        <SegmentedTabs
          options={[
            { value: 'conversations', label: t(`messages.tabs.${side}`), hasDot: messageCount > 0 },
            {
              value: 'announcements',
              label: t('messages.tabs.announcements'),
              hasDot: announcementCount > 0,
            },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      <View className="flex-1 overflow-hidden">
        {tab === 'conversations' ? (
          <ConversationList header={!isCardFixed && smsCard} onCompose={startMessage} />
        ) : (
          <AnnouncementList />
        )}
      </View>
      {can('sendAnnouncements') && (
        <ScreenFooter>
          <Button icon="megaphone" label={t('announcements.new')} onPress={startAnnouncement} />
        </ScreenFooter>
      )}
      {isPickingPupil && (
        <MessagePupilSheet onSelect={openNewMessage} onClose={() => setIsPickingPupil(false)} />
      )}
    </Layout>
  );
}
