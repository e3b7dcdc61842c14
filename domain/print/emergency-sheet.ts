import { formatDate } from '../common/date-format';
import { html, type TrustedHtml } from '../common/html';
import type { Community } from '../communities/schema';
import { getNationalNumbers } from '../contacts/national-numbers';
import type { Contact } from '../contacts/schema';
import type { GuidanceTopic } from '../guidance/schema';
import { getCommunityCentre } from '../places/geometry';
import type { Place } from '../places/schema';
import { renderPrintDocument } from './print-document';
import {
  measureNumberRowHeight,
  measurePlaceGroupsHeight,
  selectContacts,
  selectPlaces,
  selectTopics,
  type SheetPlace,
  type SheetPlaceCategory,
  type SheetPlaceGroup,
  type SheetTopic,
} from './sheet-layout';
import { SHEET_METRICS, SHEET_STYLES } from './sheet-styles';

export interface EmergencySheetContent {
  community: Community;
  /** Each list is undefined if the device has not fetched it. */
  contacts?: Contact[];
  places?: Place[];
  guidance?: GuidanceTopic[];
  /** The oldest sync time among the lists. */
  syncedAt?: string;
  publicPageUrl: string;
}

const PLACE_HEADINGS: Record<SheetPlaceCategory, string> = {
  meeting_point: 'Meeting points',
  warm_space: 'Warm spaces',
  shelter: 'Shelters',
  defibrillator: 'Defibrillators',
};

const NOT_FETCHED_TEXT = 'Not saved on the device. Print again when online.';

const CPR_SECTION = html`<section class="cpr">
  <h2>CPR: if an adult has collapsed</h2>
  <ol>
    <li>Make sure that you are safe. Shout to them and give their shoulders a gentle shake.</li>
    <li>
      <b>No response? Call 999 on speaker.</b> Tilt the head, lift the chin and check breathing for up to 10 seconds.
    </li>
    <li><b>Not breathing normally, only gasping, or not sure? Start CPR.</b></li>
    <li>Push the middle of the chest 5 to 6 cm deep, 100 to 120 times a minute.</li>
    <li>If you can, give 2 breaths after every 30 pushes. If not, keep pushing without a pause.</li>
    <li>
      <b>If you are alone, stay and do CPR.</b> If not, send someone for a defibrillator. 999 may know of a closer one.
    </li>
    <li>Switch the defibrillator on and do as it says. Keep going until help takes over or they breathe normally.</li>
  </ol>
</section>`;

function renderHeader(title: string, community: Community): TrustedHtml {
  return html`<header>
    <div class="heading">
      <h1>${title}</h1>
      <p class="single-line">${community.name}</p>
    </div>
    <p class="call">Life in danger? <b>Call 999</b></p>
  </header>`;
}

function renderHeading(title: string, omittedCount = 0): TrustedHtml {
  return html`<h2>${title} ${omittedCount > 0 && html`<small>${omittedCount} more not shown</small>`}</h2>`;
}

function renderNumber({ name, phone }: Pick<Contact, 'name' | 'phone'>): TrustedHtml {
  return html`<p class="number"><span>${name}</span> <b>${phone ?? '______________'}</b></p>`;
}

function renderNumbers({ community, contacts }: EmergencySheetContent, availableHeight: number): TrustedHtml {
  const nationalNumbers = getNationalNumbers(community.nation);
  const contactsHeight = nationalNumbers.reduce(
    (height, { name }) => height - measureNumberRowHeight(name),
    availableHeight - 2 * SHEET_METRICS.headingHeight
  );
  const selection = selectContacts(contacts ?? [], contactsHeight);
  return html`${renderHeading('National numbers')} ${nationalNumbers.map(renderNumber)}
  ${renderHeading('Local numbers', selection.omittedCount)} ${selection.contacts.map(renderNumber)}
  ${selection.contacts.length + selection.omittedCount === 0 && renderEmptyList(contacts)}`;
}

