import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { formatDate, formatDateTime, formatInTimeZone } from '@domain/common/date-format';
import { MINUTE_MS } from '@domain/common/durations';
import { html, type HtmlValue, type TrustedHtml } from '@domain/common/html';
import { labels } from '@domain/common/labels';
import type { Tone } from '@domain/common/palette';
import type { NationalNumber } from '@domain/contacts/national-numbers';
import { buildTelUrl } from '@domain/contacts/phone-number';
import type { Contact } from '@domain/contacts/schema';
import { EVENT_STATE_TONES, getDateTileTone } from '@domain/events/appearance';
import { describeLocation, describeSchedule, getEventState } from '@domain/events/schedule';
import type { CommunityEvent } from '@domain/events/schema';
import { GUIDANCE_TONES } from '@domain/guidance/appearance';
import type { GuidanceTopic } from '@domain/guidance/schema';
import type { NewsItem } from '@domain/news/schema';
import { PLACE_CATEGORY_TONES, PLACE_STATUS_TONES } from '@domain/places/appearance';
import type { Place } from '@domain/places/schema';

import { findItem } from '../content/table';
import { placesTable } from '../places/table';
import { renderLinkRow, renderPill, renderText } from './fragments';
import { GUIDANCE_ICON_NAMES, PLACE_ICON_NAMES, renderIcon, renderIconTile } from './icons';
import { buildPublicPath, type RenderScope } from './public-route';

function renderPlaceStatus({ community, nowMs }: RenderScope, { status, statusNote, statusSetAt }: Place): HtmlValue {
  if (!status || !statusSetAt) return null;
  const tone = PLACE_STATUS_TONES[status];
  const age =
    nowMs - Date.parse(statusSetAt) < MINUTE_MS
      ? 'just now'
      : formatDistanceStrict(statusSetAt, nowMs, { addSuffix: true, roundingMethod: 'floor' });
  // The absolute time is included because `age` becomes stale on a page that stays open.
  return html`<div class="status ${tone}">
    <p>${renderPill(tone, labels.placeStatus[status])} ${statusNote}</p>
    <small>Updated ${age} (${formatDateTime(statusSetAt, community.timeZone)})</small>
  </div>`;
}

export function renderDirectionsLink({ name, lat, lng }: Place): TrustedHtml {
  const url = `https://www.google.com/maps/dir/?api=1&destination=${lat.toFixed(5)},${lng.toFixed(5)}`;
  return html`<a class="link" href="${url}" aria-label="Directions to ${name}"
    >${renderIcon('navigation')}Directions</a
  >`;
}

export function renderPlaceRow(scope: RenderScope, place: Place): TrustedHtml {
  return html`<div class="row top">
    ${renderIconTile({ icon: PLACE_ICON_NAMES[place.category], tone: PLACE_CATEGORY_TONES[place.category] })}
    <div class="grow">
      <h3>${place.name}</h3>
      <p class="meta">${labels.placeCategory[place.category]}${place.openingHours && ` · ${place.openingHours}`}</p>
      ${renderPlaceStatus(scope, place)} ${place.accessNotes && html`<p>${renderText(place.accessNotes)}</p>`}
      ${renderDirectionsLink(place)}
    </div>
  </div>`;
}

function renderCallButton(phone: string, tone: Tone = 'neutral'): TrustedHtml {
  return html`<a class="button ${tone}" href="${buildTelUrl(phone)}">${renderIcon('phone')}${phone}</a>`;
}

export function renderNationalNumberRow({ id, name, description, phone }: NationalNumber): TrustedHtml {
  return html`<div class="row">
    <div class="grow wide">
      <h3>${name}</h3>
      <p class="meta">${description}</p>
    </div>
    ${phone && renderCallButton(phone, id === 'emergency' ? 'urgent' : 'neutral')}
  </div>`;
}

export function renderContactRow({ name, category, description, phone, web }: Contact): TrustedHtml {
  return html`<div class="row">
    <div class="grow wide">
      <h3>${name}</h3>
      <p class="meta">${category}${description && ` · ${description}`}</p>
    </div>
    <div class="inline">
      ${phone && renderCallButton(phone)}
      ${web && html`<a class="button" href="${web}" aria-label="Website of ${name}">${renderIcon('globe')}Website</a>`}
    </div>
  </div>`;
}

export function renderGuidanceRow(scope: RenderScope, { id, icon, title }: GuidanceTopic): TrustedHtml {
  const tile = renderIconTile({ icon: GUIDANCE_ICON_NAMES[icon], tone: GUIDANCE_TONES[icon] });
  return renderLinkRow(buildPublicPath(scope, 'guidance', id), html`<h3>${title}</h3>`, tile);
}

export function renderNewsRow(scope: RenderScope, item: NewsItem): TrustedHtml {
  return renderLinkRow(
    buildPublicPath(scope, 'news', item.id),
    html`<p class="meta">${formatDate(item.publishedAt ?? item.updatedAt, scope.community.timeZone)}</p>
      <h3>${item.title}</h3>
      <p class="meta">${item.summary}</p>`
  );
}

export function findEventPlace({ context, community }: RenderScope, { placeId }: CommunityEvent): Place | undefined {
  return placeId ? findItem(context, placesTable, community.id, placeId) : undefined;
}

export function renderEventTitle({ title, status }: CommunityEvent): HtmlValue {
  return status === 'cancelled' ? html`<s>${title}</s>` : title;
}

export function renderEventState(event: CommunityEvent, nowMs: number): HtmlValue {
  const state = getEventState(event, nowMs);
  return state !== 'upcoming' && html`<p>${renderPill(EVENT_STATE_TONES[state], labels.eventState[state])}</p>`;
}

export function renderEventRow(scope: RenderScope, event: CommunityEvent): TrustedHtml {
  const { community, nowMs } = scope;
  const [month, day] = formatInTimeZone(event.startsAt, community.timeZone, 'MMM d').split(' ');
  const tone = getDateTileTone(event.category, getEventState(event, nowMs));
  const location = describeLocation(event, findEventPlace(scope, event));
  return renderLinkRow(
    buildPublicPath(scope, 'events', event.id),
    html`<h3>${renderEventTitle(event)}</h3>
      <p class="meta">${describeSchedule(event, community.timeZone).summary}${location && html`<br />${location}`}</p>
      ${renderEventState(event, nowMs)}`,
    html`<span class="date ${tone}" aria-hidden="true"><small>${month}</small>${day}</span>`
  );
}
