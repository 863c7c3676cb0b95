import { i18n } from '@/i18n';
import type { Pupil } from '@/services/api/generated';
import { formatRegisterName } from '@/utils/formatting/names';

import { markup } from './markup';
import { buildNumberColumn, type Column } from './sections';

/** null is an empty row, on which a teacher writes a new pupil's name. */
type ListedPupil = Pick<Pupil, 'first_name' | 'last_name' | 'gender'> | null;

function formatName(pupil: ListedPupil): string {
  return pupil ? formatRegisterName(pupil) : '';
}

/** The number, name and gender that start a register's row. */
export function buildPupilColumns<Row extends ListedPupil>(
  nameWidth: number,
  formatRemark: (pupil: Row) => string = () => '',
): Column<Row>[] {
  const { t } = i18n;
  return [
    buildNumberColumn(t('printing.registers.number'), 9, (_pupil, rowIndex) => rowIndex + 1),
    {
      label: t('printing.registers.pupil'),
      width: nameWidth,
      renderCell(pupil) {
        const remark = formatRemark(pupil);
        return markup`${formatName(pupil)}${remark && markup`<small>${remark}</small>`}`;
      },
      getWrappedTexts: (pupil) => [formatName(pupil), formatRemark(pupil)],
    },
    {
      label: t('printing.registers.gender'),
      width: 9,
      className: 'centered',
      renderCell: (pupil) => pupil?.gender,
    },
  ];
}