function renderEmptyList(items: unknown[] | undefined): TrustedHtml {
  return html`<p class="place">${items ? 'None listed. Write your own here.' : NOT_FETCHED_TEXT}</p>`;
}

function renderPlace({ name, details }: SheetPlace): TrustedHtml {
  return html`<div class="place">
    <b>${name}</b>
    <p>${details ?? 'See Bellcote for access and opening hours.'}</p>
  </div>`;
}

function renderPlaceGroups(groups: SheetPlaceGroup[]): TrustedHtml[] {
  return groups.flatMap((group) => [
    renderHeading(PLACE_HEADINGS[group.category], group.omittedCount),
    ...group.places.map(renderPlace),
  ]);
}

function renderTopic({ topic, warnings, steps }: SheetTopic): TrustedHtml {
  const omittedCount = topic.steps.length - warnings.length - steps.length;
  return html`<section class="topic">
    ${renderHeading(topic.title, omittedCount)}
    <ul>
      ${warnings.map((warning) => html`<li class="warning">${warning}</li>`)}
      ${steps.map((step) => html`<li>${step}</li>`)}
    </ul>
  </section>`;
}

function renderSourceLines({ community, syncedAt, publicPageUrl }: EmergencySheetContent): TrustedHtml {
  return html`<p>
      ${syncedAt && `Information from ${formatDate(syncedAt, community.timeZone)}.`} Places can close or change, and
      these lists may not be complete.
    </p>
    <p class="single-line">Everything not shown is in the Bellcote app, and at ${publicPageUrl}</p>`;
}

function renderDirectorySide(content: EmergencySheetContent): TrustedHtml {
  const { community, places = [] } = content;
  const { directoryHeight, maxDefibrillatorHeight } = SHEET_METRICS;
  const centre = getCommunityCentre(community);
  const leftGroups = selectPlaces(places, centre, ['defibrillator'], maxDefibrillatorHeight);
  const rightGroups = selectPlaces(places, centre, ['meeting_point', 'warm_space', 'shelter'], directoryHeight);

  return html`<div class="side directory">
    ${renderHeader('Emergency sheet', content.community)}
    <div class="columns">
      <div class="column">
        ${renderNumbers(content, directoryHeight - measurePlaceGroupsHeight(leftGroups))}
        ${renderPlaceGroups(leftGroups)}
      </div>
      <div class="column">
        ${renderPlaceGroups(rightGroups)}
        ${rightGroups.length === 0 && [renderHeading('Places to go'), renderEmptyList(content.places)]}
      </div>
    </div>
    ${CPR_SECTION}
    <footer>${renderSourceLines(content)}</footer>
  </div>`;
}

function renderGuidanceSide(content: EmergencySheetContent): TrustedHtml {
  const topics = content.guidance ?? [];
  const columns = selectTopics(topics);
  const printedTopics = columns.flat().map(({ topic }) => topic);
  const omittedTitles = topics.filter((topic) => !printedTopics.includes(topic)).map(({ title }) => title);
  return html`<div class="side guidance">
    ${renderHeader('What to do', content.community)} ${topics.length === 0 && renderEmptyList(content.guidance)}
    <div class="columns">
      ${columns.map((column) => column.length > 0 && html`<div class="column">${column.map(renderTopic)}</div>`)}
    </div>
    <footer>
      ${
        omittedTitles.length > 0 &&
        html`<p class="single-line"><b>Topics not shown (${omittedTitles.length}):</b> ${omittedTitles.join('; ')}</p>`
      }
      ${renderSourceLines(content)}
    </footer>
  </div>`;
}

/** Exactly two sides of A4, whatever the amount of `content`. Each list states its omitted count. */
export function renderEmergencySheet(content: EmergencySheetContent): TrustedHtml {
  return renderPrintDocument(`${content.community.name} emergency sheet`, SHEET_STYLES, [
    renderDirectorySide(content),
    renderGuidanceSide(content),
  ]);
}
