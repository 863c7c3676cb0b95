import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow } from '@/components/ui';
import { useMessageScope } from '@/hooks/messages/useMessageLists';
import { useWriteMessage } from '@/hooks/messages/useWriteMessage';

export function WriteMessageRow({ pupilId }: { pupilId: string }): ReactElement {
  const { t } = useTranslation();
  const { side } = useMessageScope();
  return (
    <ListRow
      isOutlined
      title={t(`messages.writeTo.${side}`)}
      leading={<IconCircle name="chatbubble" />}
      onPress={useWriteMessage(pupilId)}
    />
  );
}
