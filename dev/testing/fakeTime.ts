import {setImmediate as waitForEventLoop} from 'node:timers/promises';

/** Lets every request and socket message that needs no timer finish. */
export async function flushPromises(): Promise<void> {
  await waitForEventLoop();
}

/**
 * Like jest.advanceTimersByTimeAsync, without its real delay of a millisecond
 * per timer. Requires Jest's fake timers.
 */
export async function advanceTime(durationMs: number): Promise<void> {
  let hasElapsed = false;
  await flushPromises();
  setTimeout(() => {
    hasElapsed = true;
  }, durationMs);
  while (!hasElapsed) {
    jest.advanceTimersToNextTimer();
    await flushPromises();
  }
}
