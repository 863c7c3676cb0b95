import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, type IconName, Text, type Tone } from '@/components/ui';
import { i18n } from '@/i18n';
import type { ImportRow, ImportRowStatus } from '@/services/api/generated';
import { formatImportField, IMPORT_FIELDS } from '@/utils/domain/importFields';
import { formatDate } from '@/utils/formatting/dates';
import { formatRegisterName } from '@/utils/formatting/names';
import { joinDetails } from '@/utils/formatting/text';

const STATUS_ICONS: Record<ImportRowStatus, { name: IconName; color: Tone }> = {
  valid: { name: 'checkmark-circle', color: 'success' },
  invalid: { name: 'alert-circle', color: 'danger' },
  duplicate: { name: 'copy', color: 'muted' },
};

/** Returns the row's errors, or what was read from a row that has none. */
function listDetailLines(row: ImportRow): string[] {
  if (row.status !== 'invalid' && row.gender && row.birth_date) {
    return [joinDetails(i18n.t(`common.gender.${row.gender}`), formatDate(row.birth_date, 'full'))];
  }
  return IMPORT_FIELDS.flatMap((field) => {
    const code = row.errors[field];
    const values = { field: formatImportField(field), value: row.invalid_values[field] };
    return code ? [i18n.t(`imports.rowErrors.${code}`, values)] : [];
  });
}

export function ImportRowCard({ row }: { row: ImportRow }): ReactElement {
  const isInvalid = row.status === 'invalid';
  return (
    <Card
      shape="row"
      outline={isInvalid ? 'danger' : 'default'}
      className="flex-row items-center gap-3"
    >
      <Text variant="caption" className="min-w-5">
        {row.line_number}
      </Text>
      <View className="-my-1 flex-1">
        <Text variant="row">{formatRegisterName(row).trim()}</Text>
        <Text variant="secondary" color={isInvalid ? 'danger' : 'muted'}>
          {listDetailLines(row).join('\n')}
        </Text>
      </View>
      <Icon {...STATUS_ICONS[row.status]} size={22} />
    </Card>
  );
}
