import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { ExcuseNoteField } from '@/components/excuses/ExcuseNoteField';
import { ExcuseScopeFields } from '@/components/excuses/ExcuseScopeFields';
import { FormScreen, Notice, QueryBoundary, SkeletonFields, StackScreen } from '@/components/ui';
import { useExcuseForm } from '@/hooks/excuses/useExcuseForm';
import { usePupil } from '@/hooks/pupils/usePupil';
import { usePermissions } from '@/hooks/usePermissions';
import { formatFullName } from '@/utils/formatting/names';
import { joinDetails } from '@/utils/formatting/text';

export function ExcuseFormScreen({ navigation, route }: ScreenProps<'ExcuseForm'>): ReactElement {
  const { t } = useTranslation();
  const authorRole = usePermissions().can('excuseAbsence') ? 'admin' : 'parent';
  const query = usePupil(route.params.pupilId);
  const form = useExcuseForm({
    ...route.params,
    authorRole,
    onSaved() {
      // The user can leave while the request is in progress.
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const title = t(`excuses.form.${authorRole}.title`);

  if (!query.data) {
    return (
      <StackScreen title={title}>
        <QueryBoundary query={query} skeleton={<SkeletonFields fieldCount={3} />} />
      </StackScreen>
    );
  }
  return (
    <FormScreen
      title={title}
      subtitle={joinDetails(formatFullName(query.data), query.data.class_name)}
      form={form}
      submitLabel={t(`excuses.form.${authorRole}.submit`)}
    >
      <ExcuseScopeFields pupil={query.data} form={form} />
      <ExcuseNoteField authorRole={authorRole} {...form.bindField('note')} />
      {authorRole === 'parent' && (
        <Notice icon="information-circle" message={t('excuses.form.parentNotice')} />
      )}
    </FormScreen>
  );
}
