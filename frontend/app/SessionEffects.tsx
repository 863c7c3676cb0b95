import { useLanguageSync } from '@/hooks/accounts/settings/useLanguageSync';
import { useOfflineSync } from '@/hooks/rolls/sync/useOfflineSync';
import { useRegisterWording } from '@/hooks/timetable/registers/useRegisterWording';
import { useAccountRefresh } from '@/hooks/useAccountRefresh';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';

import { useStoredInvite } from './navigation/useDeepLinks';
import { useInterruptedScreens } from './navigation/useInterruptedScreens';
import { useNotificationTaps } from './navigation/useNotificationTaps';

/** Background work that runs while an account is signed in. */
export function SessionEffects(): null {
  const accountUpdatedAt = useAccountRefresh();
  useLanguageSync(accountUpdatedAt);
  useRegisterWording();
  useInterruptedScreens();
  useStoredInvite();
  useOfflineSync();
  useLiveUpdates();
  useNotificationTaps();
  return null;
}
