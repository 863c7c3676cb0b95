import { PALETTES } from '@/theme/tokens';

import { markup } from './markup';
import { CELL_PADDING, LINE_HEIGHT } from './pagination';

export const COLORS = PALETTES.light;

// In millimetres.
export const PAGE_MARGIN = 12;
export const SECTION_GAP = 5;
export const HEADING_HEIGHT = 7;
export const METRIC_HEIGHT = 20;

// iOS ignores @page margins and Android has no other kind, so a page has padding instead.
export const STYLESHEET = markup`
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { font: 9pt/${LINE_HEIGHT}mm Roboto, Helvetica, Arial, sans-serif; color: ${COLORS.foreground}; overflow-wrap: break-word; }
  svg { display: block; }
  small { display: block; font-size: 8pt; font-weight: normal; color: ${COLORS.muted}; }

  .page { position: relative; padding: ${PAGE_MARGIN}mm ${PAGE_MARGIN}mm 0; }
  .page + .page { page-break-before: always; }
  header { display: flex; align-items: center; padding-bottom: 2.5mm; border-bottom: 0.5mm solid ${COLORS.primary}; }
  header div { flex: 1; min-width: 0; }
  header p { margin-top: 1mm; }
  h1 { font-size: 16pt; line-height: 7mm; }
  h1 span { margin-left: 2mm; font-size: 11pt; font-weight: normal; line-height: 1; }
  h2 { height: ${HEADING_HEIGHT}mm; font-size: 11pt; line-height: 5mm; }
  footer { position: absolute; right: ${PAGE_MARGIN}mm; bottom: 0; left: ${PAGE_MARGIN}mm; font-size: 8pt; }
  footer div { display: flex; justify-content: space-between; margin-top: 1mm; color: ${COLORS.muted}; }
  section { padding-top: ${SECTION_GAP}mm; }

  .metrics { display: flex; }
  .metric { flex: 1; height: ${METRIC_HEIGHT}mm; padding: 3mm 4mm; border: 0.25mm solid ${COLORS.muted}; border-radius: 4mm; }
  .metric + .metric { margin-left: 4mm; }
  .metric b { display: block; font-size: 18pt; line-height: 9mm; }

  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  th, td { padding: ${CELL_PADDING.vertical}mm ${CELL_PADDING.horizontal}mm; border-bottom: 0.2mm solid ${PALETTES.dark.muted}; text-align: left; }
  th { font-size: 8pt; background: ${COLORS.control}; }
  .grid th, .grid td { border: 0.2mm solid ${COLORS.muted}; }
  .number { text-align: right; font-variant-numeric: tabular-nums; }
  td.number { white-space: nowrap; }
  .centered { padding-right: 0; padding-left: 0; text-align: center; }
  .shaded { background: ${COLORS.control}; }
`;
