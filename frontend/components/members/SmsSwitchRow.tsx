import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow, SwitchRow } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { type Member, updateMemberMutation } from '@/services/api/generated';

import { ProfileSheet } from './ProfileSheet';

/** Asks for a phone number instead while the member has none. */
export function SmsSwitchRow({
  member,
}: {
  member: Pick<Member, 'id' | 'display_name' | 'phone' | 'sms_enabled'>;
}): ReactElement {
  const { t } = useTranslation();
  const updateMember = useApiMutation(['members'], {
    ...updateMemberMutation(),
    isInPlace: true,
  });
  const isEnabled = Boolean(
    (updateMember.isPending ? updateMember.variables.body : member)?.sms_enabled,
  );
  const [isAddingPhone, setIsAddingPhone] = useState(false);
  const title = t('members.sms.title');

  if (member.phone === null) {
    return (
      <>
        <ListRow
          title={title}
          subtitle={t('members.sms.needsPhone')}
          leading={<IconCircle name="chatbubble" tone="warning" />}
          onPress={() => setIsAddingPhone(true)}
        />
        {isAddingPhone && (
          <ProfileSheet title={title} member={member} onClose={() => setIsAddingPhone(false)} />
        )}
      </>
    );
  }

  return (
    <SwitchRow
      title={title}
      subtitle={t(isEnabled ? 'members.sms.enabled' : 'members.sms.disabled')}
      leading={<IconCircle name="chatbubble" />}
      value={isEnabled}
      onChange={(value) =>
        updateMember.mutate({ path: { member_id: member.id }, body: { sms_enabled: value } })
      }
    />
  );
}
