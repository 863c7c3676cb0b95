import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type IconName, type Tone } from '@/components/ui';
import { i18n } from '@/i18n';
import { translateErrorCode } from '@/services/api/errors';
import type { LocalSubmission, SubmissionState } from '@/utils/domain/submissions';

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

export function explainSubmission(submission: LocalSubmission): string {
  switch (submission.state) {
    case 'refused':
      return translateErrorCode(submission.refusal);
    case 'queued':
      return i18n.t(`sync.explanation.${submission.isAheadOfServer ? 'aheadOfServer' : 'queued'}`);
    case 'pending_approval':
      return i18n.t(`sync.explanation.${submission.approvalReason}`);
    case 'partly_saved':
      return i18n.t('sync.explanation.skipped', { count: submission.skippedCount });
    default:
      return i18n.t(`sync.explanation.${submission.state}`);
  }
}

export function SubmissionBadge({ state }: { state: SubmissionState | 'draft' }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`sync.state.${state}`)} {...SUBMISSION_STYLES[state]} />;
}
