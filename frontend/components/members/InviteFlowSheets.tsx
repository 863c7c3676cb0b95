import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet, IconCircle, ListRow, Sheet } from '@/components/ui';
import type { InviteFlow } from '@/hooks/members/useInviteFlow';
import type { Role } from '@/services/api/generated';

import { InviteSheet } from './InviteSheet';
import { ROLE_ICONS } from './MemberAvatar';
import { MemberRow } from './MemberRow';
import { NewTeacherSheet } from './NewTeacherSheet';
import { ParentFormSheet } from './ParentFormSheet';
import { PupilPickerSheet } from './PickerSheets';

const ROLES: Role[] = ['teacher', 'parent', 'official', 'admin'];

export function InviteFlowSheets({ flow }: { flow: InviteFlow }): ReactElement | null {
  const { t } = useTranslation();
  const { step, setStep } = flow;
  const closeSheet = (): void => setStep(null);
  if (step === null) return null;

  switch (step.name) {
    case 'role':
      return (
        <ActionSheet
          title={t('members.invite.label')}
          onClose={closeSheet}
          actions={ROLES.map((role) => ({
            icon: ROLE_ICONS[role],
            label: t(`common.role.${role}`),
            description: t(`members.invite.descriptions.${role}`),
            onPress: () =>
              role === 'parent' ? setStep({ name: 'pupil' }) : flow.selectRecipient(role),
          }))}
        />
      );
    case 'pupil':
      return (
        <PupilPickerSheet
          onSelect={(pupil) => flow.selectRecipient('parent', pupil)}
          onClose={closeSheet}
        />
      );
    case 'recipient':
      return (
        <Sheet title={t('members.invite.recipientTitle')} onClose={closeSheet}>
          <View>
            {step.candidates.map((member) => (
              <MemberRow
                key={member.id}
                member={member}
                onPress={() => flow.inviteMember(member)}
              />
            ))}
            <ListRow
              title={t('members.invite.someoneElse')}
              leading={<IconCircle name="person-add" />}
              onPress={() => flow.inviteNewMember(step.role, step.pupil)}
            />
          </View>
        </Sheet>
      );
    case 'parentForm':
      return (
        <ParentFormSheet
          purpose="invite"
          pupil={step.pupil}
          initialPhone={step.phone}
          onCreated={flow.inviteMember}
          onClose={closeSheet}
        />
      );
    case 'teacherForm':
      return (
        <NewTeacherSheet purpose="invite" onCreated={flow.inviteMember} onClose={closeSheet} />
      );
    case 'code':
      return <InviteSheet role={step.role} invite={step.invite} onClose={closeSheet} />;
  }
}
