import { randomUUID } from 'node:crypto';

import type { Alert } from '@domain/alerts/schema';
import { DAY_MS, HOUR_MS } from '@domain/common/durations';
import type { Community } from '@domain/communities/schema';
import type { Contact } from '@domain/contacts/schema';
import type { CommunityEvent } from '@domain/events/schema';
import type { GuidanceTopic } from '@domain/guidance/schema';
import type { NewsItem } from '@domain/news/schema';
import type { Place } from '@domain/places/schema';

export const COMMUNITY_ID = '11111111-1111-4111-8111-111111111111';

export function buildTimestamp(offsetMs = 0) {
  return new Date(Date.now() + offsetMs).toISOString();
}

function buildContentItem() {
  return { id: randomUUID(), communityId: COMMUNITY_ID, version: 1, updatedAt: buildTimestamp() };
}

export function buildCommunity(overrides: Partial<Community> = {}): Community {
  return {
    id: COMMUNITY_ID,
    slug: 'testvillage',
    name: 'Test Village',
    area: 'Aberdeenshire, AB36',
    centreLat: 57.2,
    centreLng: -3.07,
    logoUrl: null,
    timeZone: 'Europe/London',
    nation: 'scotland',
    version: 1,
    createdAt: buildTimestamp(-DAY_MS),
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    ...buildContentItem(),
    severity: 'urgent',
    title: 'River over the bridge',
    message: 'Do not cross the lower bridge.',
    sentAt: buildTimestamp(),
    expiresAt: buildTimestamp(DAY_MS),
    state: 'sent',
    type: 'alert',
    replacesId: null,
    ...overrides,
  };
}

export function buildNewsItem(overrides: Partial<NewsItem> = {}): NewsItem {
  return {
    ...buildContentItem(),
    title: 'Grit bins refilled',
    bodyHtml: '<p>All six bins are full.</p>',
    summary: 'All six bins are full.',
    imageUrl: null,
    imageDescription: null,
    status: 'published',
    publishedAt: buildTimestamp(),
    authorId: null,
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<CommunityEvent> = {}): CommunityEvent {
  return {
    ...buildContentItem(),
    title: 'Soup lunch',
    description: 'Everyone is welcome.',
    category: 'event',
    startsAt: buildTimestamp(DAY_MS),
    endsAt: buildTimestamp(DAY_MS + HOUR_MS),
    allDay: false,
    placeId: null,
    locationText: null,
    organiser: null,
    status: 'published',
    seriesId: null,
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    ...buildContentItem(),
    name: 'Village Hall',
    category: 'warm_space',
    lat: 57.201,
    lng: -3.071,
    accessNotes: null,
    openingHours: null,
    status: null,
    statusNote: null,
    statusSetAt: null,
    ...overrides,
  };
}

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    ...buildContentItem(),
    name: 'Flood wardens',
    category: 'Emergency volunteers',
    phone: '01632 960002',
    web: null,
    description: null,
    sortOrder: 0,
    ...overrides,
  };
}

export function buildGuidanceTopic(overrides: Partial<GuidanceTopic> = {}): GuidanceTopic {
  return {
    ...buildContentItem(),
    kind: 'flooding',
    icon: 'flood',
    title: 'Flooding',
    steps: ['Danger: Stay out of floodwater.', 'Before: Pack your medicines.', 'During: Move upstairs.'],
    sortOrder: 0,
    ...overrides,
  };
}
