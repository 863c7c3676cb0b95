/** Lays sections out on A4 pages, each with a header and a footer. Lengths are in millimetres. */

import dayjs from 'dayjs';

import { i18n } from '@/i18n';
import { LOGO } from '@/theme/logo';
import { ISO_DATE_FORMAT } from '@/utils/domain/dates';
import { formatDate } from '@/utils/formatting/dates';
import { joinDetails } from '@/utils/formatting/text';

import { type Markup, markup, type MarkupValue } from './markup';
import { estimateCellHeight, paginateSections, type Section } from './pagination';
import { PAGE_MARGIN, STYLESHEET } from './stylesheet';

// The bottom margin is left out, so that rounding in a print engine cannot add a blank page.
const PAGE_SIZES = {
  portrait: { width: 210, height: 287 },
  landscape: { width: 297, height: 200 },
};
const TITLE_HEIGHT = 10;
const FOOTER_HEIGHT = 8;
const NOTE_HEIGHT = 8;
const LOGO_SIZE = 11;
// File systems limit a name to 255 bytes.
const MAX_FILE_SUBJECT_LENGTH = 40;

export interface HtmlDocument {
  /** Without an extension. */
  fileName: string;
  html: string;
  orientation: keyof typeof PAGE_SIZES;
}

interface DocumentContent {
  title: string;
  /** The school, class or teacher that the document describes. */
  subject: string;
  period?: string;
  details?: string;
  orientation: HtmlDocument['orientation'];
  /** When the phone received the data. */
  updatedAt: number;
  sections: Section[];
  /** At most two lines, at the bottom of every page. */
  note?: MarkupValue;
  styles?: Markup;
}

export function buildFileName(title: string, subject: string, period?: string): string {
  const shortSubject = [...subject].slice(0, MAX_FILE_SUBJECT_LENGTH).join('');
  return [title, shortSubject, period].filter(Boolean).join(' - ');
}

function renderLogo(): Markup {
  const { viewBox, tile, head, arm, hand } = LOGO;
  return markup`
    <svg width="${LOGO_SIZE}mm" height="${LOGO_SIZE}mm" viewBox="${viewBox}" aria-hidden="true">
      <rect width="${tile.width}" height="${tile.height}" rx="${tile.rx}" fill="${tile.fill}"/>
      <circle cx="${head.cx}" cy="${head.cy}" r="${head.r}" fill="${head.fill}"/>
      <path d="${arm.d}" fill="none" stroke="${arm.stroke}" stroke-width="${arm.strokeWidth}" stroke-linecap="round"/>
      <circle cx="${hand.cx}" cy="${hand.cy}" r="${hand.r}" fill="${hand.fill}"/>
    </svg>`;
}

function formatDataTime(timestamp: number): string {
  const time = dayjs(timestamp);
  const date = formatDate(time.format(ISO_DATE_FORMAT), 'full');
  return i18n.t('printing.dataTime', { date, time: time.format('HH:mm') });
}

interface HtmlContent extends Omit<HtmlDocument, 'html'> {
  /** By default, the app's. */
  language?: string;
  styles?: Markup;
  body: Markup;
}

export function buildHtmlDocument(content: HtmlContent): HtmlDocument {
  const { fileName, orientation, language = i18n.language, styles, body } = content;
  const { source } = markup`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <title>${fileName}</title>
        <style>@page { size: A4 ${orientation}; margin: 0; } ${STYLESHEET} ${styles}</style>
      </head>
      <body>${body}</body>
    </html>`;
  return { fileName, html: source, orientation };
}

export function buildDocument(content: DocumentContent): HtmlDocument {
  const { title, subject, period, details, orientation, note } = content;
  const { width, height } = PAGE_SIZES[orientation];
  const headerHeight =
    TITLE_HEIGHT +
    estimateCellHeight(width - 2 * PAGE_MARGIN - LOGO_SIZE, [joinDetails(subject, details)]);
  const footerHeight = FOOTER_HEIGHT + (note ? NOTE_HEIGHT : 0);
  const pages = paginateSections(
    content.sections,
    height - PAGE_MARGIN - headerHeight - footerHeight,
  );
  const fileName = buildFileName(title, subject, period);

  const renderPage = (sections: Markup[], index: number): Markup => markup`
    <div class="page" style="width: ${width}mm; min-height: ${height}mm; padding-bottom: ${footerHeight}mm">
      <header>
        <div>
          <h1>${title} <span>${period}</span></h1>
          <p><b>${subject}</b>${details && ` · ${details}`}</p>
        </div>
        ${renderLogo()}
      </header>
      ${sections}
      <footer>
        ${note}
        <div>
          <span>Nipo · ${formatDataTime(content.updatedAt)}</span>
          <span>${i18n.t('printing.pageNumber', { page: index + 1, total: pages.length })}</span>
        </div>
      </footer>
    </div>`;

  const body = markup`${pages.map(renderPage)}`;
  return buildHtmlDocument({ fileName, orientation, styles: content.styles, body });
}
