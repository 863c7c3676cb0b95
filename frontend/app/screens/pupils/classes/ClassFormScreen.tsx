import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { ClassFields } from '@/components/pupils/classes/ClassFields';
import {
  FormScreen,
  QueryBoundary,
  SelectField,
  SkeletonFields,
  StackScreen,
} from '@/components/ui';
import { useClassSummary } from '@/hooks/pupils/classes/useClasses';
import { type ClassFormOptions, useClassForm } from '@/hooks/pupils/classes/useClassForm';
import { useSchool } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { formatSchoolYear, getSchoolYear } from '@/utils/formatting/schoolYears';

function ClassForm(options: ClassFormOptions): ReactElement {
  const { t } = useTranslation();
  const classForm = useClassForm(options);
  const { country } = useSchool();
  const { year } = options.initialValues;
  const title = t(options.classId ? 'classes.form.editTitle' : 'classes.form.createTitle');
  return (
    <FormScreen title={title} form={classForm.form}>
      <ClassFields {...classForm} />
      <SelectField
        label={t('classes.form.year')}
        options={[year - 1, year, year + 1].map((value) => ({
          value,
          label: formatSchoolYear(value, country),
        }))}
        {...classForm.form.bindField('year')}
      />
    </FormScreen>
  );
}

function EditClassForm(props: { classId: string; onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const query = useClassSummary(props.classId);
  if (query.data) return <ClassForm {...props} initialValues={query.data} />;
  return (
    <StackScreen title={t('classes.form.editTitle')}>
      <QueryBoundary query={query} skeleton={<SkeletonFields fieldCount={3} />} />
    </StackScreen>
  );
}

export function ClassFormScreen({ navigation, route }: ScreenProps<'ClassForm'>): ReactElement {
  const year = getSchoolYear(useSchoolToday(), useSchool().country);
  return route.params?.classId ? (
    <EditClassForm classId={route.params.classId} onSaved={() => navigation.goBack()} />
  ) : (
    <ClassForm
      initialValues={{ name: '', level: '', year }}
      onSaved={({ id }) => navigation.replace('ClassDetail', { classId: id })}
    />
  );
}
