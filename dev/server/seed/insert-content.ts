import type { AlertFormValues } from '@domain/alerts/input';
import { HOUR_MS } from '@domain/common/durations';
import type { ItemInput } from '@domain/common/input';
import type { ContentItem } from '@domain/common/schema';
import type { Place } from '@domain/places/schema';
import { alertsDefinition } from '@server/alerts/definition';
import { updateCommunity } from '@server/communities/service';
import { contactsDefinition } from '@server/contacts/definition';
import type { ContentDefinition, WriteRequest } from '@server/content/definition';
import { createItem } from '@server/content/service';
import { eventsDefinition } from '@server/events/definition';
import { insertImage } from '@server/media/store';
import { newsDefinition } from '@server/news/definition';
import { placesDefinition } from '@server/places/definition';
import { setPlaceStatus } from '@server/places/status-route';

import type { DemoAlert, DemoCommunity, DemoEvent, DemoNewsItem, DemoPlace, DrawSvg } from '../demo/demo-community';
import { resolveSchedule } from './event-schedule';
import { getOffsetCoordinates } from './offset-coordinates';
import type { RenderedImages } from './render-images';

interface SeedRequest extends WriteRequest {
  images: RenderedImages;
}

export function backdateRequest(request: WriteRequest, hoursAgo: number): WriteRequest {
  const { context } = request;
  return { ...request, context: { ...context, now: () => context.now() - hoursAgo * HOUR_MS } };
}

/** Applies the same schema and rules as a POST. */
export function insertItem<Item extends ContentItem, Input extends ItemInput>(
  definition: ContentDefinition<Item, Input>,
  request: WriteRequest,
  values: object
): Item {
  return createItem(definition, request, definition.inputSchema.parse(values)).item;
}

/** Returns the stored image's URL. */
function storeImage({ context, community, images }: SeedRequest, drawSvg: DrawSvg | undefined): string | null {
  const image = drawSvg && images.get(drawSvg);
  return image ? insertImage(context, community.id, image).url : null;
}

function insertNewsItem(request: SeedRequest, { hoursAgo, drawImage, ...values }: DemoNewsItem): void {
  const imageUrl = storeImage(request, drawImage);
  insertItem(newsDefinition, backdateRequest(request, hoursAgo), { ...values, imageUrl });
}

function insertPlace(request: SeedRequest, { offsetMetres, statusReport, ...values }: DemoPlace): Place {
  const { community } = request;
  const place = insertItem(placesDefinition, request, { ...values, ...getOffsetCoordinates(community, offsetMetres) });
  if (!statusReport) return place;
  return setPlaceStatus(backdateRequest(request, statusReport.hoursAgo).context, community.id, place.id, statusReport);
}

function insertEvent(request: SeedRequest, { schedule, placeName, ...values }: DemoEvent, places: Place[]): void {
  const place = places.find(({ name }) => name === placeName);
  if (placeName && !place) throw new Error(`Unknown placeName "${placeName}" in event "${values.title}"`);

  const times = resolveSchedule(schedule, request.context.now(), request.community.timeZone);
  insertItem(eventsDefinition, request, { ...values, ...times, placeId: place?.id });
}

function insertAlerts(request: SeedRequest, alerts: DemoAlert[]): void {
  let previousAlertId: string | null = null;
  for (const { hoursAgo, type = 'alert', ...values } of alerts) {
    const input: AlertFormValues = { ...values, type, replacesId: type === 'alert' ? null : previousAlertId };
    previousAlertId = insertItem(alertsDefinition, backdateRequest(request, hoursAgo), input).id;
  }
}

export function insertContent(request: SeedRequest, demo: DemoCommunity): void {
  const { context, community } = request;
  const logoUrl = storeImage(request, demo.drawLogo);
  if (logoUrl) updateCommunity(context, community.id, { ...community, logoUrl });

  const places = demo.places.map((place) => insertPlace(request, place));
  for (const event of demo.events) insertEvent(request, event, places);
  for (const newsItem of demo.news) insertNewsItem(request, newsItem);
  for (const contact of demo.contacts) insertItem(contactsDefinition, request, contact);
  insertAlerts(request, demo.alerts);
}
