import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components/ui';
import { useMembership } from '@/hooks/useMembership';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { selectUnsentMessages } from '@/services/offline/selectors';

import { UnsentBubble } from '../conversation/UnsentBubble';

/** Keeps a refused message visible even when its conversation can no longer be opened. */
export function UnsentMessageList(): ReactElement | null {
  const { t } = useTranslation();
  const { school_id } = useMembership();
  const messages = useOfflineStore(selectUnsentMessages).filter(
    ({ address }) => address.school_id === school_id,
  );
  if (messages.length === 0) return null;
  return (
    <Card shape="row" outline="warning" className="mb-2 gap-2">
      <Text weight="semibold" role="heading">
        {t('messages.unsent.title')}
      </Text>
      {messages.map((message) => (
        <UnsentBubble key={message.id} message={message} />
      ))}
    </Card>
  );
}
