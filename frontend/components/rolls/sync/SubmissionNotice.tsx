import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { LocalSubmission } from '@/utils/domain/submissions';

import { explainSubmission, SUBMISSION_STYLES } from './SubmissionStates';

interface SubmissionNoticeProps {
  submission: LocalSubmission;
  className?: string;
}

export function SubmissionNotice({ submission, className }: SubmissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      {...SUBMISSION_STYLES[submission.state]}
      title={`${t(`sync.state.${submission.state}`)}.`}
      message={explainSubmission(submission)}
      className={className}
    />
  );
}
