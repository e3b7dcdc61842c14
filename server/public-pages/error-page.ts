import type { ErrorRequestHandler } from 'express';

import { COMMUNITY_NOT_FOUND } from '@domain/common/api-error';
import { html } from '@domain/common/html';
import type { Community } from '@domain/communities/schema';

import { findCommunity } from '../communities/store';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { renderIconTile } from './icons';
import { renderDocument } from './layout';
import { PUBLIC_PATH_PREFIX } from './public-route';

function renderNotFoundPage(title: string, community: Community | undefined): string {
  const href = community ? `${PUBLIC_PATH_PREFIX}/${community.slug}` : '/search';
  return renderDocument(
    title,
    html`<main class="column empty">
      ${renderIconTile({ icon: 'signpost', tone: 'neutral' })}
      <h1>${title}</h1>
      <p>It may have been removed, or the address may be mistyped.</p>
      <a class="button primary" href="${href}">${community ? `Go to ${community.name}` : 'Find your community'}</a>
      <p class="meta">In an emergency, call <a href="tel:999">999</a>.</p>
    </main>`
  );
}

/** Answers a missing or undecodable address with a page instead of JSON. Mount it at `PUBLIC_PATH_PREFIX`. */
export function createNotFoundPageHandler({ database }: ServerContext): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (error instanceof ApiError && error.code === COMMUNITY_NOT_FOUND) {
      response.status(404).send(renderNotFoundPage(error.message, undefined));
    } else if (error instanceof URIError || (error instanceof ApiError && error.code === 'not_found')) {
      const [, slug = ''] = request.path.split('/');
      response.status(404).send(renderNotFoundPage('We can’t find that page', findCommunity(database, slug)));
    } else {
      next(error);
    }
  };
}
