import type { ReactElement } from 'react';

import { MessageInbox } from '@/components/messages/inbox/MessageInbox';
import { TabScreen } from '@/components/ui';

export function MessagesScreen(): ReactElement {
  return <MessageInbox Layout={TabScreen} />;
}
