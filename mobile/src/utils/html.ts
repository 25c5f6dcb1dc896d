import escape from 'lodash/escape';

/** Markup that `html` produced. The class is not exported, so no other code can mark text safe. */
class SafeHtml {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}

export type { SafeHtml };

export type HtmlValue = SafeHtml | string | number | false | null | readonly HtmlValue[];

function renderValue(value: HtmlValue | undefined): string {
  if (value instanceof SafeHtml) return value.toString();
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === false || value === null || value === undefined ? '' : escape(String(value));
}

/** A template tag that escapes every interpolated value except the results of `html` itself. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return new SafeHtml(
    literals.reduce((markup, literal, index) => markup + literal + renderValue(values[index]), ''),
  );
}
