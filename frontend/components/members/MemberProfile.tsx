import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, IconCircle, ListRow, RowGroup, Text } from '@/components/ui';
import { useInviteFlow } from '@/hooks/members/useInviteFlow';
import { useApiMutation } from '@/hooks/useApiMutation';
import { type Member, updateMember } from '@/services/api/generated';
import { formatPhone } from '@/utils/domain/phones';
import { formatMemberName, isInvitable } from '@/utils/formatting/members';

import { InviteFlowSheets } from './InviteFlowSheets';
import { JoinedLine } from './JoinedLine';
import { MemberAvatar } from './MemberAvatar';
import { MemberStatusBadge } from './MemberStatusBadge';
import { ProfileSheet } from './ProfileSheet';
import { SmsSwitchRow } from './SmsSwitchRow';

export function MemberProfile({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inviteFlow = useInviteFlow();
  const restoreMutation = useApiMutation(['members'], {
    mutationFn: () => updateMember({ path: { member_id: member.id }, body: { active: true } }),
    successMessage: t('members.access.restored'),
  });
  const [isEditing, setIsEditing] = useState(false);
  const name = formatMemberName(member);

  return (
    <>
      <View className="items-center gap-1 pb-2">
        <MemberAvatar member={member} size={72} />
        <Text variant="heading" className="mt-1 text-center">
          {name}
        </Text>
        <Text color="muted">{t(`common.role.${member.role}`)}</Text>
        <JoinedLine member={member} />
        <MemberStatusBadge member={member} />
      </View>
      {member.has_deletion_request ? (
        <Button
          label={t('members.access.openDeletionRequests')}
          onPress={() => navigation.navigate('DeletionRequests', undefined, { pop: true })}
        />
      ) : (
        <>
          {isInvitable(member) && (
            <Button
              icon="share-social"
              label={t('members.invite.inviteMember')}
              onPress={() => inviteFlow.inviteMember(member)}
            />
          )}
          {!member.active && (
            <Button
              variant="secondary"
              icon="lock-open"
              label={t('members.access.restore')}
              isBusy={restoreMutation.isPending}
              onPress={restoreMutation.mutate}
            />
          )}
          <RowGroup>
            <ListRow
              title={t('members.nameAndPhone')}
              subtitle={member.phone ? formatPhone(member.phone) : t('members.noPhone')}
              leading={<IconCircle name="call" />}
              trailing={<Icon name="create-outline" color="muted" />}
              onPress={() => setIsEditing(true)}
            />
            {member.role === 'parent' && member.active && <SmsSwitchRow member={member} />}
          </RowGroup>
        </>
      )}
      {isEditing && (
        <ProfileSheet title={name} member={member} onClose={() => setIsEditing(false)} />
      )}
      <InviteFlowSheets flow={inviteFlow} />
    </>
  );
}
