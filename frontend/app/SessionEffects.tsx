import { useAccountRefresh } from '@/hooks/useAccountRefresh';

/** Background work that runs while an account is signed in. */
export function SessionEffects(): null {
  useAccountRefresh();
  return null;
}
