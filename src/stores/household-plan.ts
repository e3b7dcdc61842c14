import { z } from 'zod/v3';
import { create } from 'zustand';

import { readStoredValue, writeStoredValue } from '@/lib/storage';
import { subscribeToExternalChanges } from '@/lib/storage/external-changes';
import { getPrivateStorage } from '@/lib/storage/private-storage';
import { type HouseholdPlan, PLAN_FIELDS, type PlanField } from '@domain/household/plan';

// One key per field, so that a damaged value or a second browser tab affects only that field.
const KEY_PREFIX = 'household-plan/';

interface HouseholdPlanState {
  plan: HouseholdPlan;
  /** Fields whose latest text exists only in memory. */
  unsavedFields: PlanField[];
}

/** Empty until `loadHouseholdPlan`, which keeps the keychain off the launch path. */
export const useHouseholdPlanStore = create<HouseholdPlanState>(() => ({ plan: {}, unsavedFields: [] }));

export function loadHouseholdPlan(): void {
  const { plan, unsavedFields } = useHouseholdPlanStore.getState();
  const entries = PLAN_FIELDS.map((field) => [
    field,
    unsavedFields.includes(field) ? plan[field] : readStoredValue(KEY_PREFIX + field, z.string(), getPrivateStorage),
  ]);
  useHouseholdPlanStore.setState({ plan: Object.fromEntries(entries) });
}

subscribeToExternalChanges(KEY_PREFIX, loadHouseholdPlan);

export function setPlanField(field: PlanField, text: string): void {
  const isSaved = writeStoredValue(KEY_PREFIX + field, text, getPrivateStorage);
  useHouseholdPlanStore.setState(({ plan, unsavedFields }) => {
    const otherFields = unsavedFields.filter((unsavedField) => unsavedField !== field);
    return { plan: { ...plan, [field]: text }, unsavedFields: isSaved ? otherFields : [...otherFields, field] };
  });
}

export function eraseHouseholdPlan(): void {
  PLAN_FIELDS.forEach((field) => getPrivateStorage().remove(KEY_PREFIX + field));
  useHouseholdPlanStore.setState({ plan: {}, unsavedFields: [] });
}
