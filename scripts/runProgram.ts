import type { Command } from 'commander';

/** Runs `program` on the process's arguments, and reports a failure as a usage error is reported. */
export function runProgram(program: Command): void {
  program.parseAsync().catch((error: unknown) => {
    program.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  });
}
