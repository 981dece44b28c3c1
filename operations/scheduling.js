// Keeps long jobs cancellable and the UI responsive while native file calls block JavaScript.
import { AppError } from '@/domain/appError';

const MAX_BLOCKING_TIME_MS = 50;

/**
 * Returns a function to await between the steps of a job. It yields to the event loop when the
 * job has run for MAX_BLOCKING_TIME_MS, and throws "cancelled" once signal is aborted.
 */
export function createCheckpoint(signal) {
  let lastYieldTime = Date.now();
  return async function awaitCheckpoint() {
    if (Date.now() - lastYieldTime >= MAX_BLOCKING_TIME_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    if (signal?.aborted) throw new AppError('cancelled', 'The job was cancelled');
  };
}
