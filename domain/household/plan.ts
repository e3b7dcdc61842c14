/** In display order. Field names are storage keys, so renaming one needs a migration. */
export const PLAN_SECTIONS = [
  { id: 'meeting', fields: ['nearbyMeetingPlace', 'distantMeetingPlace'] },
  { id: 'contacts', fields: ['outOfAreaName', 'outOfAreaPhone', 'neighbourName', 'neighbourPhone'] },
  { id: 'home', fields: ['stopTap', 'fuseBox', 'fuelValve', 'emergencyKit'] },
  { id: 'people', fields: ['members', 'medicalNeeds', 'notes'] },
] as const;

export type PlanSectionId = (typeof PLAN_SECTIONS)[number]['id'];
export type PlanField = (typeof PLAN_SECTIONS)[number]['fields'][number];
export type HouseholdPlan = Partial<Record<PlanField, string>>;

export const PLAN_FIELDS: PlanField[] = PLAN_SECTIONS.flatMap((section) => section.fields);

export function isPlanEmpty(plan: HouseholdPlan): boolean {
  return PLAN_FIELDS.every((field) => !plan[field]?.trim());
}
