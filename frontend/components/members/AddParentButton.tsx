import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button } from '@/components/ui';
import { useInviteFlow } from '@/hooks/members/useInviteFlow';
import { useParentLinks } from '@/hooks/members/useParentLinks';
import type { LinkedPupil, Member } from '@/services/api/generated';
import { showToast } from '@/stores/toastStore';

import { InviteFlowSheets } from './InviteFlowSheets';
import { ParentFormSheet } from './ParentFormSheet';
import { ParentPickerSheet } from './PickerSheets';

export function AddParentButton({
  pupil,
  parents,
}: {
  pupil: LinkedPupil;
  parents: Member[];
}): ReactElement {
  const { t } = useTranslation();
  const inviteFlow = useInviteFlow();
  const { linkPupil } = useParentLinks();
  const [openSheet, setOpenSheet] = useState<'menu' | 'sms' | 'picker' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="person-add"
        label={t('members.parents.add')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={t('members.parents.add')}
          onClose={closeSheet}
          actions={[
            {
              icon: 'phone-portrait',
              label: t('members.invite.titles.parent'),
              description: t('members.parents.inviteDescription'),
              onPress: () => inviteFlow.selectRecipient('parent', pupil),
            },
            {
              icon: 'chatbubble',
              label: t('members.parents.addSms'),
              description: t('members.parents.addSmsDescription'),
              onPress: () => setOpenSheet('sms'),
            },
            {
              icon: 'link',
              label: t('members.parents.linkExisting'),
              description: t('members.parents.linkExistingDescription'),
              onPress: () => setOpenSheet('picker'),
            },
          ]}
        />
      )}
      {openSheet === 'sms' && (
        <ParentFormSheet
          purpose="sms"
          pupil={pupil}
          onCreated={() => {
            showToast(t('members.parents.added'));
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'picker' && (
        <ParentPickerSheet
          excludedIds={parents.map(({ id }) => id)}
          onSelect={(parent) => linkPupil(parent, pupil)}
          onClose={closeSheet}
        />
      )}
      <InviteFlowSheets flow={inviteFlow} />
    </>
  );
}
