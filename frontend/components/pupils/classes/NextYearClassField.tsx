import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormSheet,
  PickerField,
  QueryBoundary,
  SelectField,
  SkeletonFields,
} from '@/components/ui';
import { useClasses } from '@/hooks/pupils/classes/useClasses';
import { type ClassValues, useClassForm } from '@/hooks/pupils/classes/useClassForm';
import { useClassOptions } from '@/hooks/pupils/classes/useClassOptions';
import type { FieldBinding } from '@/hooks/useForm';
import { useSchool } from '@/hooks/useMembership';
import { formatSchoolYear } from '@/utils/formatting/schoolYears';

import { ClassFields } from './ClassFields';

const CREATE_OPTION_VALUE = 'create';

interface CreateClassSheetProps {
  initialValues: ClassValues;
  onCreated: (classId: string) => void;
  onClose: () => void;
}

function CreateClassSheet({
  initialValues,
  onCreated,
  onClose,
}: CreateClassSheetProps): ReactElement {
  const { t } = useTranslation();
  const { country } = useSchool();
  const classForm = useClassForm({
    initialValues,
    onSaved({ id }) {
      onCreated(id);
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('classes.form.createTitle')}
      subtitle={formatSchoolYear(initialValues.year, country)}
      form={classForm.form}
      onClose={onClose}
    >
      <ClassFields {...classForm} />
    </FormSheet>
  );
}

interface NextYearClassFieldProps extends FieldBinding<string> {
  label: string;
  /** Prefills a class created from this field. No class of an earlier year is offered. */
  newClassValues: ClassValues;
}

export function NextYearClassField({
  newClassValues,
  value,
  onChange,
  ...fieldProps
}: NextYearClassFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const schoolId = useSchool().id;
  const classes = useClasses(schoolId);
  const options = useClassOptions(schoolId, newClassValues.year);
  const createOption = { value: CREATE_OPTION_VALUE, label: t('classes.newYear.createClass') };

  if (!classes.data) {
    return <QueryBoundary isInline query={classes} skeleton={<SkeletonFields fieldCount={1} />} />;
  }
  return (
    <>
      {options.length === 0 ? (
        <PickerField
          {...fieldProps}
          valueLabel={createOption.label}
          icon="add"
          onPress={() => setIsCreating(true)}
        />
      ) : (
        <SelectField
          {...fieldProps}
          options={[createOption, ...options]}
          value={value}
          onChange={(classId) =>
            classId === CREATE_OPTION_VALUE ? setIsCreating(true) : onChange(classId)
          }
        />
      )}
      {isCreating && (
        <CreateClassSheet
          initialValues={newClassValues}
          onCreated={onChange}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
