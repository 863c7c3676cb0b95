import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupField } from '@/components/timetable/groups/GroupField';
import {
  ChipRow,
  FormScreen,
  Notice,
  SuggestionChips,
  SwitchRow,
  TextField,
} from '@/components/ui';
import { type SlotFormTarget, useSlotForm } from '@/hooks/timetable/useSlotForm';
import { useSlots } from '@/hooks/timetable/useSlots';
import { useSubjectSuggestions } from '@/hooks/timetable/useSubjectSuggestions';
import { useSchool } from '@/hooks/useMembership';

import { RepeatWeekdaysField, SlotScheduleFields } from './SlotScheduleFields';
import { TeacherField } from './TeacherField';

interface SlotFormProps extends SlotFormTarget {
  title: string;
  subtitle?: string;
}

export function SlotForm({ title, subtitle, ...target }: SlotFormProps): ReactElement {
  const { t } = useTranslation();
  const school = useSchool();
  const form = useSlotForm(target);
  const classSlots = useSlots(school.id, { class_id: target.classId });
  const subjects = useSubjectSuggestions(form.values.subject);
  const [isTeacherSelected, setIsTeacherSelected] = useState(target.slot !== undefined);

  /** Until the admin selects a teacher, the class's teacher of subject is the default. */
  function setSubject(subject: string): void {
    const defaultTeacherId = classSlots.data?.find(
      (slot) => slot.subject === subject,
    )?.teacher_member_id;
    form.setValues(
      isTeacherSelected ? { subject } : { subject, teacher_member_id: defaultTeacherId ?? '' },
    );
  }

  function setTeacher(memberId: string): void {
    setIsTeacherSelected(true);
    form.setValues({ teacher_member_id: memberId });
  }

  return (
    <FormScreen title={title} subtitle={subtitle} form={form}>
      <View className="gap-1">
        <TextField
          label={t('timetable.form.subject')}
          {...form.bindField('subject')}
          onChange={setSubject}
        />
        <ChipRow>
          <SuggestionChips
            suggestions={subjects}
            value={form.values.subject}
            onChange={setSubject}
          />
        </ChipRow>
      </View>
      <TeacherField
        label={t('timetable.form.teacher')}
        {...form.bindField('teacher_member_id')}
        onChange={setTeacher}
      />
      <SlotScheduleFields form={form} />
      {!target.slot && <RepeatWeekdaysField form={form} />}
      <TextField
        isOptional
        label={t('timetable.form.room')}
        onSubmit={form.submit}
        {...form.bindField('room')}
      />
      <GroupField
        classId={target.classId}
        defaultName={form.values.subject}
        {...form.bindField('group_id')}
      />
      <SwitchRow
        title={t('groups.combined')}
        subtitle={t('groups.combinedHint')}
        {...form.bindField('is_combined')}
      />
      {target.slot && (
        <Notice icon="information-circle" message={t('timetable.form.editExplanation')} />
      )}
    </FormScreen>
  );
}
