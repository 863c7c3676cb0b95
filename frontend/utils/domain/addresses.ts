/** An address is the email or the phone with which an account signs in. */

import type { AddressRequest } from '@/services/api/generated';

import { formatPhone } from './phones';

export const ADDRESS_KINDS = ['email', 'phone'] as const;
export const ADDRESS_ICONS = { email: 'mail', phone: 'phone-portrait' } as const;

export type AddressKind = (typeof ADDRESS_KINDS)[number];

/** A code that has been sent. */
export interface CodeRequest {
  address: AddressRequest;
  /** With the same id, the code works again after a lost response or a restart. */
  id: string;
}

export function formatAddress({ email, phone }: AddressRequest): string {
  return email ?? formatPhone(phone ?? '');
}
