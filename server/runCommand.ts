import type { Logger } from 'pino';

/** Runs an entry point. A failure is logged and ends the process with status 1. */
export function runCommand(logger: Logger, command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    logger.fatal({ err: error }, 'command failed');
    process.exit(1);
  });
}
