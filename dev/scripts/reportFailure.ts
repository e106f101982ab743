/** Prints the message of `error`, without a stack trace, and sets a failing exit code. */
export function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
