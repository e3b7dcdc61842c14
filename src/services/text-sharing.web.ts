/** Most desktop browsers have no share sheet, so they copy `text` instead. */
export async function shareOrCopyText(text: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: DOMException) => {
    // Closing the share sheet rejects with AbortError.
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}
