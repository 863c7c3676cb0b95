import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Icon,
  IconButton,
  IconCircle,
  type IconName,
  ListRow,
  Notice,
  Sheet,
  Text,
} from '@/components/ui';
import { useLessonDeletions } from '@/hooks/timetable/useLessonDeletions';
import { useMembership } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import type { TimetableSlot } from '@/services/api/generated';
import { getSubstitutionListOptions } from '@/services/queries/timetable';
import { getNextOccurrence } from '@/utils/domain/lessons';
import { formatDate } from '@/utils/formatting/dates';
import { formatRoom, formatSlotTime } from '@/utils/formatting/rolls';

import { SubstituteSheet } from './SubstituteSheet';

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
  const canTakeRoll = can('takeAnyRoll') || member.id === slot.teacher_member_id;

  function openRoll(): void {
    onClose();
    navigation.navigate('TakeRoll', { slotId: slot.id });
  }

  return (
    <Sheet title={slot.subject} subtitle={slot.class_name} onClose={onClose}>
      <View className="gap-3 rounded-row bg-control p-4">
        <DetailLine icon="time" text={formatSlotTime(slot)} />
        <DetailLine icon="person" text={slot.teacher_name ?? t('common.formerMember')} />
        {slot.room ? <DetailLine icon="location" text={formatRoom(slot.room)} /> : null}
      </View>
      {firstDate > today && (
        <Notice
          icon="calendar"
          tone="info"
          message={t('timetable.lesson.startsOn', { date: formatDate(firstDate, 'long') })}
        />
      )}
      {firstDate <= today && can('takeRoll') && (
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
  const substitutions = useScreenQuery(getSubstitutionListOptions(slot));
  const { isDeletingSlot, deleteSlot, deleteSubstitution } = useLessonDeletions();
  const [isAssigningSubstitute, setIsAssigningSubstitute] = useState(false);

  function openForm(): void {
    onClose();
    navigation.navigate('SlotForm', { classId: slot.class_id, slotId: slot.id });
  }

  if (isAssigningSubstitute) return <SubstituteSheet slot={slot} onClose={onClose} />;
  return (
    <LessonDetailsSheet slot={slot} onClose={onClose}>
      {substitutions.data?.map((substitution) => {
        const date = formatDate(substitution.date, 'dayMonth');
        return (
          <ListRow
            key={substitution.id}
            isOutlined
            title={substitution.teacher_name ?? t('common.formerMember')}
            subtitle={t('timetable.substitute.onDate', { date })}
            leading={<IconCircle name="swap-horizontal" tone="warning" />}
            trailing={
              <IconButton
                isPlain
                icon="trash-outline"
                label={t('timetable.substitute.remove', { date })}
                onPress={() => deleteSubstitution(substitution)}
              />
            }
          />
        );
      })}
      <View className="flex-row gap-3">
        <Button
          isCompact
          variant="secondary"
          icon="create-outline"
          label={t('common.edit')}
          className="flex-1"
          onPress={openForm}
        />
        <Button
          isCompact
          variant="secondary"
          icon="swap-horizontal"
          label={t('timetable.substitute.label')}
          className="flex-1"
          onPress={() => setIsAssigningSubstitute(true)}
        />
      </View>
      <Button
        isCompact
        variant="danger"
        label={t('timetable.lesson.delete')}
        isBusy={isDeletingSlot}
        onPress={() => deleteSlot(slot)}
      />
    </LessonDetailsSheet>
  );
}
