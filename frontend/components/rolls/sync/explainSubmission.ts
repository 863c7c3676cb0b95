import { i18n } from '@/i18n';
import { ApiError, getErrorMessage } from '@/services/api/errors';
import type { LocalSubmission } from '@/utils/domain/submissions';

export function explainSubmission(submission: LocalSubmission): string {
  switch (submission.state) {
    case 'refused': {
      const { code, details } = submission.refusal;
      return getErrorMessage(new ApiError(code, undefined, {}, details));
    }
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
