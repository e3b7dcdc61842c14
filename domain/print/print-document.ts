import { html, type HtmlValue, type TrustedHtml, trustHtml } from '../common/html';
import { palettes } from '../common/palette';

export const PRINT_COLORS = palettes.light;

/**
 * In CSS pixels. The width is A4's. The height stops 19 mm short of A4's, which is the bottom margin and also fits
 * US Letter, where a print dialog defaults to it.
 */
export const PAGE_BOX = { width: 793, height: 1050, margin: 48 };

// System fonts, because a phone's print renderer cannot load the app's own.
const BASE_STYLES = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { font-family: Arial, Helvetica, Roboto, sans-serif; color: ${PRINT_COLORS.title}; overflow-wrap: anywhere; }
`;

/** A self-contained HTML document. `styles` is not escaped, so it must hold no user text. */
export function renderPrintDocument(title: string, styles: string, body: HtmlValue): TrustedHtml {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${trustHtml(`<style>${BASE_STYLES}${styles}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}
