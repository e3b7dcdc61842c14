import { ALERT_TONES } from '@domain/alerts/appearance';
import type { Alert } from '@domain/alerts/schema';
import { getDisplaySeverity } from '@domain/alerts/state';
import { formatDateTime } from '@domain/common/date-format';
import { MINUTE_MS } from '@domain/common/durations';
import { html, type HtmlValue, type TrustedHtml, trustHtml } from '@domain/common/html';
import { palettes } from '@domain/common/palette';

import { buildAlertHeadline } from './alert-card';
import { loadActiveAlerts } from './content-lists';
import { ALERT_ICON_NAMES, renderIcon, renderIconTile } from './icons';
import { buildPublicPath, buildPublicUrl, type RenderedBody, type RenderScope } from './public-route';
import { STYLE_SHEET } from './style-sheet';

const DEFAULT_PREVIEW_IMAGE_PATH = '/icons/icon-512.png';

export interface PageContent {
  /** The segments of the page's path beneath `/c/:slug`. */
  segments: string[];
  title: string;
  /** For link previews. */
  description: string;
  imagePath?: string | null;
  head?: HtmlValue;
  main: HtmlValue;
}

/** A page that needs no other request. The empty icon stops the browser from asking for one. */
export function renderDocument(title: string, body: HtmlValue, head?: HtmlValue): string {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${palettes.light.hero}" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        ${head} ${trustHtml(`<style>${STYLE_SHEET}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.toString();
}

function renderMetadata(scope: RenderScope, { segments, title, description, imagePath }: PageContent): TrustedHtml {
  const { context, community } = scope;
  const imageUrl = context.settings.publicUrl + (imagePath ?? community.logoUrl ?? DEFAULT_PREVIEW_IMAGE_PATH);
  return html`<meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="${community.name}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${buildPublicUrl(scope, ...segments)}" />
    <meta property="og:image" content="${imageUrl}" />
    <meta name="twitter:card" content="${imagePath ? 'summary_large_image' : 'summary'}" />
    <link
      rel="alternate"
      type="application/atom+xml"
      title="Alerts"
      href="${buildPublicPath(scope, 'alerts.atom')}"
    />`;
}

export function renderBadge({ community }: RenderScope): TrustedHtml {
  const [initial] = community.name.toUpperCase();
  return html`<span class="badge" aria-hidden="true">${initial}</span>`;
}

export function renderFollowCard({ community }: RenderScope): TrustedHtml {
  return html`<div class="card row">
    ${renderIconTile({ icon: 'bell', tone: 'warning' })}
    <div class="grow wide">
      <h2>Follow ${community.name}</h2>
      <p class="meta">Get alerts, and keep all this for when there is no signal. No account needed.</p>
    </div>
    <div class="inline actions">
      <a class="button primary" href="/join/${community.slug}">Follow in this browser</a>
      <a class="button" href="bellcote://join/${community.slug}">I have the Bellcote app</a>
    </div>
  </div>`;
}

function renderFooter(scope: RenderScope): TrustedHtml {
  const calendarUrl = buildPublicUrl(scope, 'events.ics').replace(/^https?/, 'webcal');
  return html`<footer>
    <div class="column meta">
      <p>
        Correct as of ${formatDateTime(scope.nowMs, scope.community.timeZone)}. This page is run by the community and
        cannot summon help. In an emergency, call <a href="tel:999">999</a>.
      </p>
      <a class="link" href="${calendarUrl}">${renderIcon('calendar-plus')}Subscribe to events</a>
      <a class="link" href="${buildPublicPath(scope, 'alerts.atom')}">${renderIcon('rss')}Alerts feed</a>
    </div>
  </footer>`;
}

/** Pages state the time and ages to the minute, so one is valid until the minute ends or an alert expires. */
function getValidUntilMs(scope: RenderScope): number {
  const minuteEndMs = scope.nowMs - (scope.nowMs % MINUTE_MS) + MINUTE_MS - 1;
  return Math.min(minuteEndMs, ...loadActiveAlerts(scope).map((alert) => Date.parse(alert.expiresAt)));
}

export function renderCommunityPage(scope: RenderScope, header: HtmlValue, content: PageContent): RenderedBody {
  const title = content.segments.length > 0 ? `${content.title} – ${scope.community.name}` : content.title;
  const body = html`<header><div class="column">${header}</div></header>
    <main class="column">${content.main}</main>
    ${renderFooter(scope)}`;
  return {
    body: renderDocument(title, body, [renderMetadata(scope, content), content.head]),
    validUntilMs: getValidUntilMs(scope),
  };
}

function renderAlertBanner(scope: RenderScope, alert: Alert): TrustedHtml {
  const severity = getDisplaySeverity(alert);
  return html`<a class="notice ${ALERT_TONES[severity]}" href="${buildPublicPath(scope, 'alerts')}">
    ${renderIcon(ALERT_ICON_NAMES[severity])}${buildAlertHeadline(scope, alert)}
  </a>`;
}

/** A page beneath the overview. It leads with the most severe active alert, unless it already shows that alert. */
export function renderSubpage(scope: RenderScope, content: PageContent): RenderedBody {
  const [alert] = loadActiveAlerts(scope);
  const [kind, itemId] = content.segments;
  const isAlertDisplayed = kind === 'alerts' && (!itemId || itemId === alert?.id);
  const header = html`<a class="row" href="${buildPublicPath(scope)}">
    ${renderBadge(scope)}
    <p class="grow"><b>${scope.community.name}</b><br /><u>Alerts, places, numbers and more</u></p>
  </a>`;
  return renderCommunityPage(scope, header, {
    ...content,
    main: [alert && !isAlertDisplayed && renderAlertBanner(scope, alert), content.main, renderFollowCard(scope)],
  });
}
