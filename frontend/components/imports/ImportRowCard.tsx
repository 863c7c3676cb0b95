import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, type IconName, Text, type Tone } from '@/components/ui';
import type { ImportRowStatus } from '@/services/api/generated';
import { IMPORT_FIELDS, type PreviewRow } from '@/utils/domain/imports';
import { formatRowError } from '@/utils/formatting/imports';

const STATUS_ICONS: Record<ImportRowStatus, { name: IconName; color: Tone }> = {
  valid: { name: 'checkmark-circle', color: 'success' },
  update: { name: 'sync-circle', color: 'info' },
  invalid: { name: 'create', color: 'danger' },
  duplicate: { name: 'copy', color: 'muted' },
  skipped: { name: 'remove-circle', color: 'muted' },
};

interface ImportRowCardProps {
  row: PreviewRow;
  title: string;
  details: string[];
  onPress: () => void;
}

export function ImportRowCard({ row, title, details, onPress }: ImportRowCardProps): ReactElement {
  const { t } = useTranslation();
  const errors = IMPORT_FIELDS.flatMap((field) => formatRowError(row, field) ?? []);
  const isInvalid = errors.length > 0;
  return (
    <Card
      shape="row"
      outline={isInvalid ? 'danger' : 'default'}
      className="flex-row items-center gap-3"
      onPress={onPress}
    >
      <Text variant="caption" className="min-w-5">
        {row.line_number}
      </Text>
      <View className="-my-1 flex-1">
        <Text variant="row">{title}</Text>
        {isInvalid && (
          <Text variant="secondary" color="danger">
            {errors.join('\n')}
          </Text>
        )}
        {details.length > 0 && <Text variant="secondary">{details.join('\n')}</Text>}
        {isInvalid && row.sheet_name ? (
          <Text variant="secondary">{t('imports.sheets', { count: 1, name: row.sheet_name })}</Text>
        ) : null}
      </View>
      <Icon {...STATUS_ICONS[row.status]} size={22} />
    </Card>
  );
}
