import { formatDateTime } from '@domain/common/date-format';
import { html, type TrustedHtml } from '@domain/common/html';
import { getNationalNumbers } from '@domain/contacts/national-numbers';
import type { ContentKind } from '@domain/sync/content-kinds';

import { type ContentList, LIST_DEFINITIONS } from './content-lists';
import { renderCard } from './fragments';
import { renderIcon } from './icons';
import { renderBadge, renderCommunityPage, renderFollowCard } from './layout';
import { buildPublicPath, type RenderedBody, type RenderScope } from './public-route';
import { renderNationalNumberRow } from './rows';
import { renderPageWithinBudget } from './size-budget';

type ItemLimits = Partial<Record<ContentKind, number>>;

/** From the largest page to the smallest. News and events are dropped first, and alerts last. */
const ITEM_LIMITS: [ItemLimits, ...ItemLimits[]] = [
  { alerts: 10, places: 5, contacts: 3, guidance: 10, news: 3, events: 3 },
  { alerts: 10, places: 5, contacts: 3, guidance: 10, news: 1, events: 1 },
  { alerts: 10, places: 3, contacts: 1, guidance: 3 },
  { alerts: 10, places: 1 },
  { alerts: 10 },
  { alerts: 5 },
  { alerts: 3 },
  { alerts: 1 },
];

const SECTION_LINKS = { places: 'Places', numbers: 'Numbers', guidance: 'What to do', news: 'News', events: 'Events' };

type Section = ContentList & { kind: ContentKind };

function renderOverviewHeader(scope: RenderScope): TrustedHtml {
  return html`<div class="row">
      ${renderBadge(scope)}
      <div class="grow">
        <h1>${scope.community.name}</h1>
        ${scope.community.area}
      </div>
    </div>
    <nav aria-label="On this page">
      ${Object.entries(SECTION_LINKS).map(([id, label]) => html`<a class="button" href="#${id}">${label}</a>`)}
    </nav>`;
}

function renderSection(scope: RenderScope, { kind, itemCount, renderItems }: Section, limits: ItemLimits): TrustedHtml {
  const { title, noun, emptyMessage } = LIST_DEFINITIONS[kind];
  const limit = limits[kind] ?? 0;
  const linkLabel = `See all ${noun} (${itemCount.toLocaleString('en-GB')})`;
  return html`<section id="${kind}">
    <h2>${title}</h2>
    ${itemCount === 0 ? html`<p class="card row">${emptyMessage}</p>` : limit > 0 && renderItems(0, limit)}
    ${itemCount > limit && html`<a class="button" href="${buildPublicPath(scope, kind)}">${linkLabel}</a>`}
  </section>`;
}

function renderNoAlertsNotice({ community, nowMs }: RenderScope): TrustedHtml {
  const time = formatDateTime(nowMs, community.timeZone);
  return html`<p class="notice good">${renderIcon('circle-check')}No alerts as of ${time}</p>`;
}

function renderNationalNumbers({ community }: RenderScope): TrustedHtml {
  return html`<section id="numbers">
    <h2>National numbers</h2>
    ${renderCard(getNationalNumbers(community.nation).map(renderNationalNumberRow))}
  </section>`;
}

export function renderOverviewPage(scope: RenderScope): RenderedBody {
  const { name, area } = scope.community;
  const loadSection = (kind: ContentKind): Section => ({ kind, ...LIST_DEFINITIONS[kind].loadList(scope) });
  const alerts = loadSection('alerts');
  const places = loadSection('places');
  const laterSections = (['contacts', 'guidance', 'news', 'events'] as const).map(loadSection);

  return renderPageWithinBudget(ITEM_LIMITS, (limits) =>
    renderCommunityPage(scope, renderOverviewHeader(scope), {
      segments: [],
      title: name,
      description: `Alerts, places, useful numbers, news and events for ${name}, ${area}.`,
      main: [
        alerts.itemCount > 0 ? renderSection(scope, alerts, limits) : renderNoAlertsNotice(scope),
        renderFollowCard(scope),
        renderSection(scope, places, limits),
        renderNationalNumbers(scope),
        laterSections.map((section) => renderSection(scope, section, limits)),
      ],
    })
  );
}
