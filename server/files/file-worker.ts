// The entry point of the worker thread. Each export is a task that file-tasks.ts runs by name.
import { writeWorkbook } from '../export/write-workbook';
import { ApiError } from '../http/api-error';
import { parseFile } from '../import/parse-file';
import { buildOutline } from '../outline/build-outline';

/** An error loses its class and properties between threads, so an `ApiError` is returned as data. */
export type TaskResult<Value> = { value: Value } | { apiError: Pick<ApiError, 'code' | 'message' | 'details'> };

function defineTask<Task, Value>(
  runTask: (task: Task) => Value | Promise<Value>
): (task: Task) => Promise<TaskResult<Value>> {
  return async (task) => {
    try {
      return { value: await runTask(task) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { apiError: { code: error.code, message: error.message, details: error.details } };
    }
  };
}

export const parseFileTask = defineTask(parseFile);
export const buildOutlineTask = defineTask(buildOutline);
export const writeWorkbookTask = defineTask(writeWorkbook);
