import { OperatorError } from './operator-error.js';

/** Runs a process's entry function, and reports an OperatorError as its message alone. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError)) {
      throw error;
    }
    console.error(error.message);
    process.exitCode = 1;
  }
}
