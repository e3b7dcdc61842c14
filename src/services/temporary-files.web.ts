/** A browser keeps no copy of a chosen or downloaded file for the app. */
export async function eraseTemporaryFiles(): Promise<void> {}
