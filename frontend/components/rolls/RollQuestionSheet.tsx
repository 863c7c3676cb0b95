import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet, Avatar, Button, CheckRow, type IconName, Sheet } from '@/components/ui';
import type { RollSubmitter } from '@/hooks/rolls/useRollSubmission';
import type { CancellationReason } from '@/services/api/generated';
import type { RollPupil } from '@/utils/domain/rollPupils';
import type { PupilStatuses } from '@/utils/domain/rolls';
import { formatRegisterName } from '@/utils/formatting/names';

const REASONS: { reason: CancellationReason; icon: IconName }[] = [
  { reason: 'teacher_absent', icon: 'person-remove' },
  { reason: 'exam', icon: 'document-text' },
  { reason: 'event', icon: 'flag' },
  { reason: 'other', icon: 'ellipsis-horizontal' },
];

interface AwayPupilsSheetProps {
  pupils: RollPupil[];
  onSubmit: (statuses: PupilStatuses) => void;
  onClose: () => void;
}

function AwayPupilsSheet({ pupils, onSubmit, onClose }: AwayPupilsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [statuses, setStatuses] = useState<PupilStatuses>(() =>
    Object.fromEntries(pupils.map(({ pupil_id }) => [pupil_id, 'absent'])),
  );
  return (
    <Sheet
      title={t('rolls.away.title')}
      subtitle={t('rolls.away.message')}
      footer={<Button label={t('rolls.away.submit')} onPress={() => onSubmit(statuses)} />}
      onClose={onClose}
    >
      <View>
        {pupils.map((pupil) => {
          const name = formatRegisterName(pupil);
          const isBack = statuses[pupil.pupil_id] === 'present';
          return (
            <CheckRow
              key={pupil.pupil_id}
              title={name}
              subtitle={t(isBack ? 'rolls.away.back' : `rolls.away.stillAbsent.${pupil.gender}`)}
              leading={<Avatar name={name} />}
              value={isBack}
              onChange={() =>
                setStatuses({ ...statuses, [pupil.pupil_id]: isBack ? 'absent' : 'present' })
              }
            />
          );
        })}
      </View>
    </Sheet>
  );
}

interface RollQuestionSheetProps {
  submitter: RollSubmitter;
  isTaken: boolean;
}

export function RollQuestionSheet({
  submitter,
  isTaken,
}: RollQuestionSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { question, setQuestion } = submitter;
  const closeSheet = (): void => setQuestion(undefined);

  switch (question?.kind) {
    case undefined:
      return null;
    case 'awayPupils':
      return (
        <AwayPupilsSheet
          pupils={question.pupils}
          onSubmit={(statuses) => submitter.submitStatuses({ ...question.statuses, ...statuses })}
          onClose={closeSheet}
        />
      );
    case 'allAbsent':
      return (
        <ActionSheet
          key={question.kind}
          title={t('rolls.allAbsent.title')}
          subtitle={t('rolls.allAbsent.message')}
          actions={[
            {
              icon: 'remove-circle',
              label: t('rolls.notHeld.title'),
              description: t('rolls.notHeld.effect'),
              onPress: () => setQuestion({ kind: 'cancellationReason' }),
            },
            {
              icon: 'people',
              label: t('rolls.allAbsent.confirm', {
                pupilCount: Object.keys(question.statuses).length,
              }),
              isDestructive: true,
              onPress: () => submitter.queueStatuses(question.statuses),
            },
          ]}
          onClose={closeSheet}
        />
      );
    case 'cancellationReason':
      return (
        <ActionSheet
          key={question.kind}
          title={t('rolls.notHeld.question')}
          subtitle={t(isTaken ? 'rolls.notHeld.replacesRoll' : 'rolls.notHeld.effect')}
          actions={REASONS.map(({ reason, icon }) => ({
            icon,
            label: t(`rolls.notHeld.reason.${reason}`),
            onPress: () => submitter.cancelLesson(reason),
          }))}
          onClose={closeSheet}
        />
      );
  }
}
