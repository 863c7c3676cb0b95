import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSheet, PickerField, SelectField, TextField, TextLink } from '@/components/ui';
import { type FieldBinding, useForm } from '@/hooks/useForm';
import { useSchool } from '@/hooks/useMembership';
import { createMemberMutation, type Member } from '@/services/api/generated';
import { nameSchema, object } from '@/utils/validation';

interface NewTeacherSheetProps {
  onCreate: (memberId: string) => void;
  onClose: () => void;
}

function NewTeacherSheet({ onCreate, onClose }: NewTeacherSheetProps): ReactElement {
  const { t } = useTranslation();
  const school = useSchool();
  const createMember = useMutation(createMemberMutation());
  const form = useForm({
    initialValues: { display_name: '' },
    validationSchema: object({ display_name: nameSchema }),
    async onSubmit(values) {
      const member = await createMember.mutateAsync({
        body: { ...values, school_id: school.id, role: 'teacher' },
      });
      onClose();
      onCreate(member.id);
    },
  });

  return (
    <FormSheet
      title={t('timetable.newTeacher.title')}
      subtitle={t('timetable.newTeacher.subtitle')}
      form={form}
      submitLabel={t('common.add')}
      onClose={onClose}
    >
      <TextField
        label={t('timetable.newTeacher.name')}
        autoCapitalize="words"
        onSubmit={form.submit}
        {...form.bindField('display_name')}
      />
    </FormSheet>
  );
}

interface TeacherFieldProps extends FieldBinding<string> {
  label: string;
  teachers: Member[];
}

/** Selects a teacher, or creates one who has no account yet. */
export function TeacherField({ teachers, ...field }: TeacherFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const options = teachers
    .filter(({ id, active }) => active || id === field.value)
    .map(({ id, display_name }) => ({
      value: id,
      label: display_name ?? t('common.formerMember'),
    }));

  return (
    <View className="-mb-3">
      {options.length > 0 ? (
        <SelectField options={options} {...field} />
      ) : (
        <PickerField
          label={field.label}
          error={field.error}
          valueLabel={undefined}
          icon="add"
          onPress={() => setIsCreating(true)}
        />
      )}
      <View className="items-start">
        <TextLink label={t('timetable.newTeacher.open')} onPress={() => setIsCreating(true)} />
      </View>
      {isCreating && (
        <NewTeacherSheet onCreate={field.onChange} onClose={() => setIsCreating(false)} />
      )}
    </View>
  );
}
