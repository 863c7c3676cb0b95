import { Stack } from '@/app/navigation/stack';
import type { AnnouncementValues } from '@/hooks/messages/announcements/useAnnouncementForm';
import type { Parties } from '@/utils/domain/messages';

import { AnnouncementFormScreen } from './AnnouncementFormScreen';
import { AnnouncementScreen } from './AnnouncementScreen';
import { ConversationScreen } from './ConversationScreen';
import { NewMessageScreen } from './NewMessageScreen';
import { SchoolMessagesScreen } from './SchoolMessagesScreen';

export type MessagesParamList = {
  SchoolMessages: undefined;
  /** With summary, a conversation that was never loaded still takes messages offline. */
  Conversation: { conversationId: string; summary?: Parties };
  NewMessage: { pupilId: string };
  Announcement: { announcementId: string };
  AnnouncementForm: Partial<AnnouncementValues> | undefined;
};

export const messagesScreens = (
  <>
    <Stack.Screen name="SchoolMessages" component={SchoolMessagesScreen} />
    {/* With getId, a push about another conversation does not take over a typed text. */}
    <Stack.Screen
      name="Conversation"
      component={ConversationScreen}
      getId={({ params }) => params.conversationId}
    />
    <Stack.Screen name="NewMessage" component={NewMessageScreen} />
    <Stack.Screen name="Announcement" component={AnnouncementScreen} />
    <Stack.Screen name="AnnouncementForm" component={AnnouncementFormScreen} />
  </>
);
