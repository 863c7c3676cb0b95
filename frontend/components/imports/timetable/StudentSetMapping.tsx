import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, RowGroup, SectionHeader, TextField } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import type { ImportedStudentSet } from '@/services/api/generated';
import limits from '@/services/api/generated/limits.json';
import { object, string } from '@/utils/domain/validation';
import { joinDetails } from '@/utils/formatting/text';

import { MappingRow } from './MappingRow';

interface SetTarget {
  /** Separated by commas. */
  classNames: string;
  groupName: string;
}

const validationSchema = object({ groupName: string().max(limits.max_name_length) });

function getSetTarget(studentSets: ImportedStudentSet[], name: string): SetTarget {
  const entries = studentSets.filter((entry) => entry.name === name);
  return {
    classNames: entries.map(({ class_name }) => class_name).join(', '),
    groupName: entries[0]?.group_name ?? '',
  };
}

function buildEntries(name: string, { classNames, groupName }: SetTarget): ImportedStudentSet[] {
  const entries = classNames
    .split(',')
    .filter((className) => className.trim())
    .map((className) => ({
      name,
      class_name: className.trim(),
      group_name: groupName.trim() || null,
    }));
  return entries.length > 0 ? entries : [{ name, class_name: null, group_name: null }];
}

interface StudentSetSheetProps {
  name: string;
  target: SetTarget;
  onSubmit: (target: SetTarget) => void;
  onClose: () => void;
}

function StudentSetSheet({ name, target, onSubmit, onClose }: StudentSetSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm<SetTarget>({
    initialValues: target,
    validationSchema,
    async onSubmit(values) {
      onSubmit(values);
      onClose();
    },
  });
  return (
    <FormSheet
      title={name}
      form={form}
      submitLabel={t('imports.correction.submit')}
      onClose={onClose}
    >
      <TextField
        label={t('imports.fields.class_name')}
        hint={t('imports.timetable.classHint')}
        {...form.bindField('classNames')}
      />
      <TextField
        label={t('imports.fields.group_name')}
        isOptional
        hint={t('imports.timetable.groupHint')}
        onSubmit={form.submit}
        {...form.bindField('groupName')}
      />
    </FormSheet>
  );
}

interface StudentSetMappingProps {
  studentSets: ImportedStudentSet[];
  onChange: (studentSets: ImportedStudentSet[]) => void;
}

export function StudentSetMapping({ studentSets, onChange }: StudentSetMappingProps): ReactElement {
  const { t } = useTranslation();
  const [openName, setOpenName] = useState<string>();
  const names = [...new Set(studentSets.map(({ name }) => name))].sort();
  return (
    <>
      <SectionHeader title={t('imports.timetable.studentSets')} />
      <RowGroup>
        {names.map((name) => {
          const { classNames, groupName } = getSetTarget(studentSets, name);
          const groupLabel = groupName && t('imports.timetable.group', { name: groupName });
          return (
            <MappingRow
              key={name}
              text={name}
              value={joinDetails(classNames, groupLabel) || undefined}
              prompt={t('imports.timetable.notImported')}
              onPress={() => setOpenName(name)}
            />
          );
        })}
      </RowGroup>
      {openName !== undefined && (
        <StudentSetSheet
          name={openName}
          target={getSetTarget(studentSets, openName)}
          onSubmit={(target) =>
            onChange([
              ...studentSets.filter(({ name }) => name !== openName),
              ...buildEntries(openName, target),
            ])
          }
          onClose={() => setOpenName(undefined)}
        />
      )}
    </>
  );
}
