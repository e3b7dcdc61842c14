import type { ItemInput } from '@domain/common/input';
import type { ContentItem, Schema } from '@domain/common/schema';
import type { Community } from '@domain/communities/schema';
import type { ImportOptions } from '@domain/import/input';
import { matchRows, type MatchRules, type RowMatch } from '@domain/import/match-rows';
import {
  type ContactValues,
  type ImportProblem,
  type ImportResult,
  isWrittenOutcome,
  type PlaceValues,
  type RowOutcome,
} from '@domain/import/schema';
import type { ValidatedRows } from '@domain/import/validate-table';

import type { ContentDefinition, WriteRequest } from '../content/definition';
import { buildStoredItem } from '../content/service';
import { assertWithinItemLimit, listItems, upsertItem } from '../content/table';
import { recordChange } from '../sync/revisions';

interface ImportDefinition<Values, Item extends Values & ContentItem, Input extends Values & ItemInput> {
  content: ContentDefinition<Item, Input>;
  /** Picks the fields that a file can hold. */
  valuesSchema: Schema<Values>;
  matchRules: MatchRules<Values>;
  getDistanceWarning?: (community: Community, input: Input) => string | null;
}

export interface ImportRequest {
  writeRequest: WriteRequest;
  options: ImportOptions;
  isPreview: boolean;
}

export type ImportSummary = Pick<ImportResult, 'items' | 'problems' | 'conflictCount'>;

interface RowPlan<Item, Input> {
  outcome: RowOutcome;
  input: Input;
  existing?: Item;
  isConflict?: boolean;
}

function planRow<Values, Item extends Values, Input extends Values & object>(
  { getContentKey }: MatchRules<Values>,
  { onConflict }: ImportOptions,
  input: Input,
  match: RowMatch<Item>
): RowPlan<Item, Input> {
  if (match.type !== 'matched') return { outcome: match.type, input };

  const existing = match.stored;
  const storedKey = getContentKey(existing);
  if (getContentKey(input) === storedKey) return { outcome: 'existing', input, existing };

  // A blank cell never erases a stored detail.
  const filledEntries = Object.entries(input).filter(([, value]) => value !== null);
  const mergedInput = { ...input, ...existing, ...Object.fromEntries(filledEntries) };
  if (getContentKey(mergedInput) === storedKey) return { outcome: 'existing', input, existing };

  if (onConflict === 'add') return { outcome: 'new', input, isConflict: true };
  if (onConflict === 'update') return { outcome: 'updated', input: mergedInput, existing, isConflict: true };
  return { outcome: 'different', input, existing, isConflict: true };
}

/** Compares the rows with what is stored. Saves them all, unless this is a preview or there is any problem. */
export function importRows<
  Values extends PlaceValues | ContactValues,
  Item extends Values & ContentItem,
  Input extends Values & ItemInput,
>(
  { content, valuesSchema, matchRules, getDistanceWarning }: ImportDefinition<Values, Item, Input>,
  { writeRequest, options, isPreview }: ImportRequest,
  file: ValidatedRows<Input>
): ImportSummary {
  const { context, community } = writeRequest;
  const { table } = content;

  function saveRow({ input, existing }: RowPlan<Item, Input>): Item {
    // Distances have been checked by now, for all the rows at once.
    const confirmedInput = { ...input, confirmDistance: true };
    const operation = existing ? 'update' : 'create';
    const item = buildStoredItem(content, { ...writeRequest, operation, input: confirmedInput, existing });
    upsertItem(context, table, item);
    return item;
  }

  return context.database.runTransaction(() => {
    const inputs = file.rows.map(({ input }) => input);
    const getMatch = matchRows<Values, Item>(matchRules, inputs, listItems(context, table, community.id));
    const plans = file.rows.map(({ row, note, input }) => ({
      row,
      note,
      ...planRow(matchRules, options, input, getMatch(input)),
    }));
    const newPlans = plans.filter(({ outcome }) => outcome === 'new');
    assertWithinItemLimit(context, table, community.id, newPlans.length);

    const distanceProblems = newPlans.flatMap(({ row, input }): ImportProblem[] => {
      const message = options.confirmDistance ? null : getDistanceWarning?.(community, input);
      return message ? [{ row, field: 'coordinates', code: 'place_too_far', message }] : [];
    });
    const problems = [...file.problems, ...distanceProblems].sort((a, b) => (a.row ?? 0) - (b.row ?? 0));

    const isSaving = !isPreview && problems.length === 0;
    const writtenPlans = isSaving ? plans.filter(({ outcome }) => isWrittenOutcome(outcome)) : [];
    const savedItems = new Map(writtenPlans.map((plan) => [plan.row, saveRow(plan)]));
    if (savedItems.size > 0) recordChange(context, community.id, table.kind);

    const items = plans.map(({ row, outcome, note, input, existing }) => {
      const values: PlaceValues | ContactValues = valuesSchema.parse(input);
      return { id: (savedItems.get(row) ?? existing)?.id, row, outcome, note, ...values };
    });
    return { items, problems, conflictCount: plans.filter(({ isConflict }) => isConflict).length };
  });
}
