import type { IconName, Tone } from '@/components/ui';
import type { SubmissionState } from '@/utils/domain/submissions';

export const SUBMISSION_STYLES: Record<SubmissionState | 'draft', { icon: IconName; tone: Tone }> =
  {
    draft: { icon: 'create', tone: 'accent' },
    queued: { icon: 'cloud-offline', tone: 'warning' },
    refused: { icon: 'alert-circle', tone: 'danger' },
    pending_approval: { icon: 'hourglass', tone: 'info' },
    approved: { icon: 'checkmark-circle', tone: 'success' },
    rejected: { icon: 'close-circle', tone: 'danger' },
    partly_saved: { icon: 'information-circle', tone: 'info' },
  };
