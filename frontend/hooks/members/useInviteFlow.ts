import { useState } from 'react';

import { useCreateMutation } from '@/hooks/useCreateMutation';
import { useSchool } from '@/hooks/useMembership';
import {
  createInvite,
  type Invite,
  type InviteCreate,
  type LinkedPupil,
  listInvites,
  type Member,
  type Role,
} from '@/services/api/generated';
import { queryClient } from '@/services/api/queryClient';
import { showErrorToast } from '@/services/errorReporting';
import { getMemberListOptions } from '@/services/queries/members';
import { isInvitable } from '@/utils/formatting/members';

/** The sheet that is open. The code step has no invite while a request is pending. */
type InviteStep =
  | { name: 'role' }
  | { name: 'pupil' }
  | { name: 'recipient'; role: Role; pupil?: LinkedPupil; candidates: Member[] }
  | { name: 'parentForm'; pupil: LinkedPupil; phone?: string | null }
  | { name: 'teacherForm' }
  | { name: 'code'; role: Role; invite?: Invite };

export interface InviteFlow {
  step: InviteStep | null;
  setStep: (step: InviteStep | null) => void;
  /** Offers the members who have not joined yet, so that a code claims their slots or links. */
  selectRecipient: (role: Role, pupil?: LinkedPupil) => void;
  inviteMember: (member: Member) => void;
  inviteNewMember: (role: Role, pupil?: LinkedPupil) => void;
}

export function useInviteFlow(): InviteFlow {
  const schoolId = useSchool().id;
  const createMutation = useCreateMutation<Invite, InviteCreate>(['members'], {
    create: createInvite,
  });
  const [step, setStep] = useState<InviteStep | null>(null);

  async function loadStep(role: Role, fetchStep: () => Promise<InviteStep>): Promise<void> {
    const pendingStep: InviteStep = { name: 'code', role };
    setStep(pendingStep);
    const nextStep = await fetchStep().catch(showErrorToast);
    setStep((currentStep) => (currentStep === pendingStep ? (nextStep ?? null) : currentStep));
  }

  async function createCodeStep(role: Role, memberId?: string): Promise<InviteStep> {
    const body = { school_id: schoolId, role, member_id: memberId };
    return { name: 'code', role, invite: await createMutation.mutateAsync(body) };
  }

  function fetchMembers(role: Role, pupil?: LinkedPupil): Promise<Member[]> {
    return queryClient.fetchQuery({
      ...getMemberListOptions({ school_id: schoolId, role, pupil_id: pupil?.id }),
      networkMode: 'always',
    });
  }

  async function fetchNewMemberStep(role: Role, pupil?: LinkedPupil): Promise<InviteStep> {
    // The code is bound to a member, so that slots assigned before it is redeemed are the teacher's.
    if (role === 'teacher') return { name: 'teacherForm' };
    if (!pupil) return createCodeStep(role);
    const parents = await fetchMembers(role, pupil);
    const isPhoneLinked = parents.some(({ phone }) => phone === pupil.parent_phone);
    return { name: 'parentForm', pupil, phone: isPhoneLinked ? null : pupil.parent_phone };
  }

  async function fetchRecipientStep(role: Role, pupil?: LinkedPupil): Promise<InviteStep> {
    const candidates = (await fetchMembers(role, pupil)).filter(isInvitable);
    return candidates.length > 0
      ? { name: 'recipient', role, pupil, candidates }
      : fetchNewMemberStep(role, pupil);
  }

  async function fetchMemberStep({ id, role }: Member): Promise<InviteStep> {
    const { data } = await listInvites({ query: { school_id: schoolId, member_id: id, limit: 1 } });
    const [invite] = data.items;
    return invite ? { name: 'code', role, invite } : createCodeStep(role, id);
  }

  return {
    step,
    setStep,
    selectRecipient: (role, pupil) => loadStep(role, () => fetchRecipientStep(role, pupil)),
    inviteMember: (member) => loadStep(member.role, () => fetchMemberStep(member)),
    inviteNewMember: (role, pupil) => loadStep(role, () => fetchNewMemberStep(role, pupil)),
  };
}
