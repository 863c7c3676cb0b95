/** A dialog, toast or field error keeps the language in which it appeared. This translates it. */

import type { Page } from '@playwright/test';

import { english } from '../../frontend/i18n/en';
import { french } from '../../frontend/i18n/fr';

const PLACEHOLDER = /\{\{(\w+).*?\}\}/g;

function listTemplatePairs(source, target) {
  if (typeof source === 'string') return [[source, target]];
  return Object.keys(source).flatMap((key) => listTemplatePairs(source[key], target[key]));
}

/** The template with the most literal text comes first, since it is the most specific. */
function buildTranslations(source, target) {
  return (
    listTemplatePairs(source, target)
      // A template without a word of its own would match any text.
      .filter(([sourceTemplate]) => /\w/.test(sourceTemplate.replace(PLACEHOLDER, '')))
      .map(([sourceTemplate, targetTemplate]) => {
        const literals = sourceTemplate.split(/\{\{.*?\}\}/);
        const escapedLiterals = literals.map((text) => text.replace(/[^\w\s]/g, '\\$&'));
        return {
          literalLength: literals.join('').length,
          pattern: new RegExp(`^${escapedLiterals.join('(.+)')}$`),
          names: [...sourceTemplate.matchAll(PLACEHOLDER)].map(([, name]) => name),
          targetTemplate,
        };
      })
      .sort((first, second) => second.literalLength - first.literalLength)
  );
}

const TRANSLATIONS = buildTranslations(english, french);

function translateToFrench(text: string) {
  const translation = TRANSLATIONS.find(({ pattern }) => pattern.test(text));
  if (!translation) {
    // A message can join several templates.
    const parts = text.split(/((?<=\.) |\n| · )/).filter(Boolean);
    return parts.length > 1 ? parts.map(translateToFrench).join('') : text;
  }
  const [, ...values] = translation.pattern.exec(text);
  return translation.targetTemplate.replace(
    PLACEHOLDER,
    (_, name) => values[translation.names.indexOf(name)],
  );
}

export async function translateOpenMessages(page: Page, language: string) {
  const leaves = page.locator(
    ':is([role=alert], [role=alert] *, [role=alertdialog] *):not(:has(*), :empty)',
  );
  const englishTexts = await leaves.evaluateAll((elements) =>
    elements.map((element) => (element.dataset.englishText ??= element.textContent)),
  );
  await leaves.evaluateAll(
    (elements, texts) =>
      elements.forEach((element, index) => {
        element.firstChild.nodeValue = texts[index] ?? element.textContent;
        if (element.textContent === element.dataset.englishText) delete element.dataset.englishText;
      }),
    language === 'fr' ? englishTexts.map(translateToFrench) : englishTexts,
  );
}
