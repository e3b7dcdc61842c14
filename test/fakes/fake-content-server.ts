import type { AxiosAdapter } from 'axios';

import { SECOND_MS } from '@domain/common/durations';
import type { Community } from '@domain/communities/schema';
import { CONTENT_KINDS, type ContentKind } from '@domain/sync/content-kinds';
import { SYNC_KINDS } from '@domain/sync/schema';
import {
  buildAlert,
  buildContact,
  buildEvent,
  buildGuidanceTopic,
  buildNewsItem,
  buildPlace,
} from '@test/builders/content';

const ITEM_BUILDERS = {
  alerts: buildAlert,
  guidance: buildGuidanceTopic,
  contacts: buildContact,
  places: buildPlace,
  events: buildEvent,
  news: buildNewsItem,
};

/** What each network fault makes of a correct response body. */
export const FAULTS = {
  offline: () => Promise.reject(new Error('Network Error')),
  captivePortal: () => ({ status: 200, data: '<html>Sign in to the hall Wi-Fi</html>' }),
  truncatedBody: (body: string) => ({ status: 200, data: body.slice(0, -2) }),
  proxyNotFound: () => ({ status: 404, data: '<html>404 Not Found</html>' }),
  invalidItems: () => ({ status: 200, data: '{"items":[{"id":1}]}' }),
  serverError: () => ({ status: 500, data: '{"error":{"code":"internal_error","message":"Failed."}}' }),
};

export type Fault = keyof typeof FAULTS;

/** The public read routes as an axios adapter, with faults and response delays under the test's control. */
export class FakeContentServer {
  /** Every published version of every list, oldest first. An index serves as the revision. */
  readonly history: { communityId: string; kind: string; items: object[]; publishedAt: string }[] = [];
  /** The last path segment of each request, or `community`. */
  readonly requestedRoutes: string[] = [];
  /** Applies to one route, or to all of them when `route` is omitted. */
  fault?: { name: Fault; route?: string };
  /** Responses of this route are built at once but delivered only on `releaseResponses`. */
  delayedRoute?: string;

  private nowMs = Date.now();
  private releaseCallbacks: (() => void)[] = [];

  constructor(public communities: Community[]) {
    for (const { id } of communities) CONTENT_KINDS.forEach((kind) => this.publishItems(id, kind, 1));
  }

  /** Replaces a list with `itemCount` new items. */
  publishItems(communityId: string, kind: ContentKind, itemCount: number) {
    const items = Array.from({ length: itemCount }, () => ITEM_BUILDERS[kind]({ communityId }));
    this.history.push({ communityId, kind, items, publishedAt: this.advanceClock() });
    return items;
  }

  getItems(communityId: string, kind: string) {
    return this.history[this.getRevision(communityId, kind)].items;
  }

  releaseResponses() {
    this.delayedRoute = undefined;
    this.releaseCallbacks.splice(0).forEach((releaseResponse) => releaseResponse());
  }

  // Ignores the abort signal, like a response that has already arrived when its request is cancelled.
  readonly adapter: AxiosAdapter = async (config) => {
    const [, , communityId, route = 'community'] = config.url.split('/');
    this.requestedRoutes.push(route);
    const { status, body } = this.buildResponse(communityId, route);
    const data = JSON.stringify(body);
    const fault = this.fault && (this.fault.route ?? route) === route ? this.fault.name : undefined;

    if (route === this.delayedRoute) await new Promise<void>((resolve) => this.releaseCallbacks.push(resolve));
    const response = fault ? await FAULTS[fault](data) : { status, data };
    return { ...response, config, headers: {}, statusText: '' };
  };

  private advanceClock() {
    this.nowMs += SECOND_MS;
    return new Date(this.nowMs).toISOString();
  }

  private getRevision(communityId: string, kind: string) {
    return this.history.findLastIndex((list) => list.communityId === communityId && list.kind === kind);
  }

  private buildResponse(communityId: string, route: string) {
    const community = this.communities.find(({ id }) => id === communityId);
    if (!community) return { status: 404, body: { error: { code: 'community_not_found', message: 'Not found.' } } };
    if (route === 'community') return { status: 200, body: community };
    if (route === 'outline') return { status: 200, body: { outline: null } };
    if (route !== 'sync') return { status: 200, body: { items: this.getItems(communityId, route) } };

    const revisions = Object.fromEntries(SYNC_KINDS.map((kind) => [kind, String(this.getRevision(communityId, kind))]));
    return { status: 200, body: { serverTime: this.advanceClock(), revisions } };
  }
}
