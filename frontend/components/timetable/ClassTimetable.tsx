import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimetablePrintButton } from '@/components/reports/printing/TimetablePrintButton';
import { Button, Chip, OptionSheet, ScreenFooter, StackScreen, Stepper } from '@/components/ui';
import { useClasses } from '@/hooks/pupils/classes/useClasses';
import { useSlots } from '@/hooks/timetable/useSlots';
import { useSchool } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';
import type { ClassGroup } from '@/services/api/generated';
import type { GridCell } from '@/utils/domain/timetableGrid';
import { formatSchoolYear } from '@/utils/formatting/schoolYears';
import { formatWeeklyHours } from '@/utils/formatting/timetableLabels';

import { WeekTimetable } from './WeekTimetable';

interface ClassTimetableProps {
  classGroup: ClassGroup;
  onSwitchClass: (classId: string) => void;
}

function ClassSwitcher({ classGroup, onSwitchClass }: ClassTimetableProps): ReactElement {
  const { t } = useTranslation();
  const { can } = usePermissions();
  const { country } = useSchool(classGroup.school_id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: schoolClasses = [classGroup] } = useClasses(classGroup.school_id);
  const classes = schoolClasses.filter(
    ({ id, archived, is_own_class }) =>
      id === classGroup.id || (!archived && (can('viewAllClasses') || is_own_class)),
  );
  const index = classes.findIndex(({ id }) => id === classGroup.id);

  return (
    <View className="px-5 pb-3">
      <Stepper
        label={
          <Chip
            role="button"
            label={classGroup.name}
            accessibilityLabel={`${t('timetable.switchClass')}: ${classGroup.name}`}
            trailingIcon="chevron-down"
            onPress={() => setIsSheetOpen(true)}
          />
        }
        previous={{ label: t('timetable.previousClass'), value: classes[index - 1]?.id ?? null }}
        next={{ label: t('timetable.nextClass'), value: classes[index + 1]?.id ?? null }}
        onChange={onSwitchClass}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('timetable.switchClass')}
          options={classes.map(({ id, name, year }) => ({
            value: id,
            label: name,
            description: formatSchoolYear(year, country),
          }))}
          value={classGroup.id}
          onChange={onSwitchClass}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

export function ClassTimetable({ classGroup, onSwitchClass }: ClassTimetableProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const slots = useSlots(classGroup.school_id, { class_id: classGroup.id });
  const isEditable = usePermissions().can('editTimetable') && !classGroup.archived;

  function openNewSlotForm(cell?: GridCell): void {
    navigation.navigate('SlotForm', { classId: classGroup.id, cell });
  }

  return (
    <StackScreen
      title={t('timetable.title')}
      subtitle={formatWeeklyHours(slots.data)}
      action={<TimetablePrintButton query={slots} owner="class" />}
    >
      <ClassSwitcher classGroup={classGroup} onSwitchClass={onSwitchClass} />
      <View className="flex-1 overflow-hidden">
        <WeekTimetable
          query={slots}
          owner="class"
          onSelectFreeCell={isEditable ? openNewSlotForm : undefined}
        />
      </View>
      {isEditable && (
        <ScreenFooter>
          <Button icon="add" label={t('timetable.addLesson')} onPress={openNewSlotForm} />
        </ScreenFooter>
      )}
    </StackScreen>
  );
}
