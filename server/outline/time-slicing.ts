import { setImmediate } from 'node:timers/promises';

const TIME_SLICE_MS = 5;

let sliceStartMs = 0;

/** Awaited inside long loops, so that other requests are served while a file is converted. */
export async function yieldToEventLoop(): Promise<void> {
  if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
  await setImmediate();
  sliceStartMs = performance.now();
}
