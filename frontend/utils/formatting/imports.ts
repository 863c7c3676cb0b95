import { i18n } from '@/i18n';
import type {
  ImportedLesson,
  ImportField,
  ImportRow,
  TimetableRow,
} from '@/services/api/generated';
import {
  type FieldTexts,
  IMPORT_FIELDS,
  type ImportKind,
  type ImportPreview,
  isYear,
  type PreviewRow,
} from '@/utils/domain/imports';
import { formatPhone } from '@/utils/domain/phones';

import { formatDate, formatTimeRange, formatWeekday } from './dates';
import { joinDetails, preventLineBreaks } from './text';

export function formatImportResult(kind: ImportKind, result: ImportPreview): string {
  const { created_count, updated_count } = result;
  const summary = joinDetails(
    created_count > 0 && i18n.t(`imports.${kind}.done`, { count: created_count }),
    updated_count > 0 && i18n.t('imports.updatesSaved', { count: updated_count }),
  );
  return summary || i18n.t('imports.saved');
}

export function formatRowError(row: PreviewRow, field: ImportField): string | undefined {
  const code = row.errors[field];
  const values = { field: i18n.t(`imports.fields.${field}`), value: row.invalid_values[field] };
  return code && i18n.t(`imports.rowErrors.${code}`, values);
}

export function formatChange(field: ImportField, previous: string, next: string): string {
  const values = { field: i18n.t(`imports.fields.${field}`), previous, next };
  return i18n.t(previous ? 'imports.changedValue' : 'imports.addedValue', values);
}

export function formatBirthDate(row: ImportRow): string {
  return row.birth_date ? formatPupilValue('birth_date', getPupilTexts(row).birth_date) : '';
}

export function getPupilTexts(row: ImportRow): FieldTexts {
  return {
    last_name: row.last_name,
    first_name: row.first_name,
    gender: row.gender ?? '',
    birth_date:
      (row.is_birth_date_approximate ? row.birth_date?.slice(0, 4) : row.birth_date) ?? '',
    parent_phone: row.invalid_values.parent_phone ?? formatPhone(row.parent_phone ?? ''),
    class_name: row.class_name,
    registration_number: row.registration_number ?? '',
  };
}

function formatPupilValue(field: ImportField, value = ''): string {
  if (field === 'gender' && (value === 'F' || value === 'M')) {
    return i18n.t(`common.gender.${value}`);
  }
  if (field === 'birth_date' && !isYear(value)) return formatDate(value, 'full');
  return field === 'parent_phone' ? formatPhone(value) : value;
}

/** Returns the changes of an update, and otherwise what was read from the row. */
export function listPupilDetails(row: ImportRow): string[] {
  if (row.status === 'update') {
    const texts = getPupilTexts(row);
    return IMPORT_FIELDS.filter((field) => field in row.previous_values).map((field) =>
      formatChange(
        field,
        formatPupilValue(field, row.previous_values[field]),
        formatPupilValue(field, texts[field]),
      ),
    );
  }
  if (row.status === 'invalid') return [];
  const { existing_pupil: pupil } = row;
  const className = pupil
    ? i18n.t(`imports.pupils.${pupil.withdrawn ? 'withdrawnFrom' : 'alreadyIn'}`, {
        className: pupil.class_name,
      })
    : row.class_name;
  return [
    joinDetails(row.gender && i18n.t(`common.gender.${row.gender}`), formatBirthDate(row)),
    joinDetails(
      className,
      row.registration_number,
      preventLineBreaks(formatPhone(row.parent_phone ?? '')),
    ),
  ];
}

export function formatImportedLesson(lesson: ImportedLesson): string {
  return joinDetails(
    lesson.subject,
    lesson.class_name,
    lesson.group_name,
    `${formatWeekday(lesson.weekday, 'long')} ${formatTimeRange(lesson)}`,
    lesson.teacher_name,
  );
}

export function describeTimetableRow(row: TimetableRow): { title: string; details: string[] } {
  const details = [joinDetails(`${row.day} ${row.hour}`.trim(), row.teacher_name, row.room)];
  if (row.conflicting_lesson) {
    const lesson = formatImportedLesson(row.conflicting_lesson);
    details.push(i18n.t('imports.timetable.conflictingLesson', { lesson }));
  }
  return { title: joinDetails(row.subject, row.class_name, row.group_name), details };
}
