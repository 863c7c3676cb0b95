import { i18n } from '@/i18n';
import type { LinkedPupil, Member, ParentContact } from '@/services/api/generated';
import { formatPhone } from '@/utils/domain/phones';

import { formatFullName } from './names';
import { preventLineBreaks } from './text';

type NamedMember = Pick<Member, 'display_name' | 'role' | 'pupils'> & { phone?: string | null };

/** A parent created from a pupil's phone number has no name until they join. */
export function formatMemberName({ display_name, role, pupils, phone }: NamedMember): string {
  if (display_name) return display_name;
  if (pupils?.[0]) return i18n.t('members.parentOf', { name: formatFullName(pupils[0]) });
  return phone ? formatPhone(phone) : i18n.t(`common.role.${role}`);
}

/** "Fatou Diallo (6e A), Omar Diallo (3e C)", with no line break inside a class name. */
export function formatLinkedPupils(pupils: LinkedPupil[]): string {
  return pupils
    .map((pupil) => `${formatFullName(pupil)} (${preventLineBreaks(pupil.class_name)})`)
    .join(', ');
}

/** A parent's children, then their phone on a new line. */
export function formatParentDetails({ display_name, pupils, phone }: NamedMember): string {
  // The name of an unnamed parent already includes their first child.
  const listedPupils = (pupils ?? []).slice(display_name ? 0 : 1);
  return [formatLinkedPupils(listedPupils), phone && formatPhone(phone)].filter(Boolean).join('\n');
}

export function describeContact(contact: ParentContact): { label: string; description: string } {
  const label = contact.name ?? i18n.t('common.role.parent');
  return { label, description: formatPhone(contact.phone) };
}

export function isInvitable(member: Member): boolean {
  return member.active && member.user_id === null;
}
