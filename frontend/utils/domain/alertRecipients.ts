import type { Membership } from '@/services/api/generated';

import { hasPermission } from './permissions';

export function isAlertRecipient(membership: Membership): boolean {
  return hasPermission(membership, 'receiveAlerts');
}
