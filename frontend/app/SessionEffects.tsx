import { useLanguageSync } from '@/hooks/settings/useLanguageSync';
import { useRollSync } from '@/hooks/sync/useRollSync';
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
