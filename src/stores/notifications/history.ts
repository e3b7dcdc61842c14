import { z } from 'zod/v3';

import { readStoredValue, removeStoredValues } from '@/lib/storage';
import { readReservedValue, removeReservedValue, writeReservedValue } from '@/lib/storage/reserved-storage';
import { writeEssentialValue } from '@/services/content-cache';

/** Exceeds the 70 alerts that one community can have active. */
const MAX_HISTORY_LENGTH = 100;

const historySchema = z.array(z.object({ id: z.string(), isShown: z.boolean() }));
type History = z.infer<typeof historySchema>;

/** Overflow that exists only in memory, because the reserve was exhausted too. */
const unsavedOverflows = new Map<string, History>();

// Separate histories, so that a burst of news cannot evict an active alert.
export function getHistoryKey(communityId: string, category: 'alerts' | 'announcements'): string {
  return `notified/${communityId}/${category}`;
}

/** An entry of `changes` replaces the entry of `history` that has its ID, or is appended. */
function mergeHistories(history: History, changes: History): History {
  const entriesById = new Map([...history, ...changes].map((entry) => [entry.id, entry]));
  return [...entriesById.values()].slice(-MAX_HISTORY_LENGTH);
}

/** The entries that were saved while the main storage was full. */
function readOverflow(historyKey: string): History {
  return unsavedOverflows.get(historyKey) ?? readReservedValue(historyKey, historySchema) ?? [];
}

function writeOverflow(historyKey: string, overflow: History): void {
  if (writeReservedValue(historyKey, overflow)) unsavedOverflows.delete(historyKey);
  else unsavedOverflows.set(historyKey, overflow);
}

function removeOverflow(historyKey: string): void {
  removeReservedValue(historyKey);
  unsavedOverflows.delete(historyKey);
}

export function readHistory(historyKey: string): History {
  return mergeHistories(readStoredValue(historyKey, historySchema) ?? [], readOverflow(historyKey));
}

export function saveHistoryEntry(historyKey: string, entry: History[number]): void {
  if (writeEssentialValue(historyKey, mergeHistories(readHistory(historyKey), [entry]))) removeOverflow(historyKey);
  else writeOverflow(historyKey, mergeHistories(readOverflow(historyKey), [entry]));
}

export function removeHistory(historyKey: string): void {
  removeStoredValues(historyKey);
  removeOverflow(historyKey);
}
