import type { ReactElement } from 'react';

import { MessageInbox } from '@/components/messages/inbox/MessageInbox';
import { StackScreen } from '@/components/ui';

export function SchoolMessagesScreen(): ReactElement {
  return <MessageInbox Layout={StackScreen} />;
}
