import { createSearchMatcher } from '../common/search-text';

const MAX_SUGGESTIONS = 12;

/** The `categories` that match `typedText`. A complete category filters nothing, so another can still be chosen. */
export function suggestCategories(categories: string[], typedText: string): string[] {
  const unfilteredSuggestions = categories.slice(0, MAX_SUGGESTIONS);
  if (unfilteredSuggestions.includes(typedText)) return unfilteredSuggestions;
  return categories.filter(createSearchMatcher(typedText)).slice(0, MAX_SUGGESTIONS);
}

/** Appends the unused `starterCategories`, until the directory has as many categories of its own. */
export function addStarterCategories(usedCategories: string[], starterCategories: string[]): string[] {
  if (usedCategories.length >= starterCategories.length) return usedCategories;
  const unusedStarters = starterCategories.filter((starter) => !usedCategories.some(createSearchMatcher(starter)));
  return [...usedCategories, ...unusedStarters];
}
