/** Markup that is safe to insert into a page. Only `html` and `trustHtml` create it; `toString` reads it. */
class TrustedHtml {
  private readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }

  toString(): string {
    return this.markup;
  }
}

export type { TrustedHtml };

/** `null`, `undefined` and `false` render nothing, and an array renders each element. */
export type HtmlValue = TrustedHtml | string | number | false | null | undefined | readonly HtmlValue[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** Bypasses escaping. Use it only for constants and for markup that has been sanitised. */
export function trustHtml(markup: string): TrustedHtml {
  return new TrustedHtml(markup);
}

function renderValue(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (value instanceof TrustedHtml) return value.toString();
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return escapeHtml(String(value));
}

/**
 * A template tag that escapes every value that is not `TrustedHtml`. That is safe in element content and quoted
 * attributes. It does not validate URL schemes, and is not safe inside `<script>` or `<style>`.
 */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): TrustedHtml {
  return new TrustedHtml(strings.map((literal, index) => literal + renderValue(values[index])).join(''));
}
