import { type Alert, alertSchema } from '../alerts/schema';
import type { Schema } from '../common/schema';
import { type Contact, contactSchema } from '../contacts/schema';
import { type CommunityEvent, eventSchema } from '../events/schema';
import { type GuidanceTopic, guidanceTopicSchema } from '../guidance/schema';
import { type NewsItem, newsItemSchema } from '../news/schema';
import { type Place, placeSchema } from '../places/schema';

export const CONTENT_KINDS = ['alerts', 'guidance', 'contacts', 'places', 'events', 'news'] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

export interface ItemByKind {
  alerts: Alert;
  guidance: GuidanceTopic;
  contacts: Contact;
  places: Place;
  events: CommunityEvent;
  news: NewsItem;
}

export const itemSchemas: { [Kind in ContentKind]: Schema<ItemByKind[Kind]> } = {
  alerts: alertSchema,
  guidance: guidanceTopicSchema,
  contacts: contactSchema,
  places: placeSchema,
  events: eventSchema,
  news: newsItemSchema,
};
