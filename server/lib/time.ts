export interface Clock {
  /** Epoch milliseconds. */
  now: () => number;
}

/** The clock's time plus `offsetMs`, in the form that the database stores. */
export function getTimestamp(clock: Clock, offsetMs = 0): string {
  return new Date(clock.now() + offsetMs).toISOString();
}
