import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWithdrawalMenu } from '@/components/pupils/useWithdrawalMenu';
import { MenuButton, type SheetAction } from '@/components/ui';
import { useUpdateCase } from '@/hooks/cases/useCaseMutations';
import { usePupil } from '@/hooks/pupils/usePupil';
import { usePermissions } from '@/hooks/usePermissions';
import type { PupilTimeline } from '@/services/api/generated';
import { canHaveOpenCase } from '@/utils/domain/cases';
import { formatFullName } from '@/utils/formatting/names';

export function CaseMenuButton({ timeline }: { timeline: PupilTimeline }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pupil, case: pupilCase } = timeline;
  const canManagePupil = usePermissions(pupil.school_id).can('managePupils');
  const pupilDetails = usePupil(pupil.id).data;
  const withdrawalMenu = useWithdrawalMenu(canManagePupil ? pupilDetails : undefined);
  const updateCase = useUpdateCase(t('cases.timeline.caseOpened'));

  const actions: SheetAction[] = [
    {
      icon: 'person',
      label: t('alerts.detail.openPupil'),
      onPress: () => navigation.navigate('PupilDetail', { pupilId: pupil.id }, { pop: true }),
    },
    ...withdrawalMenu.actions,
  ];
  if (pupilCase?.state === 'closed' && canHaveOpenCase(timeline.withdrawal)) {
    actions.push({
      icon: 'arrow-undo',
      label: t('cases.open.reopen'),
      onPress: () => updateCase.mutate({ id: pupilCase.id, state: 'open' }),
    });
  }

  return (
    <>
      <MenuButton title={formatFullName(pupil)} actions={actions} />
      {withdrawalMenu.sheet}
    </>
  );
}
