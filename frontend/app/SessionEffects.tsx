import { useLanguageSync } from '@/hooks/accounts/settings/useLanguageSync';
import { useRollSync } from '@/hooks/rolls/sync/useRollSync';
import { useAccountRefresh } from '@/hooks/useAccountRefresh';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';

import { useNotificationTaps } from './navigation/useNotificationTaps';

/** Background work that runs while an account is signed in. */
export function SessionEffects(): null {
  useAccountRefresh();
  useLanguageSync();
  useRollSync();
  useLiveUpdates();
  useNotificationTaps();
  return null;
}
