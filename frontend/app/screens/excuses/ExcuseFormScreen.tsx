import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { ExcuseForm } from '@/components/excuses/ExcuseForm';
import { QueryBoundary, SkeletonFields, StackScreen } from '@/components/ui';
import { useExcuseProposal } from '@/hooks/excuses/useExcuseProposal';
import { usePupil } from '@/hooks/pupils/usePupil';
import { usePermissions } from '@/hooks/usePermissions';
import { combineQueries } from '@/services/api/combineQueries';

export function ExcuseFormScreen({ navigation, route }: ScreenProps<'ExcuseForm'>): ReactElement {
  const { t } = useTranslation();
  const { pupilId, date, slotId } = route.params;
  const authorRole = usePermissions().can('excuseAbsence') ? 'admin' : 'parent';
  const query = usePupil(pupilId);
  const proposal = useExcuseProposal(pupilId, date);

  if (query.data && proposal) {
    return (
      <ExcuseForm
        pupil={query.data}
        proposal={proposal}
        slotId={slotId}
        authorRole={authorRole}
        onSaved={() => navigation.goBack()}
      />
    );
  }
  return (
    <StackScreen title={t(`excuses.form.${authorRole}.title`)}>
      <QueryBoundary
        query={combineQueries([query], undefined)}
        skeleton={<SkeletonFields fieldCount={3} />}
      />
    </StackScreen>
  );
}
