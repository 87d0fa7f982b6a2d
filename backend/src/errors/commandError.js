/** A failure that the operator can fix from its message alone, such as a missing setting. */
export class CommandError extends Error {}

/** Runs an entry point. A `CommandError` prints its message without a stack, and exits with 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    // Printing the whole error would include its properties, where pg puts row values.
    console.error(error instanceof CommandError ? error.message : error.stack);
    process.exit(1);
  }
}
