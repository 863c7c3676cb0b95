import type { Membership } from '@/services/api/generated';

import { hasPermission } from './permissions';

/** These roles receive alert messages and have an Alerts tab. */
export function isAlertRecipient(membership: Membership): boolean {
  return hasPermission(membership, 'receiveAlerts');
}
