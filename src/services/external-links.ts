import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

/** Opens web addresses in the in-app browser and other schemes in the app that handles them. */
export async function openExternalUrl(url: string): Promise<void> {
  if (/^https?:/i.test(url)) await openBrowserAsync(url);
  else await openURL(url);
}
