import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;

/** Calls `attempt` until it resolves. After the timeout, rejects with its last error. */
export async function waitUntilResolved<Result>(attempt: () => Promise<Result>): Promise<Result> {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await setTimeout(100);
    }
  }
}
