/** Scales text as React Native does on a phone. react-native-web ignores the props for it. */

import type { Page } from '@playwright/test';

/** Runs in the page, so it can use nothing else of this module. */
async function applyFontScale(fontScale: number) {
  /** Returns the props of the Text or TextInput that rendered element. */
  function getTextProps(element: HTMLElement) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    const ancestorProps = [];
    for (let fiber = element[fiberKey].return; !fiber.stateNode; fiber = fiber.return) {
      ancestorProps.unshift(fiber.memoizedProps);
    }
    return Object.assign({}, ...ancestorProps);
  }

  function scaleTexts() {
    const elements = [
      ...document.querySelectorAll<HTMLElement>(
        '#root :is([dir=auto], [dir=auto] span, input, textarea)',
      ),
    ];
    for (const element of elements) delete element.dataset.scaled;
    const texts = elements.map((element) => {
      const props = getTextProps(element);
      const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
      const scale = Math.min(fontScale, maxScale || Infinity);
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontSize: parseFloat(fontSize) * scale,
        lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
        isFitted: props.adjustsFontSizeToFit,
      };
    });
    for (const { element, fontSize, lineHeight } of texts) {
      element.dataset.scaled = '';
      element.style.setProperty('--font-size', `${fontSize}px`);
      element.style.setProperty('--line-height', lineHeight);
    }
    for (const { element, fontSize } of texts.filter(({ isFitted }) => isFitted)) {
      const range = new Range();
      range.selectNodeContents(element);
      const ratio = element.getBoundingClientRect().width / range.getBoundingClientRect().width;
      if (ratio < 1) element.style.setProperty('--font-size', `${Math.floor(fontSize * ratio)}px`);
    }
  }

  // The dev entry point copies this value into Dimensions on each resize.
  document.documentElement.dataset.fontScale = String(fontScale);
  visualViewport.dispatchEvent(new Event('resize'));
  await new Promise(requestAnimationFrame);

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`[data-scaled] {
    font-size: var(--font-size) !important;
    line-height: var(--line-height) !important;
    /* Yoga never widens a text for its longest word. */
    overflow-wrap: anywhere;
  }
  :where([data-scaled]) { flex-shrink: 0 }`);
  document.adoptedStyleSheets = [styleSheet];

  globalThis.textObserver?.disconnect();
  globalThis.textObserver = new MutationObserver(scaleTexts);
  globalThis.textObserver.observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['class'],
  });
  scaleTexts();
}

export function setFontScale(page: Page, fontScale: number) {
  return page.evaluate(applyFontScale, fontScale);
}
