import { useState } from 'react';

import type { Account, Membership, School } from '@/services/api/generated';
import { selectMembership, useSessionStore } from '@/stores/sessionStore';

/** A closing screen or sheet still renders after its session has ended. */
function useSessionValue<Value>(value: Value | null | undefined, name: string): Value {
  const [valueAtMount] = useState(value);
  const sessionValue = value ?? valueAtMount;
  if (!sessionValue) throw new Error(`the session has no ${name}`);
  return sessionValue;
}

export function useAccount(): Account {
  const account = useSessionStore((state) => state.account);
  return useSessionValue(account, 'account');
}

/** The membership whose role and school the app is showing. */
export function useMembership(): Membership {
  return useSessionValue(useSessionStore(selectMembership), 'membership');
}

/** The account's school with id schoolId; by default, the school of the active membership. */
export function useSchool(schoolId?: string): School {
  const { memberships } = useAccount();
  const activeMembership = useMembership();
  return (memberships.find(({ school_id }) => school_id === schoolId) ?? activeMembership).school;
}
