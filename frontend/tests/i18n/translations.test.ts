import { i18n } from '@/i18n';

const { en: english, fr: french } = i18n.options.resources;

function listTexts(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => listTexts(child, `${path}.${key}`));
}

function getParametersByKey(resources) {
  return Object.fromEntries(
    listTexts(resources).map(([key, text]) => [
      key,
      new Set(text.match(/(?<=\{\{)(?!count\b)\w+/g)),
    ]),
  );
}

it('has the same keys and parameters in French and English', () => {
  expect(getParametersByKey(french)).toEqual(getParametersByKey(english));
});

it('uses a no-break space beside French punctuation', () => {
  expect(listTexts(french).filter(([, text]) => / [?!:;»%]|« /.test(text))).toEqual([]);
});

it('does not use the narrow no-break space, which Poppins lacks', () => {
  expect(listTexts({ english, french }).filter(([, text]) => text.includes('\u202f'))).toEqual([]);
});
