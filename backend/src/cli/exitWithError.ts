/** Prints only the error's message and exits with status 1. For errors whose message tells the operator what to change. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
