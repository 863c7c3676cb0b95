import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSchool } from '@/hooks/useMembership';
import { describeEmptyGroup } from '@/utils/domain/cases';

import { FollowUpPreview } from './FollowUpPreview';

export function FollowUpFirstSection({ schoolId }: { schoolId: string }): ReactElement {
  const { t } = useTranslation();
  const emptyMessage = describeEmptyGroup('watch', useSchool(schoolId));
  return (
    <FollowUpPreview
      title={t('cases.list.title')}
      emptyMessage={emptyMessage}
      schoolId={schoolId}
    />
  );
}
