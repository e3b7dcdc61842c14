/** The editor has two heading levels, beneath the story's title. */
const HEADING_REPLACEMENTS = { h1: 'h2', 'h4,h5,h6': 'h3' };
const WORD_LIST_PATTERN = /mso-list:\s*(l\d+)\s+level(\d+)/i;
const WORD_MARKER_PATTERN = /mso-list:\s*ignore/i;
/** `1.`, `a)`, `(iv)` or `1.2`. Word writes a hollow bullet as a bare `o`. */
const NUMBERED_MARKER_PATTERN = /^\(?(\d|\w+[.)])/;

interface OpenList {
  element: HTMLElement;
  id: string;
  level: number;
}

function renameElement(element: Element, tagName: string): HTMLElement {
  const replacement = element.ownerDocument.createElement(tagName);
  replacement.append(...element.childNodes);
  element.replaceWith(replacement);
  return replacement;
}

/** Removes the bullet or number that Word writes as text, and returns it. */
function extractMarker(paragraph: Element): string {
  const marker = [...paragraph.querySelectorAll('span')].find((span) =>
    WORD_MARKER_PATTERN.test(span.getAttribute('style') ?? '')
  );
  marker?.remove();
  return marker?.textContent.trim() ?? '';
}

function createList(document: Document, marker: string): HTMLElement {
  const list = document.createElement(NUMBERED_MARKER_PATTERN.test(marker) ? 'ol' : 'ul');
  const start = /^(\d+)[.)]?$/.exec(marker)?.[1];
  if (start) list.setAttribute('start', start);
  return list;
}

/** Word copies a list as sibling paragraphs whose style names the list and the nesting level. */
function convertWordLists(document: Document): void {
  let openLists: OpenList[] = [];
  for (const paragraph of document.querySelectorAll('p')) {
    const [, id, levelText] = WORD_LIST_PATTERN.exec(paragraph.getAttribute('style') ?? '') ?? [];
    if (!id) continue;

    const level = Number(levelText);
    const marker = extractMarker(paragraph);
    if (paragraph.previousElementSibling !== openLists[0]?.element) openLists = [];
    openLists = openLists.filter((list) => list.level < level || (list.level === level && list.id === id));

    let list = openLists.at(-1);
    if (list?.level !== level) {
      const parentItem = list?.element.lastElementChild;
      list = { element: createList(document, marker), id, level };
      if (parentItem) parentItem.append(list.element);
      else paragraph.before(list.element);
      openLists.push(list);
    }
    list.element.append(renameElement(paragraph, 'li'));
  }
}

/** Rewrites the structures that the editor's schema would flatten. The schema then drops everything unsupported. */
export function cleanPastedHtml(html: string): string {
  const isCopiedFromEditor = html.includes('data-pm-slice');
  if (isCopiedFromEditor) return html;

  const document = new DOMParser().parseFromString(html, 'text/html');
  for (const paragraph of document.querySelectorAll('p')) {
    if (paragraph.textContent.trim() === '') paragraph.remove();
  }
  convertWordLists(document);
  for (const [selector, tagName] of Object.entries(HEADING_REPLACEMENTS)) {
    document.querySelectorAll(selector).forEach((heading) => renameElement(heading, tagName));
  }
  return document.body.innerHTML;
}
