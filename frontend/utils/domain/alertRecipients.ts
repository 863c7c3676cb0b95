import type { Membership } from '@/services/api/generated';

/** These roles receive alert messages and have an Alerts tab. */
export function isAlertRecipient({ role }: Membership): boolean {
  return role === 'admin' || role === 'parent';
}
