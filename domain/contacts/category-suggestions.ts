import { createSearchMatcher } from '../common/search-text';

const MAX_SUGGESTIONS = 12;

/** The `categories` that match `typedText`. A complete category filters nothing, so another can still be chosen. */
export function suggestCategories(categories: string[], typedText: string): string[] {
  const unfilteredSuggestions = categories.slice(0, MAX_SUGGESTIONS);
  if (unfilteredSuggestions.includes(typedText)) return unfilteredSuggestions;
  return categories.filter(createSearchMatcher(typedText)).slice(0, MAX_SUGGESTIONS);
}
