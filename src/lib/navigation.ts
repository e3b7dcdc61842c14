import { type Href, router } from 'expo-router';
import { Platform } from 'react-native';

/** Goes back, or to `fallback` when a link opened the screen directly. */
export function navigateBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Closes every stacked screen and opens `href`, so that the tabs are never stacked on themselves. */
export function navigateFromRoot(href: Href): void {
  const isStacked = router.canDismiss();
  if (isStacked) router.dismissAll();
  // If both happened in one task, the router would overwrite the root's browser history entry instead of adding one.
  if (isStacked && Platform.OS === 'web') setTimeout(() => router.navigate(href));
  else router.navigate(href);
}
