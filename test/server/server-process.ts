import { type ChildProcess, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  child: ChildProcess;
}

/**
 * Starts Node with `nodeArguments`, and waits for a line of JSON that holds the listening `port`. `onSpawn` runs before
 * that wait, so that the caller can stop a process that never listens.
 */
export async function spawnServerProcess(
  nodeArguments: string[],
  environment: NodeJS.ProcessEnv,
  onSpawn: (child: ChildProcess) => void
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, { env: environment, stdio: ['ignore', 'pipe', 'inherit'] });
  onSpawn(child);

  for await (const line of createInterface(child.stdout)) {
    const { port } = JSON.parse(line) as { port?: number };
    if (port) return { url: `http://127.0.0.1:${port}`, child };
  }
  throw new Error(`"node ${nodeArguments.join(' ')}" exited before listening`);
}
