import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, RowGroup, Text } from '@/components/ui';
import type { TimetableImport } from '@/services/api/generated';
import { countRows } from '@/utils/domain/imports';
import { formatShortList } from '@/utils/formatting/text';

function describeNames(names: string[]): { count: number; names: string } {
  return { count: names.length, names: formatShortList(names) };
}

/** What saving does besides adding lessons. */
export function TimetableSummary({ preview }: { preview: TimetableImport }): ReactElement {
  const { t } = useTranslation();
  const combinedSlots = preview.slots.filter(({ is_combined }) => is_combined);
  const combinedSubjects = [...new Set(combinedSlots.map(({ subject }) => subject))];
  const facts = [
    ['imports.newClasses', describeNames(preview.new_class_names)],
    ['imports.timetable.newTeachers', describeNames(preview.new_teacher_names)],
    ['imports.timetable.newGroups', describeNames(preview.new_group_names)],
    [
      'imports.timetable.combined',
      { ...describeNames(combinedSubjects), count: combinedSlots.length },
    ],
    ['imports.timetable.coTaught', { count: preview.co_taught_count }],
    ['imports.timetable.skipped', { count: countRows(preview, 'skipped') }],
  ] as const;
  const lines = facts.filter(([, { count }]) => count > 0).map(([key, values]) => t(key, values));

  return (
    <>
      {lines.length > 0 && (
        <RowGroup>
          {lines.map((line) => (
            <Text key={line} variant="secondary" color="foreground" className="py-2.5">
              {line}
            </Text>
          ))}
        </RowGroup>
      )}
      {preview.removed_count > 0 && (
        <Notice
          icon="warning"
          tone="warning"
          message={t('imports.timetable.removed', { count: preview.removed_count })}
        />
      )}
    </>
  );
}
