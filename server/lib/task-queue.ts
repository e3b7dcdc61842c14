import fastq from 'fastq';

import { ApiError } from '../http/api-error';

const BUSY_RETRY_SECONDS = 5;

interface TaskQueueLimits {
  concurrency: number;
  maxPendingCount: number;
}

/**
 * Limits how many calls of `worker` run at once. libuv has four threads: password hashing takes up to two and image
 * resizing one, which leaves one free for file reads and compression.
 */
export function createTaskQueue<Task, Result>(
  worker: (task: Task) => Promise<Result>,
  { concurrency, maxPendingCount }: TaskQueueLimits
): (task: Task) => Promise<Result> {
  const queue = fastq.promise(worker, concurrency);
  return async (task) => {
    if (queue.length() >= maxPendingCount) {
      throw new ApiError('server_busy', 'The server is busy. Try again in a moment.', {
        retryAfterSeconds: BUSY_RETRY_SECONDS,
      });
    }
    return queue.push(task);
  };
}
