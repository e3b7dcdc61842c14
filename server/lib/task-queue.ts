import { ApiError } from '../http/api-error';

const BUSY_RETRY_SECONDS = 5;

interface TaskQueueOptions<Task> {
  concurrency: number;
  maxPendingCount: number;
  /** Sorts the pending tasks. The first runs next, and a full queue rejects the last. Defaults to arrival order. */
  compareTasks?: (first: Task, second: Task) => number;
}

interface PendingTask<Task, Result> {
  task: Task;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

function createBusyError(): ApiError {
  return new ApiError('server_busy', 'The server is busy. Try again in a moment.', {
    retryAfterSeconds: BUSY_RETRY_SECONDS,
  });
}

/**
 * Limits how many calls of `worker` run at once. libuv has four threads: password hashing takes up to two and image
 * resizing one, which leaves one free for file reads and compression.
 */
export function createTaskQueue<Task, Result>(
  worker: (task: Task) => Promise<Result>,
  { concurrency, maxPendingCount, compareTasks = () => 0 }: TaskQueueOptions<Task>
): (task: Task) => Promise<Result> {
  const pendingTasks: PendingTask<Task, Result>[] = [];
  let runningCount = 0;

  async function runPendingTasks(): Promise<void> {
    runningCount += 1;
    for (let next = pendingTasks.shift(); next; next = pendingTasks.shift()) {
      try {
        next.resolve(await worker(next.task));
      } catch (error) {
        next.reject(error);
      }
    }
    runningCount -= 1;
  }

  return (task) =>
    new Promise((resolve, reject) => {
      pendingTasks.push({ task, resolve, reject });
      pendingTasks.sort((first, second) => compareTasks(first.task, second.task));
      if (pendingTasks.length > maxPendingCount) pendingTasks.pop()?.reject(createBusyError());
      if (runningCount < concurrency) void runPendingTasks();
    });
}
