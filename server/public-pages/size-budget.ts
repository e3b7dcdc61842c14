import { compressBody } from '../http/response-cache';
import type { RenderedBody } from './public-route';

/** With its headers, a response of this size fits the ten packets that TCP sends before waiting for a reply. */
const RESPONSE_MAX_BYTES = 14_000;
const HEADER_ALLOWANCE_BYTES = 1400;

function fitsBudget({ body }: RenderedBody): boolean {
  const maxBodyBytes = RESPONSE_MAX_BYTES - HEADER_ALLOWANCE_BYTES;
  return ['gzip', 'br'].every((encoding) => compressBody(body, encoding).length <= maxBodyBytes);
}

/** Renders with each of `limits` in turn until the compressed page fits. The last must fit whatever the content. */
export function renderPageWithinBudget<Limit>(
  [firstLimit, ...smallerLimits]: readonly [Limit, ...Limit[]],
  renderPage: (limit: Limit) => RenderedBody
): RenderedBody {
  let page = renderPage(firstLimit);
  for (const limit of smallerLimits) {
    if (fitsBudget(page)) break;
    page = renderPage(limit);
  }
  return page;
}
