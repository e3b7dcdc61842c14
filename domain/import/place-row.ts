import { labels } from '../common/labels';
import { compactSearchText } from '../common/search-text';
import { PLACE_CATEGORIES, type PlaceCategory } from '../places/schema';
import { normalizeHeading } from './columns';
import { parseCoordinateCells, parsePositionCell } from './coordinates';
import type { MappedRow, RowDraft } from './row-draft';
import { truncateText } from './table';

const CATEGORY_PATTERNS: Record<PlaceCategory, RegExp> = {
  defibrillator: /^((community|public|access|automated|external)*defib\w*|aeds?(defib\w*)?|c?pads?)$/,
  meeting_point: /^(emergency)?(meeting|assembly|muster|rendezvous)(point|place|area)s?$/,
  warm_space: /^warm(space|place|hub|room|bank|welcome(space)?)s?$/,
  shelter: /^(emergency)?(shelter|(rest|evacuation|reception)cent(re|er)|placeofsafety)s?$/,
  other: /^(others?|misc(ellaneous)?)$/,
};

export const UNKNOWN_CATEGORY_MESSAGE = `Use one of these categories: ${Object.values(labels.placeCategory).join(', ')}`;

// Eastings and northings are in metres, so they run to five or six digits.
const MIN_GRID_COORDINATE = 1000;
const GRID_ADVICE = 'Convert them to latitude and longitude (WGS84), or ask for the file in that form';

export function parsePlaceCategory(text: string): PlaceCategory | undefined {
  const compactText = compactSearchText(text);
  return PLACE_CATEGORIES.find((category) => CATEGORY_PATTERNS[category].test(compactText));
}

/** Explains a file in which no row has a latitude or longitude. */
export function describeMissingPositions(headings: string[]): string {
  const hasHeading = (pattern: RegExp): boolean => headings.some((heading) => pattern.test(normalizeHeading(heading)));
  if (hasHeading(/easting|northing|gridref|^ngr$/)) {
    return `This file has grid references (eastings and northings) but no latitude and longitude. ${GRID_ADVICE}.`;
  }
  if (hasHeading(/post(al)?code/)) {
    return (
      'This file has postcodes but no latitude and longitude. A postcode covers many addresses, so it cannot ' +
      'place a pin. Add Latitude and Longitude columns, or add each place on the map.'
    );
  }
  return 'No latitude and longitude were found. Choose their columns, or add them to the file.';
}

function readPosition({ getText }: MappedRow): Pick<RowDraft, 'values' | 'errors'> {
  const hasSeparateCells = getText('lat') !== '' || getText('lng') !== '';
  const position = hasSeparateCells
    ? parseCoordinateCells(getText('lat'), getText('lng'))
    : parsePositionCell(getText('coordinates'));

  if (!position) return { values: {}, errors: { coordinates: 'Enter a latitude and longitude, such as 57.2, -3.07' } };
  if (position.lat > MIN_GRID_COORDINATE && position.lng > MIN_GRID_COORDINATE) {
    return { values: {}, errors: { coordinates: `These look like eastings and northings. ${GRID_ADVICE}` } };
  }
  return { values: { ...position }, errors: {} };
}

export function buildPlaceDraft(row: MappedRow, defaultCategory: string | null): RowDraft {
  const { getText } = row;
  const { values: position, errors } = readPosition(row);
  const categoryText = getText('category');
  const ownCategory = parsePlaceCategory(categoryText);
  const category = ownCategory ?? parsePlaceCategory(defaultCategory ?? '');
  const isCategoryReplaced = categoryText !== '' && !ownCategory;

  return {
    values: {
      name: getText('name'),
      category,
      ...position,
      accessNotes: getText('accessNotes'),
      openingHours: getText('openingHours'),
    },
    errors: category ? errors : { ...errors, category: UNKNOWN_CATEGORY_MESSAGE },
    note:
      category && isCategoryReplaced
        ? `“${truncateText(categoryText)}” is not a category here, so this goes under ${labels.placeCategory[category]}.`
        : undefined,
  };
}
