/** The only place where a value becomes HTML. */

/** Only the type is exported, so that no other module can mark a string as safe. */
class Markup {
  constructor(readonly source: string) {}
}

export type { Markup };

export type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[];

function serializeValue(value: MarkupValue): string {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value that is not itself Markup. */
export function markup(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return new Markup(strings.map((text, index) => text + serializeValue(values[index])).join(''));
}
