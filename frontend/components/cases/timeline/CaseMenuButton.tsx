import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWithdrawalMenu } from '@/components/pupils/useWithdrawalMenu';
import { IconButton, MenuButton, type SheetAction } from '@/components/ui';
import { useUpdateCase } from '@/hooks/cases/useCaseMutations';
import { useManagedPupil } from '@/hooks/cases/useManagedPupil';
import type { PupilTimeline } from '@/services/api/generated';
import { canHaveOpenCase } from '@/utils/domain/pupilValues';
import { formatFullName } from '@/utils/formatting/names';

export function CaseMenuButton({ timeline }: { timeline: PupilTimeline }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pupil, case: pupilCase } = timeline;
  const withdrawalMenu = useWithdrawalMenu(useManagedPupil(timeline));
  const updateCase = useUpdateCase(t('cases.timeline.caseOpened'));

  const openPupilAction: SheetAction = {
    icon: 'person',
    label: t('alerts.detail.openPupil'),
    onPress: () => navigation.navigate('PupilDetail', { pupilId: pupil.id }, { pop: true }),
  };
  const actions = [openPupilAction, ...withdrawalMenu.actions];
  if (pupilCase?.state === 'closed' && canHaveOpenCase(timeline.withdrawal)) {
    actions.push({
      icon: 'arrow-undo',
      label: t('cases.open.reopen'),
      onPress: () => updateCase.mutate({ id: pupilCase.id, state: 'open' }),
    });
  }

  if (actions.length === 1) return <IconButton {...openPupilAction} icon="person-outline" />;
  return (
    <>
      <MenuButton title={formatFullName(pupil)} actions={actions} />
      {withdrawalMenu.sheet}
    </>
  );
}
