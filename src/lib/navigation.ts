import { type Href, router } from 'expo-router';

/** Goes back, or to `fallback` when a link opened the screen directly. */
export function navigateBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Closes every stacked screen and opens `href`, so that the tabs are never stacked on themselves. */
export function navigateFromRoot(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}
