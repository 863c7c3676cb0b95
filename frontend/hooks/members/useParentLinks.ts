import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import {
  getMember,
  type LinkedPupil,
  type Member,
  updateMemberMutation,
  updateParentLinks,
} from '@/services/api/generated';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';
import { setIncluded } from '@/utils/domain/lists';
import { formatPhone } from '@/utils/domain/phones';
import { formatMemberName } from '@/utils/formatting/members';
import { formatFullName } from '@/utils/formatting/names';
import { preventLineBreaks } from '@/utils/formatting/text';

interface LinkChange {
  parent: Member;
  pupil: LinkedPupil;
  isLinked: boolean;
}

type LinkAction = (parent: Member, pupil: LinkedPupil) => Promise<void>;

/** The request replaces every link, so a cached list could undo another admin's change. */
async function saveLink({ parent, pupil, isLinked }: LinkChange): Promise<Member> {
  const path = { member_id: parent.id };
  const { pupils } = (await getMember({ path })).data;
  const pupilIds = (pupils ?? []).map(({ id }) => id);
  const body = { pupil_ids: setIncluded(pupilIds, pupil.id, isLinked) };
  return (await updateParentLinks({ path, body })).data;
}

/** Each action asks for confirmation first. */
export function useParentLinks(): { linkPupil: LinkAction; unlinkPupil: LinkAction } {
  const { t } = useTranslation();
  const updateMember = useApiMutation(['members'], updateMemberMutation());
  const linkMutation = useApiMutation(['members'], {
    mutationFn: saveLink,
    onSuccess(parent, { pupil, isLinked }) {
      showToast(t(isLinked ? 'members.children.linked' : 'members.children.unlinked'));
      if (isLinked) void proposePhone(parent, pupil);
    },
  });

  async function proposePhone(parent: Member, pupil: LinkedPupil): Promise<void> {
    const phone = pupil.parent_phone;
    if (parent.phone !== null || phone === null) return;
    const isConfirmed = await requestConfirmation({
      title: t('members.children.phoneTitle', { phone: preventLineBreaks(formatPhone(phone)) }),
      message: t('members.children.phoneMessage', { pupil: formatFullName(pupil) }),
      confirmLabel: t('members.children.phoneConfirm'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) updateMember.mutate({ path: { member_id: parent.id }, body: { phone } });
  }

  async function confirmChange(change: LinkChange): Promise<void> {
    const action = change.isLinked ? 'link' : 'unlink';
    const isConfirmed = await requestConfirmation({
      title: t(`members.children.${action}Title`, { pupil: formatFullName(change.pupil) }),
      message: t(`members.children.${action}Message`, { parent: formatMemberName(change.parent) }),
      confirmLabel: t(`members.children.${action}Confirm`),
      isDestructive: !change.isLinked,
    });
    if (isConfirmed) linkMutation.mutate(change);
  }

  return {
    linkPupil: (parent, pupil) => confirmChange({ parent, pupil, isLinked: true }),
    unlinkPupil: (parent, pupil) => confirmChange({ parent, pupil, isLinked: false }),
  };
}
