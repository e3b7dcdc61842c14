/** Reads a property such as `code` or `status` from a thrown value of unknown type. */
export function getErrorProperty(error: unknown, name: string): unknown {
  return typeof error === 'object' && error !== null ? Reflect.get(error, name) : undefined;
}

/** Prints a command's failure without a stack trace, and exits with status 1. */
export function exitWithError(error: unknown): never {
  process.stderr.write(`${String(getErrorProperty(error, 'message') ?? error)}\n`);
  process.exit(1);
}
