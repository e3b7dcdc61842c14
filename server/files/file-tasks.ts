import path from 'node:path';

import type { Piscina } from 'piscina';

import { SECOND_MS } from '@domain/common/durations';
import type { ImportKind } from '@domain/import/schema';
import type { MapOutline } from '@domain/outline/schema';

import type { WorkbookTask } from '../export/write-workbook';
import { ApiError } from '../http/api-error';
import { createOversizedFileError } from '../http/upload';
import type { ParsedFile, ParseFileTask } from '../import/parse-file';
import { getErrorProperty } from '../lib/errors';
import { createTaskQueue } from '../lib/task-queue';
import type { OutlineSource } from '../outline/build-outline';
import type * as fileWorker from './file-worker';

const WORKER_FILE = path.join(__dirname, `file-worker${path.extname(__filename)}`);
const TASK_TIMEOUT_MS = 60 * SECOND_MS;
const IDLE_TIMEOUT_MS = 60 * SECOND_MS;
const MAX_HEAP_MEGABYTES = 256;

interface NamedTask {
  name: keyof typeof fileWorker;
  task: object;
}

let pool: Promise<Piscina> | undefined;

async function createPool(): Promise<Piscina> {
  const { default: Pool } = await import('piscina');
  const newPool = new Pool({
    // A worker does not inherit the loader of a server that runs from source.
    execArgv: WORKER_FILE.endsWith('.ts') ? ['--require', 'tsx/cjs'] : [],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });
  // Emitted when a worker fails between tasks. With no listener, it would end the server process.
  return newPool.on('error', (error: Error) => process.emitWarning(error));
}

async function runTaskInWorker({ name, task }: NamedTask): Promise<unknown> {
  pool ??= createPool();
  const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
  const result: fileWorker.TaskResult<unknown> = await (await pool).run(task, { filename: WORKER_FILE, name, signal });
  if ('apiError' in result) throw new ApiError(result.apiError.code, result.apiError.message, result.apiError.details);
  return result.value;
}

/** File conversion is synchronous. On its own thread, it cannot delay an alert. */
const enqueueTask = createTaskQueue(runTaskInWorker, { concurrency: 1, maxPendingCount: 8 });

/** Answers 413 with `oversizeAdvice` if the uploaded file exhausts the worker's time or memory. */
async function runUploadTask(namedTask: NamedTask, oversizeAdvice: string): Promise<unknown> {
  try {
    return await enqueueTask(namedTask);
  } catch (error) {
    const isOverLimit =
      getErrorProperty(error, 'code') === 'ERR_WORKER_OUT_OF_MEMORY' ||
      getErrorProperty(error, 'name') === 'AbortError';
    if (!isOverLimit) throw error;
    throw createOversizedFileError(`This file is too large to read. ${oversizeAdvice}`);
  }
}

export async function parseFileInWorker<Kind extends ImportKind>(task: ParseFileTask<Kind>): Promise<ParsedFile<Kind>> {
  const advice = 'Copy just your list into a new file.';
  return (await runUploadTask({ name: 'parseFileTask', task }, advice)) as ParsedFile<Kind>;
}

export async function buildOutlineInWorker(task: OutlineSource): Promise<MapOutline> {
  return (await runUploadTask({ name: 'buildOutlineTask', task }, 'Export a smaller area.')) as MapOutline;
}

export async function writeWorkbookInWorker(task: WorkbookTask): Promise<Buffer> {
  return Buffer.from((await enqueueTask({ name: 'writeWorkbookTask', task })) as ArrayBuffer);
}
