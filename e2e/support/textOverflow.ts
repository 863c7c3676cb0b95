/** Finds text that does not fit, below the visible part of a screen too. */

import type { Page } from '@playwright/test';

/** Runs in the page, so it can use nothing else of this module. */
function describeOverflows() {
  function listLineRects(node: Node, start: number, end: number) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function findSplitWord(element: Element) {
    for (const node of [...element.childNodes].filter((child) => child instanceof Text)) {
      for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d’:]+/gu)) {
        const rects = listLineRects(node, index, index + word.length);
        if (new Set(rects.map(({ top }) => top)).size > 1) return word;
      }
    }
  }

  /** Compares element with its ancestors, up to the one that scrolls. */
  function isOutsideAncestor(element: Element) {
    const rect = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (/auto|scroll/.test(getComputedStyle(parent).overflow)) return false;
      const { left, right, top, bottom, width } = parent.getBoundingClientRect();
      const excesses = [left - rect.left, rect.right - right, top - rect.top, rect.bottom - bottom];
      if (width > 0 && Math.max(...excesses) > 2) return true;
      if (getComputedStyle(parent).position === 'absolute') return false;
      if (/-\d/.test(getComputedStyle(parent).margin)) return false;
    }
    return false;
  }

  return [...document.querySelectorAll('[dir=auto]:not(input, textarea), [dir=auto] span')]
    .filter((element) => element.checkVisibility() && !element.closest('[role=img]'))
    .flatMap((element) => {
      const text = element.textContent;
      // An email address has nowhere else to wrap.
      const splitWord = !text.includes('@') && findSplitWord(element);
      if (splitWord) return `"${splitWord}" is split across lines in "${text}"`;
      if (element.tagName === 'SPAN' || getComputedStyle(element).position === 'absolute')
        return [];
      return isOutsideAncestor(element) ? `"${text}" overflows its container` : [];
    });
}

export function listTextOverflows(page: Page) {
  return page.evaluate(describeOverflows);
}
