export interface Html {
  readonly markup: string;
}

/** `false`, null and undefined render nothing. */
export type HtmlContent = Html | string | number | false | null | undefined | HtmlContent[];

const MARKUP_BY_CHARACTER: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
  '\n': '<br>',
};

function renderContent(content: HtmlContent): string {
  if (content === false || content === null || content === undefined) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (typeof content === 'object') return content.markup;
  return String(content).replace(/[&<>"'\n]/g, (match) => MARKUP_BY_CHARACTER[match] ?? '');
}

/** A template tag that escapes every interpolated value, apart from a nested `Html`. */
export function renderHtml(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return {
    markup: literals.map((literal, index) => literal + renderContent(values[index])).join(''),
  };
}
