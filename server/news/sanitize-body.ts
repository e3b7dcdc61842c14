import sanitizeHtml from 'sanitize-html';

import { buildMaxLengthMessage, cleanText } from '@domain/common/input';
import { NEWS_BODY_REQUIRED_MESSAGE, NEWS_LIMITS } from '@domain/news/input';
import { NEWS_LINK_PATTERN } from '@domain/news/link-address';

import { createFieldError } from '../http/api-error';

const BLOCK_TAGS = ['p', 'br', 'hr', 'h2', 'h3', 'ul', 'ol', 'li', 'blockquote'];
const TABLE_TAGS = ['table', 'caption', 'thead', 'tbody', 'tr', 'th', 'td'];
const INLINE_TAGS = ['a', 'strong', 'em', 'u', 's', 'sub', 'sup'];
const ALLOWED_TAGS = [...BLOCK_TAGS, ...TABLE_TAGS, ...INLINE_TAGS];

/** Tags in pasted documents, by the allowed tag that keeps their meaning. */
const EQUIVALENT_TAGS = {
  p: ['div', 'section', 'article', 'header', 'footer', 'aside', 'address', 'center', 'figcaption', 'pre', 'dt', 'dd'],
  h2: ['h1'],
  h3: ['h4', 'h5', 'h6'],
  em: ['i'],
  s: ['strike', 'del'],
};

const TEXT_BOUNDARY_PATTERN = new RegExp(`</?(${[...BLOCK_TAGS, ...TABLE_TAGS].join('|')})\\b[^>]*>`, 'g');
const SUMMARY_MAX_LENGTH = 160;

const ALLOW_LIST: sanitizeHtml.IOptions = {
  allowedTags: ALLOWED_TAGS,
  allowedAttributes: { a: ['href'], ol: ['start'], td: ['colspan', 'rowspan'], th: ['colspan', 'rowspan'] },
  allowedSchemes: ['http', 'https', 'mailto', 'tel'],
  nonTextTags: [
    'script',
    'style',
    'textarea',
    'option',
    'title',
    'xml',
    'noscript',
    'template',
    'iframe',
    'svg',
    'xmp',
  ],
};

function createBareTag(tagName: string): sanitizeHtml.Tag {
  return { tagName, attribs: {} };
}

function convertStyledSpan(_tagName: string, { style = '' }: sanitizeHtml.Attributes): sanitizeHtml.Tag {
  if (/text-decoration(-line)?:\s*line-through/i.test(style)) return createBareTag('s');
  if (/(^|[\s;])font-weight:\s*(bold|[6-9]00)/i.test(style)) return createBareTag('strong');
  if (/(^|[\s;])font-style:\s*italic/i.test(style)) return createBareTag('em');
  return createBareTag('span');
}

const TAG_TRANSFORMS: sanitizeHtml.IOptions['transformTags'] = {
  ...Object.fromEntries(Object.entries(EQUIVALENT_TAGS).flatMap(([target, tags]) => tags.map((tag) => [tag, target]))),
  span: convertStyledSpan,
  // Google Docs wraps a whole paste in <b style="font-weight:normal">.
  b: (_tagName, { style = '' }) => createBareTag(/(^|[\s;])font-weight:\s*normal/i.test(style) ? 'span' : 'strong'),
  a: (tagName, { href = '' }) =>
    NEWS_LINK_PATTERN.test(href.trim()) ? { tagName, attribs: { href: href.trim() } } : createBareTag('span'),
};

function convertPastedTags(html: string): string {
  let depth = 0;
  return sanitizeHtml(html, {
    ...ALLOW_LIST,
    allowedTags: [...ALLOWED_TAGS, 'span'],
    transformTags: TAG_TRANSFORMS,
    onOpenTag: () => {
      depth += 1;
      if (depth > NEWS_LIMITS.bodyNestingDepth) {
        throw createFieldError('bodyHtml', 'This text has too many levels of formatting. Paste it as plain text');
      }
    },
    onCloseTag: () => {
      depth -= 1;
    },
  });
}

/** The text of a body returned by `sanitizeBody`, whose only entities are the four decoded here. */
function extractPlainText(sanitizedHtml: string): string {
  return sanitizedHtml
    .replace(TEXT_BOUNDARY_PATTERN, ' ')
    .replace(/<[^>]*>/g, '')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&quot;', '"')
    .replaceAll('&amp;', '&')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Reduces `html` to the allow-list, which has no scripts, styles or images. Throws a 400 for `bodyHtml`. */
export function sanitizeBody(html: string): string {
  // The second pass unwraps spans, and flattens the nested paragraphs that converting <div> leaves behind.
  const body = sanitizeHtml(cleanText(convertPastedTags(html)), {
    ...ALLOW_LIST,
    exclusiveFilter: (frame) => frame.tag === 'p' && frame.text.trim() === '',
  }).trim();

  if (extractPlainText(body) === '') throw createFieldError('bodyHtml', NEWS_BODY_REQUIRED_MESSAGE);
  if (body.length > NEWS_LIMITS.bodyHtml)
    throw createFieldError('bodyHtml', buildMaxLengthMessage(NEWS_LIMITS.bodyHtml));
  return body;
}

export function summarizeBody(sanitizedHtml: string): string {
  const characters = [...extractPlainText(sanitizedHtml)];
  if (characters.length <= SUMMARY_MAX_LENGTH) return characters.join('');
  const excerpt = characters.slice(0, SUMMARY_MAX_LENGTH).join('');
  return `${excerpt.replace(/[.,;:]? \S*$/, '')}…`;
}
