import { formatDate } from '@domain/common/date-format';
import { html, type HtmlValue, type TrustedHtml, trustHtml } from '@domain/common/html';
import { labels } from '@domain/common/labels';
import { getDateTileTone } from '@domain/events/appearance';
import { describeLocation, describeSchedule, getEventState } from '@domain/events/schedule';
import { groupGuidanceSteps, type StepGroup } from '@domain/guidance/steps';
import { buildNewsBodyCss, NEWS_BODY_CLASS } from '@domain/news/body-style';

import { getPublishedItem } from '../content/service';
import { eventsDefinition } from '../events/definition';
import { guidanceDefinition } from '../guidance/definition';
import { newsDefinition } from '../news/definition';
import { buildAlertHeadline, renderAlertCard } from './alert-card';
import { findLatestReplacement, getPublishedAlert } from './alert-thread';
import { renderCard, renderText } from './fragments';
import { type Appearance, renderIcon, renderIconTile } from './icons';
import type { PageContent } from './layout';
import { buildPublicPath, type RenderScope } from './public-route';
import { findEventPlace, renderDirectionsLink, renderEventState, renderEventTitle } from './rows';

const NEWS_BODY_STYLE = trustHtml(`<style>${buildNewsBodyCss((token) => `var(--${token})`)}</style>`);

function buildNewsContent(scope: RenderScope, itemId: string): PageContent {
  const item = getPublishedItem(newsDefinition, scope, itemId);
  return {
    segments: ['news', item.id],
    title: item.title,
    description: item.summary,
    imagePath: item.imageUrl,
    head: NEWS_BODY_STYLE,
    main: html`<article class="stack">
      <h1>${item.title}</h1>
      <p class="meta">${formatDate(item.publishedAt ?? item.updatedAt, scope.community.timeZone)}</p>
      ${item.imageUrl && html`<img src="${item.imageUrl}" alt="${item.imageDescription}" loading="lazy" />`}
      <div class="${NEWS_BODY_CLASS}">${trustHtml(item.bodyHtml)}</div>
    </article>`,
  };
}

function renderFactRow(appearance: Appearance, label: string, detail: HtmlValue): TrustedHtml {
  return html`<div class="row">
    ${renderIconTile(appearance)}
    <p class="grow"><b>${label}</b><br />${detail}</p>
  </div>`;
}

function buildEventContent(scope: RenderScope, itemId: string): PageContent {
  const event = getPublishedItem(eventsDefinition, scope, itemId);
  const place = findEventPlace(scope, event);
  const location = describeLocation(event, place);
  const schedule = describeSchedule(event, scope.community.timeZone);
  const state = getEventState(event, scope.nowMs);
  const isOver = state === 'cancelled' || state === 'ended';
  const tone = getDateTileTone(event.category, state);
  const calendarPath = buildPublicPath(scope, 'events', event.id, 'event.ics');

  return {
    segments: ['events', event.id],
    title: isOver ? `${labels.eventState[state]}: ${event.title}` : event.title,
    description: location ? `${schedule.summary}. ${location}` : schedule.summary,
    main: html`<article class="stack">
      <h1>${renderEventTitle(event)}</h1>
      ${renderEventState(event, scope.nowMs)}
      ${renderCard([
        renderFactRow({ icon: 'clock', tone }, schedule.dates, schedule.times),
        location &&
          renderFactRow({ icon: 'map-pin', tone }, location, place ? renderDirectionsLink(place) : 'Location'),
        event.organiser && renderFactRow({ icon: 'users', tone }, event.organiser, 'Organiser'),
      ])}
      ${!isOver && html`<a class="button primary" href="${calendarPath}">${renderIcon('calendar-plus')}Add to calendar</a>`}
      <p class="large">${renderText(event.description)}</p>
    </article>`,
  };
}

function buildAlertContent(scope: RenderScope, itemId: string): PageContent {
  const alert = getPublishedAlert(scope, itemId);
  const replacement = findLatestReplacement(scope, alert);

  return {
    segments: ['alerts', alert.id],
    title: buildAlertHeadline(scope, alert),
    description: alert.message,
    main: [
      replacement &&
        html`<a class="notice info" href="${buildPublicPath(scope, 'alerts', replacement.id)}">
          ${renderIcon('info')}This alert has been replaced. Read the latest: ${replacement.title}
        </a>`,
      renderAlertCard(scope, alert, html`<h1>${alert.title}</h1>`),
      alert.replacesId &&
        html`<a class="button" href="${buildPublicPath(scope, 'alerts', alert.replacesId)}">Read the earlier alert</a>`,
    ],
  };
}

function renderStepGroup({ section, texts }: StepGroup): TrustedHtml {
  return html`<section>
    <h2>${labels.stepSection[section]}</h2>
    <ol class="card large ${section === 'danger' ? 'urgent' : 'neutral'}">
      ${texts.map((text) => html`<li>${renderText(text)}</li>`)}
    </ol>
  </section>`;
}

function buildGuidanceContent(scope: RenderScope, itemId: string): PageContent {
  const topic = getPublishedItem(guidanceDefinition, scope, itemId);
  return {
    segments: ['guidance', topic.id],
    title: topic.title,
    description: `What to do, step by step. Guidance from ${scope.community.name}.`,
    main: [html`<h1>${topic.title}</h1>`, groupGuidanceSteps(topic.steps).map(renderStepGroup)],
  };
}

/** The kinds whose items have a page of their own. */
export const ITEM_CONTENT_BUILDERS = {
  news: buildNewsContent,
  events: buildEventContent,
  alerts: buildAlertContent,
  guidance: buildGuidanceContent,
};
