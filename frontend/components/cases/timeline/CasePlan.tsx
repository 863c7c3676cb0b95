import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Divider, IconCircle, ListRow, OptionSheet, Text } from '@/components/ui';
import { useUpdateCase } from '@/hooks/cases/useCaseMutations';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { Assignee, Case, PupilTimeline } from '@/services/api/generated';
import { describeNextStep } from '@/utils/formatting/cases';

import { ACTION_ICONS } from '../actionIcons';
import { NextStepSheet } from '../notes/NextStepSheet';

function ActionLabel({ label }: { label: string }): ReactElement {
  return (
    <Text weight="semibold" color="accent">
      {label}
    </Text>
  );
}

interface AssigneeRowProps {
  pupilCase: Case;
  assignees: Assignee[];
}

function AssigneeRow({ pupilCase, assignees }: AssigneeRowProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const updateCase = useUpdateCase(t('cases.assignee.saved'));
  const { id, assignee_member_id, assignee_name: name } = pupilCase;
  const options = assignees.map((assignee) => ({
    value: assignee.id,
    label: assignee.display_name ?? t(`common.role.${assignee.role}`),
    description: t(`common.role.${assignee.role}`),
  }));

  return (
    <>
      <ListRow
        title={name ?? t('cases.assignee.nobody')}
        subtitle={t('cases.assignee.title')}
        leading={<Avatar name={name} icon="person-add" />}
        trailing={
          <ActionLabel label={t(name ? 'cases.assignee.change' : 'cases.assignee.assign')} />
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('cases.assignee.title')}
          options={[...options, { value: '', label: t('cases.assignee.nobody') }]}
          value={assignee_member_id ?? ''}
          onChange={(memberId) => updateCase.mutate({ id, assignee_member_id: memberId || null })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function NextStepRow({ timeline }: { timeline: PupilTimeline }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { pupil, next_step: step } = timeline;
  const isNarrow = useIsNarrowLayout();
  const today = useSchoolToday(pupil.school_id);
  const icon = step?.action ? ACTION_ICONS[step.action] : 'calendar';

  return (
    <>
      <ListRow
        title={step ? describeNextStep(step, today) : t('cases.nextStep.none')}
        leading={!isNarrow && <IconCircle name={icon} tone={step?.is_due ? 'danger' : 'muted'} />}
        trailing={<ActionLabel label={t(step ? 'cases.assignee.change' : 'cases.nextStep.plan')} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <NextStepSheet pupil={pupil} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Who is in charge, and what happens next. */
export function CasePlan({ timeline }: { timeline: PupilTimeline }): ReactElement {
  return (
    <View className="-mt-2">
      {timeline.case?.state === 'open' && (
        <AssigneeRow pupilCase={timeline.case} assignees={timeline.assignees} />
      )}
      <NextStepRow timeline={timeline} />
      <Divider />
    </View>
  );
}
