import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, type IconName, Notice, Sheet, Text } from '@/components/ui';
import { useConfirmedMutation } from '@/hooks/useConfirmedMutation';
import { useMembership } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { deleteSlot, type TimetableSlot } from '@/services/api/generated';
import { buildDeletionConfirmation } from '@/stores/confirmationStore';
import { findSuspension, getNextOccurrence } from '@/utils/domain/lessons';
import { formatDate } from '@/utils/formatting/dates';
import { formatRoom, formatSlotTime, formatTeacherName } from '@/utils/formatting/rolls';

import { PreviousRollButton } from './PreviousRollButton';
import { SubjectSpellingSheet } from './SubjectSpellingSheet';
import { SubstituteSheet } from './SubstituteSheet';
import { SubstitutionList } from './SubstitutionList';

interface LessonSheetProps {
  slot: TimetableSlot;
  onClose: () => void;
}

export function LessonSheet(props: LessonSheetProps): ReactElement {
  const { can } = usePermissions();
  return can('editTimetable') ? <AdminLessonSheet {...props} /> : <LessonDetailsSheet {...props} />;
}

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} color="accent" size={18} />
      <Text weight="medium" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function LessonDetailsSheet({
  slot,
  onClose,
  children,
}: LessonSheetProps & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMembership();
  const { can } = usePermissions();
  const today = useSchoolToday(slot.school_id);
  const firstDate = slot.valid_from ? getNextOccurrence(slot.weekday, slot.valid_from) : today;
  const canTakeRoll = can('takeClassRolls', slot.class_id) || member.id === slot.teacher_member_id;
  const hasRoll = can('takeRoll') && !findSuspension(slot, today);

  function openRoll(): void {
    onClose();
    navigation.navigate('TakeRoll', { slotId: slot.id });
  }

  return (
    <Sheet title={slot.subject} subtitle={slot.class_name} onClose={onClose}>
      <View className="gap-3 rounded-row bg-control p-4">
        <DetailLine icon="time" text={formatSlotTime(slot)} />
        <DetailLine icon="person" text={formatTeacherName(slot)} />
        {slot.group_name ? (
          <DetailLine icon="people" text={t('groups.named', { name: slot.group_name })} />
        ) : null}
        {slot.is_combined && <DetailLine icon="link" text={t('groups.combined')} />}
        {slot.room ? <DetailLine icon="location" text={formatRoom(slot.room)} /> : null}
      </View>
      {firstDate > today && (
        <Notice
          icon="calendar"
          tone="info"
          message={t('timetable.lesson.startsOn', { date: formatDate(firstDate, 'long') })}
        />
      )}
      {firstDate > today && hasRoll && <PreviousRollButton slot={slot} onOpen={onClose} />}
      {firstDate <= today && hasRoll && (
        <Button
          variant={canTakeRoll ? 'primary' : 'secondary'}
          label={t(canTakeRoll ? 'rolls.takeRoll' : 'timetable.lesson.viewRoll')}
          onPress={openRoll}
        />
      )}
      {children}
    </Sheet>
  );
}

function AdminLessonSheet({ slot, onClose }: LessonSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useConfirmedMutation(['timetable'], {
    getConfirmation: () =>
      buildDeletionConfirmation(
        t('timetable.lesson.deleteTitle'),
        t('timetable.lesson.deleteMessage'),
      ),
    mutationFn: () => deleteSlot({ path: { slot_id: slot.id } }),
    successMessage: t('timetable.lesson.deleted'),
  });
  const [sheetName, setSheetName] = useState<'substitute' | 'spelling'>();
  const hasRoll = !findSuspension(slot, useSchoolToday(slot.school_id));

  function openForm(): void {
    onClose();
    navigation.navigate('SlotForm', { classId: slot.class_id, slotId: slot.id });
  }

  if (sheetName === 'spelling') return <SubjectSpellingSheet slot={slot} onClose={onClose} />;
  if (sheetName === 'substitute') return <SubstituteSheet slot={slot} onClose={onClose} />;
  return (
    <LessonDetailsSheet slot={slot} onClose={onClose}>
      <SubstitutionList slot={slot} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          isCompact
          variant="secondary"
          icon="create-outline"
          label={t('common.edit')}
          className="grow"
          onPress={openForm}
        />
        {hasRoll && (
          <Button
            isCompact
            variant="secondary"
            icon="swap-horizontal"
            label={t('timetable.substitute.label')}
            className="grow"
            onPress={() => setSheetName('substitute')}
          />
        )}
      </View>
      <Button
        isCompact
        variant="secondary"
        icon="text"
        label={t('timetable.spelling.title')}
        onPress={() => setSheetName('spelling')}
      />
      <Button
        isCompact
        variant="danger"
        label={t('timetable.lesson.delete')}
        isBusy={deletion.isPending}
        onPress={deletion.confirmAndMutate}
      />
    </LessonDetailsSheet>
  );
}
