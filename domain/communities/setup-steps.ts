import type { CommunityOverview } from './manager-schema';

interface SetupStep {
  /** The manager section in which the step is done. */
  section: 'places' | 'contacts' | 'guidance' | 'news' | 'members' | 'settings';
  isDone: boolean;
}

/** The set-up checklist, limited to the steps that `role` can do. */
export function getSetupSteps({ role, counts, followerCount }: CommunityOverview): SetupStep[] {
  if (role === 'operator') return [];
  const contentSteps: SetupStep[] = [
    { section: 'places', isDone: counts.places > 0 },
    { section: 'contacts', isDone: counts.contacts > 0 },
    { section: 'guidance', isDone: counts.editedGuidance > 0 },
    { section: 'news', isDone: counts.news > 0 },
  ];
  if (role === 'editor') return contentSteps;
  return [
    ...contentSteps,
    { section: 'members', isDone: counts.admins > 1 },
    { section: 'settings', isDone: followerCount > 0 },
  ];
}
