import type { Contact } from '../contacts/schema';
import type { GuidanceTopic } from '../guidance/schema';
import { groupGuidanceSteps, type StepSection } from '../guidance/steps';
import type { Coordinates } from '../places/geometry';
import { isPlaceUnavailable, sortPlacesByDistance } from '../places/nearest';
import type { Place, PlaceCategory } from '../places/schema';
import { SHEET_METRICS } from './sheet-styles';
import { estimateLineCount } from './text-metrics';

// Selects what fits on the emergency sheet. An entry or a step is printed whole or not at all.

export type SheetPlaceCategory = Exclude<PlaceCategory, 'other'>;

export interface SheetPlace {
  name: string;
  /** Null when the place's notes are too long to print. */
  details: string | null;
}

export interface SheetPlaceGroup {
  category: SheetPlaceCategory;
  places: SheetPlace[];
  omittedCount: number;
}

export interface SheetTopic {
  topic: GuidanceTopic;
  warnings: string[];
  steps: string[];
}

const { fontSize, lineHeight, columnWidth, headingHeight, entryGap, bulletIndent } = SHEET_METRICS;
const MAX_DETAIL_LINES = 4;
/** More than a column can hold. It bounds the work for a community with thousands of entries. */
const MAX_ENTRY_COUNT = 40;

function measureTextHeight(text: string, width = columnWidth, isBold = false): number {
  return estimateLineCount(text, { fontSize, width, isBold }) * lineHeight;
}

export function measureNumberRowHeight(name: string): number {
  return measureTextHeight(name, columnWidth - SHEET_METRICS.phoneWidth) + entryGap;
}

/** The leading `contacts` with a phone number that fit in `availableHeight`. */
export function selectContacts(
  contacts: Contact[],
  availableHeight: number
): { contacts: Contact[]; omittedCount: number } {
  const candidates = contacts.filter((contact) => contact.phone);
  let usedHeight = 0;
  const selected = candidates.slice(0, MAX_ENTRY_COUNT).filter(({ name, phone }) => {
    const phoneHeight = measureTextHeight(phone ?? '', SHEET_METRICS.phoneWidth, true) + entryGap;
    usedHeight += Math.max(measureNumberRowHeight(name), phoneHeight);
    return usedHeight <= availableHeight;
  });
  return { contacts: selected, omittedCount: candidates.length - selected.length };
}

function toSheetPlace({ name, accessNotes, openingHours }: Place): SheetPlace {
  const details = [accessNotes, openingHours].flatMap((text) => text?.replace(/([^.!?])$/, '$1.') ?? []).join(' ');
  return { name, details: measureTextHeight(details) <= MAX_DETAIL_LINES * lineHeight ? details : null };
}

function measurePlaceHeight({ name, details }: SheetPlace): number {
  return (
    measureTextHeight(name, columnWidth, true) + (details === null ? lineHeight : measureTextHeight(details)) + entryGap
  );
}

export function measurePlaceGroupsHeight(groups: SheetPlaceGroup[]): number {
  const places = groups.flatMap((group) => group.places);
  return places.reduce((total, place) => total + measurePlaceHeight(place), groups.length * headingHeight);
}

/** Selects the places nearest `centre`, round-robin across `categories`, so that each category gets space. */
export function selectPlaces(
  places: Place[],
  centre: Coordinates,
  categories: SheetPlaceCategory[],
  availableHeight: number
): SheetPlaceGroup[] {
  const sortedPlaces = sortPlacesByDistance(places, centre).map(({ place }) => place);
  const groups = categories
    .map((category) => {
      const members = sortedPlaces.filter((place) => place.category === category);
      const candidates = members.filter((place) => category !== 'defibrillator' || !isPlaceUnavailable(place));
      return { category, candidates, memberCount: members.length, selected: new Array<SheetPlace>() };
    })
    .filter((group) => group.memberCount > 0);

  let remainingHeight = availableHeight - groups.length * headingHeight;
  for (let index = 0; index < MAX_ENTRY_COUNT; index += 1) {
    for (const { candidates, selected } of groups) {
      const candidate = candidates[index];
      const place = candidate && toSheetPlace(candidate);
      if (!place || measurePlaceHeight(place) > remainingHeight) continue;
      remainingHeight -= measurePlaceHeight(place);
      selected.push(place);
    }
  }
  return groups.map(({ category, selected, memberCount }) => ({
    category,
    places: selected,
    omittedCount: memberCount - selected.length,
  }));
}

function listSectionTexts(topic: GuidanceTopic, sections: StepSection[]): string[] {
  return groupGuidanceSteps(topic.steps).flatMap((group) => (sections.includes(group.section) ? group.texts : []));
}

function measureTopicHeight({ topic, warnings, steps }: SheetTopic): number {
  const titleHeight = measureTextHeight(topic.title, columnWidth - SHEET_METRICS.stepCountWidth, true);
  const textHeights = [...warnings, ...steps].map((text) => measureTextHeight(text, columnWidth - bulletIndent));
  return textHeights.reduce((total, height) => total + height, titleHeight + SHEET_METRICS.topicSpacing);
}

/** Fills the left column and then the right, in order. Returns undefined if `topics` do not fit. */
function packColumns(topics: SheetTopic[]): SheetTopic[][] | undefined {
  let leftHeight = 0;
  const leftColumn = topics.filter(
    (topic) => (leftHeight += measureTopicHeight(topic)) <= SHEET_METRICS.guidanceHeight
  );
  const rightColumn = topics.slice(leftColumn.length);
  const rightHeight = rightColumn.reduce((total, topic) => total + measureTopicHeight(topic), 0);
  return rightHeight <= SHEET_METRICS.guidanceHeight ? [leftColumn, rightColumn] : undefined;
}

/** Two columns. Every topic's warnings take priority; the remaining space goes to steps, in the topics' order. */
export function selectTopics(topics: GuidanceTopic[]): SheetTopic[][] {
  const selection: (SheetTopic & { candidateSteps: string[] })[] = [];

  for (const topic of topics) {
    const warnings = listSectionTexts(topic, ['danger']);
    const candidateSteps = listSectionTexts(topic, ['general', 'during']);
    if (warnings.length + candidateSteps.length === 0) continue;
    const entry = { topic, warnings, candidateSteps, steps: warnings.length > 0 ? [] : candidateSteps.slice(0, 1) };
    if (packColumns([...selection, entry])) selection.push(entry);
  }

  for (const entry of selection) {
    for (const step of entry.candidateSteps.slice(entry.steps.length)) {
      const steps = [...entry.steps, step];
      if (!packColumns(selection.map((other) => (other === entry ? { ...entry, steps } : other)))) break;
      entry.steps = steps;
    }
  }
  return packColumns(selection) ?? [];
}
