import { html, type HtmlValue, type TrustedHtml } from '@domain/common/html';
import type { Tone } from '@domain/common/palette';
import { buildTelUrl } from '@domain/contacts/phone-number';
import { splitAtPhoneNumbers } from '@domain/contacts/phone-text';

import { renderIcon } from './icons';

function renderLine(line: string): HtmlValue {
  return splitAtPhoneNumbers(line).map(({ text, isPhoneNumber }) =>
    isPhoneNumber ? html`<a href="${buildTelUrl(text)}">${text}</a>` : text
  );
}

/** Plain text with its line breaks kept and its phone numbers linked. It must not be placed inside a link. */
export function renderText(text: string): HtmlValue {
  return text.split('\n').map((line, index) => [index > 0 && html`<br />`, renderLine(line)]);
}

export function renderPill(tone: Tone, content: HtmlValue): TrustedHtml {
  return html`<span class="pill ${tone}">${content}</span>`;
}

export function renderLinkRow(href: string, content: HtmlValue, leading?: HtmlValue): TrustedHtml {
  return html`<a class="row" href="${href}">
    ${leading}
    <div class="grow">${content}</div>
    ${renderIcon('chevron-right')}
  </a>`;
}

export function renderCard(rows: HtmlValue): TrustedHtml {
  return html`<div class="card">${rows}</div>`;
}
