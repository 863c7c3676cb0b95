import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NewTeacherSheet } from '@/components/members/NewTeacherSheet';
import { QueryBoundary, SelectField, SkeletonFields, TextLink } from '@/components/ui';
import { useJoinAsTeacher } from '@/hooks/members/useJoinAsTeacher';
import type { FieldBinding } from '@/hooks/useForm';
import { useAccount, useMembership } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getMemberListOptions } from '@/services/queries/members';
import { hasPermission } from '@/utils/domain/permissions';

interface TeacherFieldProps extends FieldBinding<string> {
  label: string;
  excludedIds?: (string | null)[];
}

/** Selects a teacher or the admin, or creates a teacher who has no account yet. */
export function TeacherField({ excludedIds, onChange, ...field }: TeacherFieldProps): ReactElement {
  const { t } = useTranslation();
  const admin = useMembership();
  const query = useScreenQuery(
    getMemberListOptions({ school_id: admin.school_id, role: 'teacher' }),
  );
  const teachers = (query.data ?? []).filter(({ id }) => !excludedIds?.includes(id));
  const hasTeacherRole = useAccount().memberships.some(
    (membership) =>
      hasPermission(membership, 'teachLessons') && membership.school_id === admin.school_id,
  );
  const joinAsTeacher = useJoinAsTeacher();
  const [isCreating, setIsCreating] = useState(false);
  const options = [
    ...teachers.filter(({ id, active }) => active || id === field.value),
    ...(hasTeacherRole || joinAsTeacher.isPending ? [] : [admin]),
  ].map(({ id, display_name }) => ({
    value: id,
    label: display_name ?? t('common.formerMember'),
    description: id === admin.id ? t('timetable.form.selfDescription') : undefined,
  }));

  function selectMember(memberId: string): void {
    if (memberId !== admin.id) onChange(memberId);
    else joinAsTeacher.mutate(undefined, { onSuccess: ({ id }) => onChange(id) });
  }

  if (!query.data) {
    return <QueryBoundary isInline query={query} skeleton={<SkeletonFields fieldCount={1} />} />;
  }
  return (
    <View className="-mb-3">
      <SelectField options={options} {...field} onChange={selectMember} />
      <View className="items-start">
        <TextLink label={t('timetable.newTeacher.open')} onPress={() => setIsCreating(true)} />
      </View>
      {isCreating && (
        <NewTeacherSheet
          purpose="timetable"
          onCreated={({ id }) => onChange(id)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </View>
  );
}
