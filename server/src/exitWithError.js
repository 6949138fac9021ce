/** Prints `message` for the operator, without a stack trace, and exits with 1. */
export function exitWithError(message) {
  console.error(message);
  process.exit(1);
}
