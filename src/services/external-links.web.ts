/** Opens web addresses in a new tab and other schemes in the app that handles them. */
export async function openExternalUrl(url: string): Promise<void> {
  window.open(url, /^https?:/i.test(url) ? '_blank' : '_self', 'noreferrer');
}
