import type { ColorToken } from '../common/palette';

export const NEWS_BODY_CLASS = 'news-body';

/** Styles every tag that a sanitised body may hold. Sizes are relative, so they follow the reader's text size. */
export function buildNewsBodyCss(getColor: (token: ColorToken) => string): string {
  const rules = {
    'p,ul,ol,blockquote,table': 'margin:0 0 1em',
    'h2,h3,strong,th,caption': `color:${getColor('title')};font-weight:600`,
    'h2,h3': 'margin:1.4em 0 .4em;line-height:1.3',
    h2: 'font-size:1.2em',
    h3: 'font-size:1.05em',
    'ul,ol': 'padding-left:1.5em',
    ul: 'list-style:disc',
    ol: 'list-style:decimal',
    'li,li p': 'margin:0 0 .35em',
    a: `color:${getColor('info-ink')};text-decoration:underline`,
    blockquote: `padding-left:16px;border-left:4px solid ${getColor('brass')}`,
    hr: `margin:1.5em 0;border:0;border-top:1px solid ${getColor('divider')}`,
    table: 'width:100%;border-collapse:collapse;font-size:.9em',
    'th,td': `padding:8px;border:1px solid ${getColor('divider')};text-align:left`,
    '>:first-child': 'margin-top:0',
    '>:last-child': 'margin-bottom:0',
  };
  const root = `.${NEWS_BODY_CLASS}`;
  return [
    `${root}{display:flow-root;color:${getColor('body')};font-size:1.125rem;line-height:1.6;overflow-wrap:anywhere}`,
    ...Object.entries(rules).map(([selectors, style]) => `${root} ${selectors.replaceAll(',', `,${root} `)}{${style}}`),
  ].join('');
}
