/** A failure that the operator can fix. It is printed as one message, without a stack trace. */
export class OperatorError extends Error {}

/** Runs the main function of a command, and exits with status 1 on an OperatorError. */
export async function runCommand(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
