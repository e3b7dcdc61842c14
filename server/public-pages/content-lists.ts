import type { Alert } from '@domain/alerts/schema';
import { selectActiveAlerts } from '@domain/alerts/state';
import type { HtmlValue } from '@domain/common/html';
import { groupContacts } from '@domain/contacts/directory';
import { selectNextEvents } from '@domain/events/schedule';
import { type Place, PLACE_CATEGORIES, PLACE_STATUSES } from '@domain/places/schema';
import type { ContentKind } from '@domain/sync/content-kinds';

import { loadPublicAlerts } from '../alerts/public-alerts';
import { contactsTable } from '../contacts/table';
import { countItems, listItems } from '../content/table';
import { loadPublicEvents } from '../events/definition';
import { guidanceTable } from '../guidance/table';
import { newsTable, PUBLISHED_NEWS_ORDER } from '../news/table';
import { placesTable } from '../places/table';
import { renderAlertCard } from './alert-card';
import { renderCard } from './fragments';
import type { RenderScope } from './public-route';
import { renderContactRow, renderEventRow, renderGuidanceRow, renderNewsRow, renderPlaceRow } from './rows';

/** One kind's items, of which a page renders only as many as fit. */
export interface ContentList {
  itemCount: number;
  renderItems: (offset: number, limit: number) => HtmlValue;
}

interface ListDefinition {
  title: string;
  /** A plural noun, as in "See all places". */
  noun: string;
  emptyMessage: string;
  loadList: (scope: RenderScope) => ContentList;
}

const PLACE_STATUS_ORDER = [...PLACE_STATUSES, null];

const NEWS_RANGE_CONDITION = `rowid IN (
  SELECT rowid FROM news WHERE community_id = @communityId AND ${PUBLISHED_NEWS_ORDER.condition}
  ORDER BY published_at DESC, rowid DESC LIMIT @limit OFFSET @offset)`;

export function loadActiveAlerts({ context, community, nowMs }: RenderScope): Alert[] {
  return selectActiveAlerts(loadPublicAlerts(context, community.id).data.items, nowMs);
}

function createRowList<Item>(items: Item[], renderRow: (item: Item) => HtmlValue): ContentList {
  return {
    itemCount: items.length,
    renderItems: (offset, limit) => renderCard(items.slice(offset, offset + limit).map(renderRow)),
  };
}

function loadAlertList(scope: RenderScope): ContentList {
  const alerts = loadActiveAlerts(scope);
  return {
    itemCount: alerts.length,
    renderItems: (offset, limit) => alerts.slice(offset, offset + limit).map((alert) => renderAlertCard(scope, alert)),
  };
}

function comparePlaces(first: Place, second: Place): number {
  return (
    PLACE_STATUS_ORDER.indexOf(first.status) - PLACE_STATUS_ORDER.indexOf(second.status) ||
    PLACE_CATEGORIES.indexOf(first.category) - PLACE_CATEGORIES.indexOf(second.category)
  );
}

function loadPlaceList(scope: RenderScope): ContentList {
  const places = listItems(scope.context, placesTable, scope.community.id).sort(comparePlaces);
  return createRowList(places, (place) => renderPlaceRow(scope, place));
}

function loadContactList({ context, community }: RenderScope): ContentList {
  const contacts = groupContacts(listItems(context, contactsTable, community.id)).flatMap((group) => group.contacts);
  return createRowList(contacts, renderContactRow);
}

function loadGuidanceList(scope: RenderScope): ContentList {
  const topics = listItems(scope.context, guidanceTable, scope.community.id);
  return createRowList(topics, (topic) => renderGuidanceRow(scope, topic));
}

// News has no limit on its count, so only the requested range is read.
function loadNewsList(scope: RenderScope): ContentList {
  const { context, community } = scope;
  return {
    itemCount: countItems(context, 'news', community.id, PUBLISHED_NEWS_ORDER.condition),
    renderItems(offset, limit) {
      const filter = { ...PUBLISHED_NEWS_ORDER, condition: NEWS_RANGE_CONDITION, parameters: { offset, limit } };
      return renderCard(listItems(context, newsTable, community.id, filter).map((item) => renderNewsRow(scope, item)));
    },
  };
}

function loadEventList(scope: RenderScope): ContentList {
  const { items } = loadPublicEvents(scope.context, scope.community.id).data;
  return createRowList(selectNextEvents(items, scope.nowMs, items.length), (event) => renderEventRow(scope, event));
}

export const LIST_DEFINITIONS: Record<ContentKind, ListDefinition> = {
  alerts: { title: 'Active alerts', noun: 'alerts', emptyMessage: 'No alerts just now', loadList: loadAlertList },
  places: { title: 'Places', noun: 'places', emptyMessage: 'No places listed yet', loadList: loadPlaceList },
  contacts: {
    title: 'Local contacts',
    noun: 'contacts',
    emptyMessage: 'No local contacts yet',
    loadList: loadContactList,
  },
  guidance: { title: 'What to do', noun: 'topics', emptyMessage: 'No guidance yet', loadList: loadGuidanceList },
  news: { title: 'News', noun: 'news', emptyMessage: 'No news yet', loadList: loadNewsList },
  events: { title: 'Events', noun: 'events', emptyMessage: 'No upcoming events yet', loadList: loadEventList },
};
