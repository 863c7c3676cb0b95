import { i18n } from '@/i18n';
import type { School, TimetableSlot } from '@/services/api/generated';
import { SCHOOL_WEEKDAYS } from '@/utils/domain/dates';
import { formatTimeRange, formatWeekday } from '@/utils/formatting/dates';
import { formatRoom, formatSubject, formatTeacherName } from '@/utils/formatting/rolls';
import { joinDetails } from '@/utils/formatting/text';
import { formatWeeklyHours } from '@/utils/formatting/timetableLabels';

import { buildDocument, type HtmlDocument } from './document';
import { markup } from './markup';
import { type Block, estimateCellHeight } from './pagination';
import { buildTableFromBlocks } from './sections';
import { COLORS } from './stylesheet';

// In millimetres.
const TIME_COLUMN_WIDTH = 14;
const DAY_COLUMN_WIDTH = 43;
const GRID_HEIGHT = 130;
const MAX_ROW_HEIGHT = 26;

const STYLES = markup`
  .grid .lesson { background: ${COLORS.page}; text-align: center; }
  .grid .lesson div + div { border-top: 0.2mm dotted; }
  .grid .continued { border-top-style: hidden; }
`;

export interface TimetableDocumentData {
  school: School;
  /** Those of one class or of one teacher. */
  slots: TimetableSlot[];
  owner: 'class' | 'teacher';
  updatedAt: number;
}

type TimeRange = Pick<TimetableSlot, 'start' | 'end'>;

function coversRange(slot: TimetableSlot, range: TimeRange): boolean {
  return slot.start <= range.start && range.end <= slot.end;
}

/** The ranges between consecutive start and end times that have a lesson on some day. */
function listTimeRanges(slots: TimetableSlot[]): TimeRange[] {
  const times = [...new Set(slots.flatMap(({ start, end }) => [start, end]))].sort();
  return times
    .flatMap((start, index) => {
      const end = times[index + 1];
      return end ? [{ start, end }] : [];
    })
    .filter((range) => slots.some((slot) => coversRange(slot, range)));
}

export function getTimetableOwnerName({ slots: [slot], owner }: TimetableDocumentData): string {
  if (!slot) return '';
  return owner === 'class' ? slot.class_name : formatTeacherName(slot);
}

function buildLesson(
  slot: TimetableSlot,
  owner: TimetableDocumentData['owner'],
  range: TimeRange,
): Block {
  const title = owner === 'class' ? formatSubject(slot) : slot.class_name;
  const subtitle = owner === 'class' ? formatTeacherName(slot) : formatSubject(slot);
  const details = joinDetails(
    (slot.start < range.start || slot.end > range.end) && formatTimeRange(slot),
    slot.room && formatRoom(slot.room),
  );
  return {
    height: estimateCellHeight(DAY_COLUMN_WIDTH, [title, subtitle], [details]),
    content: markup`<div><b>${title}</b><p>${subtitle}</p><small>${details}</small></div>`,
  };
}

function buildCell(
  { slots, owner }: TimetableDocumentData,
  weekday: number,
  range: TimeRange,
): Block {
  const cellSlots = slots.filter((slot) => slot.weekday === weekday && coversRange(slot, range));
  if (cellSlots.length === 0) return { height: 0, content: markup`<td></td>` };
  if (cellSlots.every(({ start }) => start < range.start)) {
    const label = i18n.t('printing.timetable.continued');
    return {
      height: 0,
      content: markup`<td class="lesson continued"><small>${label}</small></td>`,
    };
  }

  const lessons = cellSlots.map((slot) => buildLesson(slot, owner, range));
  return {
    height: lessons.reduce((total, { height }) => total + height, 0),
    content: markup`<td class="lesson">${lessons.map(({ content }) => content)}</td>`,
  };
}

function buildRow(data: TimetableDocumentData, range: TimeRange): Block {
  const timeCell = {
    height: estimateCellHeight(TIME_COLUMN_WIDTH, [range.start], [range.end]),
    content: markup`<td class="centered"><b>${range.start}</b><small>${range.end}</small></td>`,
  };
  const cells = [timeCell, ...SCHOOL_WEEKDAYS.map((weekday) => buildCell(data, weekday, range))];
  return {
    height: Math.max(...cells.map(({ height }) => height)),
    content: markup`${cells.map(({ content }) => content)}`,
  };
}

export function buildTimetableDocument(data: TimetableDocumentData): HtmlDocument {
  const columns = [
    { label: '', width: TIME_COLUMN_WIDTH },
    ...SCHOOL_WEEKDAYS.map((weekday) => ({
      label: formatWeekday(weekday, 'long'),
      width: DAY_COLUMN_WIDTH,
      className: 'centered',
    })),
  ];
  const rows = listTimeRanges(data.slots).map((range) => buildRow(data, range));
  const minRowHeight = Math.min(MAX_ROW_HEIGHT, Math.floor(GRID_HEIGHT / rows.length));
  return buildDocument({
    title: i18n.t('timetable.title'),
    subject: getTimetableOwnerName(data),
    details: joinDetails(data.school.name, formatWeeklyHours(data.slots)),
    orientation: 'landscape',
    updatedAt: data.updatedAt,
    sections: [buildTableFromBlocks(columns, rows, { className: 'grid', minRowHeight })],
    styles: STYLES,
  });
}
