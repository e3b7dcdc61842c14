import { html } from '@domain/common/html';
import type { ContentKind } from '@domain/sync/content-kinds';

import { LIST_DEFINITIONS } from './content-lists';
import { renderSubpage } from './layout';
import type { RenderedBody, RenderScope } from './public-route';
import { renderPageWithinBudget } from './size-budget';

const PAGE_SIZES = [40, 20, 10, 5, 2, 1] as const;

export function renderListPage(scope: RenderScope, kind: ContentKind, requestedOffset: number): RenderedBody {
  const { title, noun, emptyMessage, loadList } = LIST_DEFINITIONS[kind];
  const { itemCount, renderItems } = loadList(scope);
  // The list may have shrunk since the link to this page was rendered.
  const offset = requestedOffset < itemCount ? requestedOffset : 0;

  return renderPageWithinBudget<number>(PAGE_SIZES, (pageSize) => {
    const nextOffset = Math.min(offset + pageSize, itemCount);
    return renderSubpage(scope, {
      segments: [kind],
      title,
      description: `${title}: ${scope.community.name}, ${scope.community.area}.`,
      main: html`<section>
        <h1>${title}</h1>
        <h2 class="meta">${itemCount > 0 ? `Showing ${offset + 1} to ${nextOffset} of ${itemCount}` : emptyMessage}</h2>
        ${itemCount > 0 && renderItems(offset, pageSize)}
        ${nextOffset < itemCount && html`<a class="button" rel="next" href="?offset=${nextOffset}">More ${noun}</a>`}
      </section>`,
    });
  });
}
