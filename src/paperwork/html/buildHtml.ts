import { escape } from 'es-toolkit/string';

export type Html = { readonly markup: string };
type HtmlValue = Html | readonly Html[] | string | number | false | null | undefined;

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (typeof value !== 'object') return escape(String(value));
  return 'markup' in value ? value.markup : value.map((part) => part.markup).join('');
}

/** Template tag that escapes every interpolated string. Only its own results are inserted as markup. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: values.reduce<string>(
      (markup, value, index) => markup + renderValue(value) + literals[index + 1],
      literals[0],
    ),
  };
}
