import { z } from 'zod/v3';

import { toggleStepKey } from '@domain/guidance/checklist';
import type { GuidanceTopic } from '@domain/guidance/schema';

import { createPersistedStore } from './common/persisted-store';

const NO_KEYS: readonly string[] = [];

/** Checked step keys, by community ID and then topic ID. */
const useChecklistsStore = createPersistedStore(
  'checklists',
  z.record(z.string(), z.record(z.string(), z.array(z.string()))),
  {}
);

export function getCheckedKeys(topic: GuidanceTopic): readonly string[] {
  return useChecklistsStore.getState()[topic.communityId]?.[topic.id] ?? NO_KEYS;
}

export function useCheckedKeys(topic: GuidanceTopic): readonly string[] {
  return useChecklistsStore(() => getCheckedKeys(topic));
}

function setCheckedKeys({ communityId, id }: GuidanceTopic, checkedKeys: string[]): void {
  useChecklistsStore.setState((state) => ({ [communityId]: { ...state[communityId], [id]: checkedKeys } }));
}

export function toggleStep(topic: GuidanceTopic, stepKey: string): void {
  setCheckedKeys(topic, toggleStepKey(topic.steps, getCheckedKeys(topic), stepKey));
}

export function resetChecklist(topic: GuidanceTopic): void {
  setCheckedKeys(topic, []);
}

export function removeChecklists(communityId: string): void {
  const { [communityId]: removedChecklists, ...otherChecklists } = useChecklistsStore.getState();
  if (removedChecklists) useChecklistsStore.setState(otherChecklists, true);
}
