import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { ExcuseForm } from '@/components/excuses/ExcuseForm';
import { QueryBoundary, SkeletonFields, StackScreen } from '@/components/ui';
import { useExcuseProposal } from '@/hooks/excuses/useExcuseProposal';
import { usePupil } from '@/hooks/pupils/usePupil';
import { usePermissions } from '@/hooks/usePermissions';
import { combineQueries } from '@/services/api/combineQueries';

export function ExcuseFormScreen({ route }: ScreenProps<'ExcuseForm'>): ReactElement {
  const { t } = useTranslation();
  const { pupilId, date, slotId } = route.params;
  const { can } = usePermissions();
  const title = t(`excuses.form.${can('excuseAbsence') ? 'admin' : 'parent'}.title`);
  const query = usePupil(pupilId);
  const proposal = useExcuseProposal(pupilId, date);

  if (query.data && proposal) {
    return <ExcuseForm title={title} pupil={query.data} proposal={proposal} slotId={slotId} />;
  }
  return (
    <StackScreen title={title}>
      <QueryBoundary
        query={combineQueries([query], undefined)}
        skeleton={<SkeletonFields fieldCount={3} />}
      />
    </StackScreen>
  );
}
