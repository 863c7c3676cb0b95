import { i18n } from '@/i18n';
import type { ImportField } from '@/services/api/generated';

export const IMPORT_FIELDS: ImportField[] = [
  'last_name',
  'first_name',
  'gender',
  'birth_date',
  'parent_phone',
];

const LABEL_KEYS = {
  last_name: 'pupils.form.lastName',
  first_name: 'pupils.form.firstName',
  gender: 'pupils.form.gender',
  birth_date: 'pupils.form.birthDate',
  parent_phone: 'pupils.form.parentPhone',
} as const;

/** The label is also a column header that the server recognizes. */
export function formatImportField(field: ImportField): string {
  return i18n.t(LABEL_KEYS[field]);
}
