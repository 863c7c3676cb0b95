/**
 * Splits a document into pages, because iOS does not repeat a table's header by itself.
 * Lengths are in millimetres.
 */

import type { Markup } from './markup';

export const LINE_HEIGHT = 3.8;
export const CELL_PADDING = { horizontal: 1.5, vertical: 0.6 };
const BORDER_WIDTH = 0.3;
// Above the mean advance widths of bold 9-point Roboto, Helvetica and Arial.
const LOWERCASE_WIDTH = 1.9;
const UPPERCASE_WIDTH = 2.4;
/** The width of regular 8-point text, relative to those. */
const SMALL_TEXT_SCALE = 0.85;

export interface Block {
  /** An upper estimate. */
  height: number;
  content: Markup;
}

export interface Section {
  blocks: Block[];
  /** The height that renderBlocks adds on each page. */
  frameHeight: number;
  renderBlocks: (contents: Markup[]) => Markup;
}

function estimateWordWidth(word: string): number {
  return [...word].reduce(
    (width, letter) =>
      width + (letter === letter.toLowerCase() ? LOWERCASE_WIDTH : UPPERCASE_WIDTH),
    0,
  );
}

function estimateLineCount(text: string, lineWidth: number): number {
  let lineCount = 0;
  let usedWidth = Infinity;
  for (const wordWidth of text.split(' ').filter(Boolean).map(estimateWordWidth)) {
    usedWidth += LOWERCASE_WIDTH / 2 + wordWidth;
    if (usedWidth > lineWidth) {
      lineCount += Math.ceil(wordWidth / lineWidth);
      usedWidth = wordWidth % lineWidth;
    }
  }
  return lineCount;
}

/** The height of a table cell in which each paragraph starts a line. */
export function estimateCellHeight(
  columnWidth: number,
  paragraphs: string[],
  smallParagraphs: string[] = [],
): number {
  const lineWidth = columnWidth - 2 * CELL_PADDING.horizontal;
  const lineCounts = [
    ...paragraphs.map((text) => estimateLineCount(text, lineWidth)),
    ...smallParagraphs.map((text) => estimateLineCount(text, lineWidth / SMALL_TEXT_SCALE)),
  ];
  return lineCounts.reduce(
    (height, lineCount) => height + lineCount * LINE_HEIGHT,
    2 * CELL_PADDING.vertical + BORDER_WIDTH,
  );
}

/** Returns the content of each page. There is always a first page. */
export function paginateSections(sections: Section[], pageHeight: number): Markup[][] {
  let page: Markup[] = [];
  const pages = [page];
  let usedHeight = 0;

  for (const { blocks, frameHeight, renderBlocks } of sections) {
    let contents: Markup[] = [];
    usedHeight += frameHeight;
    for (const { height, content } of blocks) {
      if (usedHeight + height > pageHeight && page.length + contents.length > 0) {
        if (contents.length > 0) page.push(renderBlocks(contents));
        contents = [];
        page = [];
        pages.push(page);
        usedHeight = frameHeight;
      }
      contents.push(content);
      usedHeight += height;
    }
    page.push(renderBlocks(contents));
  }
  return pages;
}
