import type {
  ImportField,
  ImportRow,
  ImportRowStatus,
  ImportTable,
  RowCorrection,
} from '@/services/api/generated';

export type ImportKind = 'pupils' | 'staff' | 'timetable';
export type FieldTexts = RowCorrection['values'];

/** The part of a row that every import returns. */
export type PreviewRow = Pick<
  ImportRow,
  'sheet_name' | 'line_number' | 'status' | 'errors' | 'invalid_values'
>;

export interface ImportPreview {
  created_count: number;
  updated_count: number;
  table: ImportTable;
  rows: PreviewRow[];
}

export const IMPORT_FIELDS: ImportField[] = [
  'full_name',
  'last_name',
  'first_name',
  'gender',
  'birth_date',
  'parent_phone',
  'phone',
  'class_name',
  'registration_number',
  'group_name',
  'day',
  'hour',
  'subject',
  'teacher_name',
  'room',
];

export function countRows({ rows }: ImportPreview, status: ImportRowStatus): number {
  return rows.filter((row) => row.status === status).length;
}

export function isYear(text: string): boolean {
  return /^\d{4}$/.test(text);
}

export function getRowKey(row: Pick<RowCorrection, 'sheet_name' | 'line_number'>): string {
  return `${row.sheet_name ?? ''}:${row.line_number}`;
}

export function mergeCorrection(
  corrections: RowCorrection[],
  { sheet_name, line_number }: PreviewRow,
  values: FieldTexts,
): RowCorrection[] {
  const rowKey = getRowKey({ sheet_name, line_number });
  const previous = corrections.find((correction) => getRowKey(correction) === rowKey);
  return [
    ...corrections.filter((correction) => correction !== previous),
    { sheet_name, line_number, values: { ...previous?.values, ...values } },
  ];
}

/** Whether the file is one sheet, every column of which was recognized. */
export function isFullyRecognized(table: ImportTable): boolean {
  const usedHeaders = Object.values(table.columns).flat();
  return (
    table.missing_fields.length === 0 &&
    table.sheet_names.length + table.skipped_sheet_names.length <= 1 &&
    table.available_columns.every(({ header }) => usedHeaders.includes(header))
  );
}

/** A name is in one column or in two. While it is in neither, both choices are offered. */
export function listNameFields({ columns }: ImportTable): ImportField[] {
  if (columns.full_name) return ['full_name'];
  return columns.last_name && columns.first_name
    ? ['last_name', 'first_name']
    : ['last_name', 'first_name', 'full_name'];
}
