import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { PupilActionsButton } from '@/components/pupils/PupilActionsButton';
import { PupilHistoryList } from '@/components/reports/history/PupilHistoryList';
import { PupilHistorySkeleton } from '@/components/reports/history/PupilHistorySkeleton';
import { IconButton, QueryBoundary, StackScreen } from '@/components/ui';
import { usePupil } from '@/hooks/pupils/usePupil';
import { usePermissions } from '@/hooks/usePermissions';
import { i18n } from '@/i18n';
import type { Pupil } from '@/services/api/generated';
import { sharePupilLink } from '@/services/sharePupilLink';
import { formatFullName } from '@/utils/formatting/names';
import { joinDetails } from '@/utils/formatting/text';

function describePupil({ class_name, gender, age }: Pupil): string {
  return joinDetails(
    class_name,
    i18n.t(`common.gender.${gender}`),
    age !== null && i18n.t('pupils.age', { age }),
  );
}

function HeaderAction({ pupil }: { pupil: Pupil }): ReactElement | null {
  const { t } = useTranslation();
  const { can } = usePermissions();
  const canManage = usePermissions(pupil.school_id).can('managePupils');
  if (!can('sharePupilLink')) return null;
  return canManage ? (
    <PupilActionsButton pupil={pupil} />
  ) : (
    <IconButton
      icon="share-social-outline"
      label={t('history.shareLink')}
      onPress={() => sharePupilLink(pupil.id)}
    />
  );
}

export function PupilDetailScreen({ route }: ScreenProps<'PupilDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = usePupil(route.params.pupilId);
  return (
    <StackScreen
      title={query.data ? formatFullName(query.data) : t('history.title')}
      subtitle={query.data && describePupil(query.data)}
      action={query.data && <HeaderAction pupil={query.data} />}
    >
      <QueryBoundary query={query} skeleton={<PupilHistorySkeleton />}>
        {(pupil) => <PupilHistoryList key={pupil.id} pupil={pupil} />}
      </QueryBoundary>
    </StackScreen>
  );
}
