import { i18n } from '@/i18n';
import type { FollowUpPriority, School } from '@/services/api/generated';
import { formatPhone } from '@/utils/domain/phones';
import { describeReasons } from '@/utils/formatting/cases';
import { formatDate } from '@/utils/formatting/dates';
import { formatFullName } from '@/utils/formatting/names';
import { MISSING_VALUE } from '@/utils/formatting/numbers';

import { buildDocument, type HtmlDocument } from './document';
import { buildNameColumn, buildTableSection, type Column } from './sections';

interface CallListData {
  school: School;
  items: FollowUpPriority[];
  today: string;
  updatedAt: number;
}

function buildTextColumn(
  label: string,
  width: number,
  listTexts: (item: FollowUpPriority) => (string | null | undefined)[],
): Column<FollowUpPriority> {
  return buildNameColumn(label, width, (item) => {
    const [firstText = MISSING_VALUE, ...otherTexts] = listTexts(item).flatMap(
      (text) => text ?? [],
    );
    return [firstText, ...otherTexts];
  });
}

/** Anyone can read a printed page, so it holds no note, cause or next step. */
export function buildCallListDocument(data: CallListData): HtmlDocument {
  const { t } = i18n;
  const { school, items, today, updatedAt } = data;
  const columns: Column<FollowUpPriority>[] = [
    buildTextColumn(t('cases.callList.pupil'), 30, ({ pupil }) => [
      formatFullName(pupil),
      pupil.class_name,
    ]),
    buildTextColumn(t('cases.callList.reason'), 68, describeReasons),
    buildTextColumn(t('cases.callList.phone'), 33, ({ parent_contacts }) =>
      (parent_contacts ?? []).flatMap(({ phone, name }) => [formatPhone(phone), name]),
    ),
    buildTextColumn(t('cases.assignee.title'), 24, (item) => [item.case?.assignee_name]),
    { label: t('cases.callList.result'), width: 31, renderCell: () => null },
  ];
  return buildDocument({
    title: t('cases.callList.title'),
    subject: school.name,
    period: formatDate(today, 'full'),
    details: t('common.pupilCount', { count: items.length }),
    orientation: 'portrait',
    updatedAt,
    sections: [buildTableSection(items, columns, { minRowHeight: 14 })],
    note: t('cases.callList.note'),
  });
}
