import { normalizeSearchText } from '../common/search-text';
import { normalizePhoneNumber, toNationalPhoneNumber } from '../contacts/phone-number';
import { roundDegrees } from './coordinates';
import type { ContactValues, PlaceValues } from './schema';

/** About 5 m of latitude. */
const GRID_CELL_DEGREES = 0.00005;

export interface MatchRules<Values> {
  /** Equal for two items whose details are all the same. */
  getContentKey: (values: Values) => string;
  /** Two items that share any key describe the same thing, though their details may differ. */
  listIdentityKeys: (values: Values) => string[];
}

export type RowMatch<Stored> = { type: 'new' | 'repeated'; stored?: undefined } | { type: 'matched'; stored: Stored };

function listGridEdges(degrees: number): number[] {
  const lowerEdge = Math.floor(degrees / GRID_CELL_DEGREES);
  return [lowerEdge, lowerEdge + 1];
}

export const placeMatchRules: MatchRules<PlaceValues> = {
  getContentKey: ({ name, category, lat, lng, accessNotes, openingHours }) =>
    JSON.stringify([name, category, roundDegrees(lat), roundDegrees(lng), accessNotes, openingHours]),
  // The keys are the corners of the place's grid cell, so positions in adjacent cells share one.
  listIdentityKeys: ({ name, category, lat, lng }) => {
    const prefix = `${normalizeSearchText(name)}|${category}`;
    return listGridEdges(lat).flatMap((y) => listGridEdges(lng).map((x) => `${prefix}|${x}|${y}`));
  },
};

export const contactMatchRules: MatchRules<ContactValues> = {
  getContentKey: ({ name, category, phone, web, description }) =>
    JSON.stringify([name, category, phone && normalizePhoneNumber(phone), web, description]),
  listIdentityKeys: ({ name, category, phone }) => {
    const phoneKeys = phone ? [`phone|${toNationalPhoneNumber(phone)}`] : [];
    return [...phoneKeys, `category|${normalizeSearchText(category)}`].map(
      (key) => `${normalizeSearchText(name)}|${key}`
    );
  },
};

/** Pairs unmatched rows with unmatched stored items that share a key, and adds the pairs to `storedByRow`. */
function pairRowsByKeys<Values, Stored extends Values>(
  rows: Values[],
  storedItems: Stored[],
  storedByRow: Map<Values, Stored>,
  listKeys: (values: Values) => string[]
): void {
  if (storedByRow.size === rows.length || storedByRow.size === storedItems.length) return;

  const pairedItems = new Set(storedByRow.values());
  const stacksByKey = new Map<string, Stored[]>();
  for (const stored of storedItems.filter((item) => !pairedItems.has(item)).reverse()) {
    for (const key of listKeys(stored)) {
      const stack = stacksByKey.get(key) ?? [];
      stack.push(stored);
      stacksByKey.set(key, stack);
    }
  }

  function popUnpairedItem(keys: string[]): Stored | undefined {
    for (const key of keys) {
      const stack = stacksByKey.get(key) ?? [];
      for (let stored = stack.pop(); stored; stored = stack.pop()) {
        if (!pairedItems.has(stored)) return stored;
      }
    }
    return undefined;
  }

  for (const row of rows.filter((candidate) => !storedByRow.has(candidate))) {
    const stored = popUnpairedItem(listKeys(row));
    if (!stored) continue;
    storedByRow.set(row, stored);
    pairedItems.add(stored);
  }
}

/**
 * Returns the lookup of each row's match. A stored item matches at most one row, and an identical row takes
 * precedence, so a second defibrillator in the same building is new.
 */
export function matchRows<Values extends object, Stored extends Values>(
  rules: MatchRules<Values>,
  rows: Values[],
  storedItems: Stored[]
): (row: Values) => RowMatch<Stored> {
  const firstRowsByContent = new Map<string, Values>();
  for (const row of rows) {
    const contentKey = rules.getContentKey(row);
    if (!firstRowsByContent.has(contentKey)) firstRowsByContent.set(contentKey, row);
  }
  const distinctRows = new Set(firstRowsByContent.values());

  const storedByRow = new Map<Values, Stored>();
  pairRowsByKeys([...distinctRows], storedItems, storedByRow, (values) => [rules.getContentKey(values)]);
  pairRowsByKeys([...distinctRows], storedItems, storedByRow, rules.listIdentityKeys);

  return (row) => {
    const stored = storedByRow.get(row);
    if (stored) return { type: 'matched', stored };
    return { type: distinctRows.has(row) ? 'new' : 'repeated' };
  };
}
