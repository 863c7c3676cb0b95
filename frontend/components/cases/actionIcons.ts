import type { IconName } from '@/components/ui';
import type { FollowUpAction } from '@/services/api/generated';

export const ACTION_ICONS: Record<FollowUpAction, IconName> = {
  call: 'call',
  meeting: 'people',
  home_visit: 'home',
  referral: 'arrow-redo',
};
