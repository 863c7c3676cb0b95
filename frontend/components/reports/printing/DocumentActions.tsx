import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { IconCircle, type IconName, ListRow, Sheet } from '@/components/ui';
import { type DocumentTask, useDocumentTask } from '@/hooks/reports/printing/useDocumentTask';
import { usePalette } from '@/hooks/useTheme';
import { type ExportScope, shareAttendanceExport } from '@/services/csvExports';
import { getDeviceServices } from '@/services/device/deviceServices';
import type { HtmlDocument } from '@/utils/documents/document';
import { formatNumber } from '@/utils/formatting/numbers';

const BYTES_PER_MEGABYTE = 1_000_000;
const CSV_EXPORTS = [
  { granularity: 'pupil', icon: 'grid' },
  { granularity: 'record', icon: 'list' },
] as const;

interface DocumentAction {
  icon: IconName;
  label: string;
  hint: string;
  task: DocumentTask;
}

interface DocumentActionsProps {
  buildDocument: () => HtmlDocument;
  /** Adds the CSV exports. */
  exportScope?: ExportScope;
  extraAction?: DocumentAction;
  onClose: () => void;
}

export function DocumentActions({
  buildDocument,
  exportScope,
  extraAction,
  onClose,
}: DocumentActionsProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { runningTask, runTask } = useDocumentTask(onClose);
  const { sharing } = getDeviceServices();

  function renderAction(id: string, { icon, label, hint, task }: DocumentAction): ReactElement {
    const isRunning = runningTask?.id === id;
    const megabytes = isRunning ? runningTask.byteCount / BYTES_PER_MEGABYTE : 0;
    return (
      <ListRow
        key={id}
        title={label}
        subtitle={
          megabytes > 0 ? t('printing.csv.progress', { size: formatNumber(megabytes, 1) }) : hint
        }
        leading={<IconCircle name={icon} tone="accent" />}
        trailing={
          isRunning && <ActivityIndicator color={palette.accent} aria-label={t('common.loading')} />
        }
        onPress={() => void runTask(id, task)}
      />
    );
  }

  return (
    <View>
      {renderAction('print', {
        icon: 'print',
        label: t('printing.print'),
        hint: t('printing.printHint'),
        task: () => sharing.printDocument(buildDocument()),
      })}
      {renderAction('pdf', {
        icon: 'share',
        label: t('printing.sharePdf'),
        hint: t('printing.sharePdfHint'),
        task: () => sharing.sharePdf(buildDocument()),
      })}
      {exportScope &&
        CSV_EXPORTS.map(({ granularity, icon }) =>
          renderAction(granularity, {
            icon,
            label: t(`printing.csv.${granularity}.label`),
            hint: t(`printing.csv.${granularity}.hint`),
            task: (options) => shareAttendanceExport(exportScope, granularity, options),
          }),
        )}
      {extraAction && renderAction('extra', extraAction)}
    </View>
  );
}

export function DocumentSheet({
  title,
  subtitle,
  ...actionProps
}: DocumentActionsProps & { title: string; subtitle?: string }): ReactElement {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={actionProps.onClose}>
      <DocumentActions {...actionProps} />
    </Sheet>
  );
}
