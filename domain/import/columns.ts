import { compactSearchText } from '../common/search-text';
import { parsePositionCell } from './coordinates';
import type { ColumnMapping, ImportColumn, ImportField, ImportKind } from './schema';
import { type Cell, isBlankCell, normalizeCellText, type Table, type TableRow, truncateText } from './table';

/** The number of leading rows that are searched for the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;
// A title or a data row can match one heading by chance.
const MIN_KNOWN_HEADING_COUNT = 2;
const MAX_HEADING_LENGTH = 80;

/** Tested against `normalizeHeading`. Earlier rules take precedence, and each field maps to one column. */
const HEADING_RULES: Record<ImportKind, [ImportField, RegExp][]> = {
  places: [
    ['lat', /^(gps|wgs84)?lat(t?itude)?(dd|wgs84)?$/],
    ['lng', /^(gps|wgs84)?(lng|lon|long(t?itude)?)(dd|wgs84)?$/],
    ['lat', /^(point)?y(coord(inate)?)?$/],
    ['lng', /^(point)?x(coord(inate)?)?$/],
    ['coordinates', /^(gps|map)?(coord(inate)?s?|position|location)$|^(gps|geopoint(2d)?|geom(etry)?|wkt)$/],
    ['coordinates', /^lat(itude)?(and)?(lng|lon|long(itude)?)$/],
    ['name', /^(place|site|location|venue|building|facility)?name$|^nameof/],
    ['name', /^(place|site|venue|building|facility|premises|title)$/],
    ['name', /^(location|organi[sz]ation(name)?)$/],
    ['category', /^(place)?category$/],
    ['category', /^(place|facility)?(type|kind)(ofplace)?$|^amenity$/],
    ['accessNotes', /^access(notes?|details|info(rmation)?|instructions)$/],
    ['accessNotes', /^(notes?|description|details|comments?|directions|(defibrillator)?location(details)?)$/],
    ['accessNotes', /^(access|address)$/],
    ['openingHours', /^(open(ing)?)?(hours|times)$|^(open|availability)$/],
  ],
  contacts: [
    ['name', /^((organi[sz]ation|service|group|business|full)?name)$|^nameof/],
    ['name', /^(organi[sz]ation|firstname|forename)$/],
    ['name', /^contactname$/],
    ['name', /^(service|business|company|contact|group|title)$/],
    ['surname', /^(surname|lastname|familyname)$/],
    ['category', /^category$/],
    ['category', /^(service|contact)?(type|kind)$|^(group|section|sector|service)$/],
    ['phone', /^(contact|main|home|work|office)?(phone|tel(ephone)?|landline)(no|number)?1?$|^contact(no|number)$/],
    ['phone', /^mobile(phone)?(no|number)?$/],
    ['phone', /^number$/],
    ['alternativePhone', /^mobile(phone)?(no|number)?$|^(phone|tel(ephone)?)2$/],
    ['web', /^web(site|page)?(address|url|link)?$|^(url|link|homepage|www)$/],
    ['description', /^description$/],
    ['description', /^(notes?|details|comments?|about|info(rmation)?|role)$/],
  ],
};

/** `Latitude (WGS84)` becomes `latitude`, and `Tel. No` becomes `telno`. */
export function normalizeHeading(heading: Cell): string {
  const text = String(heading).slice(0, MAX_HEADING_LENGTH);
  return compactSearchText(text.replace(/\(.*\)/, ''));
}

export function countKnownHeadings(kind: ImportKind, cells: Cell[]): number {
  const headings = new Set(cells.map(normalizeHeading));
  return [...headings].filter((heading) => HEADING_RULES[kind].some(([, pattern]) => pattern.test(heading))).length;
}

/** The first row with the most known headings or, if the headings are unknown, with the most values. */
export function findHeaderIndex(kind: ImportKind, rows: Cell[][]): number {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const knownCounts = candidates.map((cells) => countKnownHeadings(kind, cells));
  const scores = knownCounts.some((count) => count >= MIN_KNOWN_HEADING_COUNT)
    ? knownCounts
    : candidates.map((cells) => cells.filter((cell) => !isBlankCell(cell)).length);
  return scores.indexOf(Math.max(...scores));
}

/** Drops empty rows, and the title rows above the header. */
export function buildTable(kind: ImportKind, allRows: TableRow[], sheet: string | null): Table {
  const rows = allRows.filter(({ cells }) => !cells.every(isBlankCell));
  const headerIndex = findHeaderIndex(
    kind,
    rows.map(({ cells }) => cells)
  );
  const header = rows[headerIndex];
  return {
    sheet,
    headerRow: header?.rowNumber ?? null,
    headings: header?.cells.map(normalizeCellText) ?? [],
    rows: rows.slice(headerIndex + 1),
  };
}

function findFirstValue({ rows }: Table, columnIndex: number): string {
  return normalizeCellText(rows.find(({ cells }) => normalizeCellText(cells[columnIndex]))?.cells[columnIndex]);
}

export function describeColumns(table: Table): ImportColumn[] {
  return table.headings.map((heading, columnIndex) => ({
    heading: truncateText(heading),
    example: truncateText(findFirstValue(table, columnIndex)),
  }));
}

/** Matches columns by heading to the fields that `corrections` does not specify. */
export function matchColumns(kind: ImportKind, table: Table, corrections: ColumnMapping = {}): ColumnMapping {
  const headings = table.headings.map(normalizeHeading);
  const mapping = { ...corrections };

  for (const [field, pattern] of HEADING_RULES[kind]) {
    if (mapping[field] !== undefined) continue;
    const columnIndex = headings.findIndex((heading, index) => {
      if (!pattern.test(heading) || Object.values(mapping).includes(index)) return false;
      // A "Location" column can hold coordinates or text, so its first value is checked.
      const isAmbiguous = field === 'coordinates' && heading === 'location';
      return !isAmbiguous || parsePositionCell(findFirstValue(table, index)) !== null;
    });
    if (columnIndex >= 0) mapping[field] = columnIndex;
  }
  return mapping;
}
