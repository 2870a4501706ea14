/** Logs a failure that the app recovers from. An error's message can quote user data, so only its name is logged. */
export function reportError(operation: string, error: unknown) {
  const errorName = error instanceof Error ? error.name : typeof error;
  console.warn(`Failed to ${operation}: ${errorName}`);
}
