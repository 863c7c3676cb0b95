import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, MenuButton, type SheetAction } from '@/components/ui';
import { useHasDraft } from '@/hooks/rolls/useHasDraft';
import { useRollDeletion } from '@/hooks/rolls/useRollDeletion';
import type { RollLesson } from '@/hooks/rolls/useRollLesson';
import { useRollSubmission } from '@/hooks/rolls/useRollSubmission';
import { showErrorToast } from '@/services/errorReporting';
import { deleteDraft } from '@/services/offline/rollQueue';
import type { EditableRoll } from '@/utils/domain/editableRoll';
import { formatLessonTitle } from '@/utils/formatting/rolls';
import { joinDetails } from '@/utils/formatting/text';

import { RollQuestionSheet } from './RollQuestionSheet';

interface RollButtonsProps {
  rollLesson: RollLesson;
  roll: EditableRoll;
}

interface RollMenuButtonProps extends RollButtonsProps {
  onCancelLesson: () => void;
  onDelete: () => void;
}

function RollMenuButton({
  rollLesson,
  roll,
  onCancelLesson,
  onDelete,
}: RollMenuButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lesson, refusalMessage, exceedsMaxRollAge, isOtherTeachersLesson } = rollLesson;
  const hasDraft = useHasDraft(lesson);
  if (isOtherTeachersLesson) return null;

  const actions: SheetAction[] = [
    {
      icon: 'arrow-undo',
      label: t('rolls.discardChanges'),
      isHidden: !hasDraft || !roll.isTaken,
      onPress: () => void deleteDraft(lesson).catch(showErrorToast),
    },
    {
      icon: 'remove-circle',
      label: t('rolls.notHeld.title'),
      isHidden: refusalMessage !== undefined || exceedsMaxRollAge,
      onPress: onCancelLesson,
    },
    {
      icon: 'time',
      label: t('rolls.history'),
      onPress: () =>
        navigation.navigate('RollHistory', { slotId: lesson.slot.id, date: lesson.date }),
    },
    {
      icon: 'trash',
      label: t('rolls.deletion.label'),
      isDestructive: true,
      isHidden: !roll.isTaken || exceedsMaxRollAge,
      onPress: onDelete,
    },
  ];
  return <MenuButton title={formatLessonTitle(lesson.slot)} actions={actions} />;
}

/** onContinue replaces the submission, for a step that precedes the roll. */
export function RollButtons({
  rollLesson,
  roll,
  onContinue,
}: RollButtonsProps & { onContinue?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { lesson, refusalMessage } = rollLesson;
  const submitter = useRollSubmission(lesson, roll);
  const deletion = useRollDeletion(lesson, roll.savedRevision);
  const nextSlot = submitter.nextLesson?.slot;
  const submitLabel = nextSlot
    ? t('groups.submitAndContinue', { name: joinDetails(nextSlot.class_name, nextSlot.group_name) })
    : t('rolls.submit');
  return (
    <View className="flex-row items-center gap-2">
      <RollMenuButton
        rollLesson={rollLesson}
        roll={roll}
        onCancelLesson={() => submitter.setQuestion({ kind: 'cancellationReason' })}
        onDelete={deletion.confirmAndMutate}
      />
      <Button
        label={onContinue ? t('common.continue') : submitLabel}
        className="flex-1"
        isBusy={submitter.isSubmitting || deletion.isPending}
        isDisabled={refusalMessage !== undefined || roll.pupils.length === 0}
        onPress={onContinue ?? submitter.submitDraft}
      />
      <RollQuestionSheet submitter={submitter} isTaken={roll.isTaken} />
    </View>
  );
}
