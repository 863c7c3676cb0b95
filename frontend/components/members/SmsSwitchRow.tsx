import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, SwitchRow } from '@/components/ui';
import { type Member, updateMemberMutation } from '@/services/api/generated';
import { waitForRefetch } from '@/services/api/waitForRefetch';

export function SmsSwitchRow({
  member,
}: {
  member: Pick<Member, 'id' | 'phone' | 'sms_enabled'>;
}): ReactElement {
  const { t } = useTranslation();
  const update = useMutation({ ...updateMemberMutation(), onSuccess: waitForRefetch });
  const isEnabled = Boolean((update.isPending ? update.variables.body : member)?.sms_enabled);
  const enabledStatus = member.phone === null ? 'needsPhone' : 'enabled';

  return (
    <SwitchRow
      title={t('members.sms.title')}
      subtitle={t(`members.sms.${isEnabled ? enabledStatus : 'disabled'}`)}
      leading={<IconCircle name="chatbubble" />}
      value={isEnabled}
      onChange={(value) =>
        update.mutate({ path: { member_id: member.id }, body: { sms_enabled: value } })
      }
    />
  );
}
