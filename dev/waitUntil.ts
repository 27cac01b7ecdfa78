import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MILLISECONDS = 100;
const TIMEOUT_MILLISECONDS = 60_000;

/** Polls getResult and returns its first truthy value. description completes "Timed out waiting for …". */
export async function waitUntil<Result>(
  description: string,
  getResult: () => Promise<Result | false | undefined>,
): Promise<Result> {
  const deadline = Date.now() + TIMEOUT_MILLISECONDS;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await sleep(POLL_INTERVAL_MILLISECONDS);
  }
  throw new Error(`Timed out waiting for ${description} after ${TIMEOUT_MILLISECONDS} ms.`);
}
