/** The parts that documents share. Lengths are in millimetres. */

import { i18n } from '@/i18n';
import type { School } from '@/services/api/generated';
import { formatGap } from '@/utils/formatting/numbers';

import { type Markup, markup, type MarkupValue } from './markup';
import { type Block, estimateCellHeight, type Section } from './pagination';
import { HEADING_HEIGHT, METRIC_HEIGHT, SECTION_GAP } from './stylesheet';

const GAP_FLAG = '◆';
const HEADER_ROW_HEIGHT = 9.5;
const DEFAULT_ROW_HEIGHT = 6.5;

interface ColumnHeader {
  label: MarkupValue;
  width: number;
  className?: string;
}

export interface Column<Row> extends ColumnHeader {
  renderCell: (row: Row, rowIndex: number) => MarkupValue;
  /** The cell's paragraphs, if they can take more than one line. All but the first are small. */
  getWrappedTexts?: (row: Row) => string[];
}

interface TableOptions {
  heading?: string;
  className?: string;
  /** The cells of each row that precedes the column labels on every page. */
  extraHeaderRows?: Markup[];
  minRowHeight?: number;
}

export function formatFlaggedGap(gap: number | null, isFlagged: boolean): string {
  return isFlagged ? `${GAP_FLAG}\u00a0${formatGap(gap)}` : formatGap(gap);
}

export function formatGapNote(school: School): string {
  const explanation = i18n.t('analysis.classes.note', { count: school.gap_flag_pts });
  return `${GAP_FLAG} ${i18n.t('analysis.wideGap')}. ${explanation}`;
}

export function buildMetricSection(metrics: { label: string; value: string }[]): Section {
  const cards = metrics.map(
    ({ label, value }) => markup`<div class="metric"><b>${value}</b>${label}</div>`,
  );
  return {
    blocks: [{ height: METRIC_HEIGHT, content: markup`${cards}` }],
    frameHeight: SECTION_GAP,
    renderBlocks: (contents) => markup`<section class="metrics">${contents}</section>`,
  };
}

export function buildNameColumn<Row>(
  label: string,
  width: number,
  getTexts: (row: Row) => [name: string, ...details: string[]],
): Column<Row> {
  return {
    label,
    width,
    getWrappedTexts: getTexts,
    renderCell(row) {
      const [name, ...details] = getTexts(row);
      return markup`<b>${name}</b>${details.map((detail) => markup`<small>${detail}</small>`)}`;
    },
  };
}

export function buildNumberColumn<Row>(
  label: string,
  width: number,
  renderCell: Column<Row>['renderCell'],
): Column<Row> {
  return { label, width, className: 'number', renderCell };
}

export function buildGapColumn(
  width: number,
): Column<{ gender_gap: number | null; is_flagged: boolean }> {
  return buildNumberColumn(i18n.t('analysis.classes.gap'), width, ({ gender_gap, is_flagged }) => {
    const text = formatFlaggedGap(gender_gap, is_flagged);
    return is_flagged ? markup`<b>${text}</b>` : text;
  });
}

/** The content of each of rows is its cells. */
export function buildTableFromBlocks(
  columns: ColumnHeader[],
  rows: Block[],
  { heading, className, extraHeaderRows = [], minRowHeight = DEFAULT_ROW_HEIGHT }: TableOptions,
): Section {
  const renderRow = (cells: MarkupValue, height: number): Markup =>
    markup`<tr style="height: ${height}mm">${cells}</tr>`;
  const labels = columns.map(
    (column) => markup`<th class="${column.className}">${column.label}</th>`,
  );
  const headerRows = [...extraHeaderRows, labels].map((cells) =>
    renderRow(cells, HEADER_ROW_HEIGHT),
  );
  return {
    blocks: rows.map(({ height, content }) => ({
      height: Math.max(height, minRowHeight),
      content: renderRow(content, minRowHeight),
    })),
    frameHeight:
      SECTION_GAP + (heading ? HEADING_HEIGHT : 0) + headerRows.length * HEADER_ROW_HEIGHT,
    renderBlocks: (contents) => markup`
      <section>
        ${heading && markup`<h2>${heading}</h2>`}
        <table class="${className}">
          <colgroup>${columns.map(({ width }) => markup`<col style="width: ${width}mm">`)}</colgroup>
          <thead>${headerRows}</thead>
          <tbody>${contents}</tbody>
        </table>
      </section>`,
  };
}

export function buildTableSection<Row>(
  rows: Row[],
  columns: Column<NoInfer<Row>>[],
  options: TableOptions,
): Section {
  const blocks = rows.map((row, rowIndex) => ({
    height: Math.max(
      ...columns.map(({ width, getWrappedTexts }) => {
        const texts = getWrappedTexts?.(row) ?? [];
        return estimateCellHeight(width, texts.slice(0, 1), texts.slice(1));
      }),
    ),
    content: markup`${columns.map(
      ({ className, renderCell }) =>
        markup`<td class="${className}">${renderCell(row, rowIndex)}</td>`,
    )}`,
  }));
  return buildTableFromBlocks(columns, blocks, options);
}
