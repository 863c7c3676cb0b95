import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  CodeBoxes,
  IconCircle,
  ListRow,
  Sheet,
  SkeletonBlock,
  Text,
} from '@/components/ui';
import { Skeleton } from '@/components/ui/Skeleton';
import { useServerUrl } from '@/hooks/accounts/auth/useServer';
import { useConfirmedMutation } from '@/hooks/useConfirmedMutation';
import { useSchool } from '@/hooks/useMembership';
import { type Invite, revokeInvite, type Role } from '@/services/api/generated';
import { getDeviceServices } from '@/services/device/deviceServices';
import { showErrorToast } from '@/services/errorReporting';
import { buildInviteLink } from '@/utils/domain/links';
import { formatInstantDate } from '@/utils/formatting/dates';
import { formatFullName } from '@/utils/formatting/names';

import { ROLE_ICONS } from './MemberAvatar';

function InviteScope({ invite }: { invite: Invite }): ReactElement | null {
  const { pupils, display_name, role } = invite;
  if (pupils.length === 0 && display_name === null) return null;
  return (
    <View className="rounded-row bg-control px-3.5">
      {pupils.length === 0 && display_name !== null && (
        <ListRow title={display_name} leading={<IconCircle name={ROLE_ICONS[role]} />} />
      )}
      {pupils.map((pupil) => (
        <ListRow
          key={pupil.id}
          title={formatFullName(pupil)}
          subtitle={pupil.class_name}
          leading={<IconCircle name="school" />}
        />
      ))}
    </View>
  );
}

function InviteContent({
  invite,
  onRevoked,
}: {
  invite: Invite;
  onRevoked: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const school = useSchool();
  const { code } = invite;
  const link = buildInviteLink(useServerUrl(), code);
  const date = formatInstantDate(invite.expires_at, school.timezone, 'long');
  const revocation = useConfirmedMutation(['members'], {
    getConfirmation: () => ({
      title: t('members.invite.revokeTitle', { code }),
      message: t(
        `members.invite.${invite.role === 'parent' ? 'revokeParentMessage' : 'revokeMessage'}`,
      ),
      confirmLabel: t('members.invite.revoke'),
      isDestructive: true,
    }),
    mutationFn: () => revokeInvite({ path: { invite_id: invite.id } }),
    successMessage: t('members.invite.revoked'),
    onSuccess: onRevoked,
  });

  function shareCode(): void {
    const message = t('members.invite.message', { school: school.name, code, date, link });
    getDeviceServices().sharing.shareText(message).catch(showErrorToast);
  }

  return (
    <>
      <InviteScope invite={invite} />
      <View
        accessible
        role="img"
        aria-label={t('members.invite.codeLabel', { code: [...code].join(' ') })}
      >
        <CodeBoxes code={code} length={code.length} />
      </View>
      <Text variant="secondary" className="text-center">
        {t('members.invite.validity', { date })}
      </Text>
      <Button label={t('members.invite.share')} icon="share-social" onPress={shareCode} />
      <Button
        isCompact
        variant="text"
        label={t('members.invite.revoke')}
        isBusy={revocation.isPending}
        onPress={revocation.confirmAndMutate}
      />
    </>
  );
}

interface InviteSheetProps {
  role: Role;
  /** Undefined shows a skeleton. */
  invite: Invite | undefined;
  onClose: () => void;
}

export function InviteSheet({ role, invite, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation();
  const count = invite?.pupils.length;
  return (
    <Sheet
      title={t(`members.invite.titles.${role}`)}
      subtitle={
        count ? t('members.invite.pupilScope', { count }) : t(`members.invite.descriptions.${role}`)
      }
      onClose={onClose}
    >
      {invite ? (
        <InviteContent invite={invite} onRevoked={onClose} />
      ) : (
        <Skeleton isInline>
          <SkeletonBlock className="h-16 rounded-input" />
          <SkeletonBlock className="h-5 w-2/3 self-center rounded-full" />
          <SkeletonBlock className="mb-14 h-14 rounded-button" />
        </Skeleton>
      )}
    </Sheet>
  );
}
