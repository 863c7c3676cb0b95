import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'backend/.venv/bin/python');
export const DEV_BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/backend');

/** The server's and the app's clock: a Thursday. Test schools are in Dakar, which is on UTC. */
export const NOW = '2027-02-25T10:04:00+00:00';
export const TODAY = '2027-02-25';
export const LAST_WEEK = '2027-02-18';

export interface Server {
  url: string;
  stop: () => void;
}

/** Starts the real application on a free port. */
export async function spawnServer(...extraArguments: string[]): Promise<Server> {
  const serverProcess = spawn(
    PYTHON_PATH,
    ['-m', 'nipo_dev', '--port', '0', '--now', NOW, ...extraArguments],
    { cwd: DEV_BACKEND_DIRECTORY, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const port = await new Promise((resolve, reject) => {
    serverProcess.on('exit', (code) => reject(new Error(`the server exited with code ${code}`)));
    createInterface(serverProcess.stdout).on('line', (line) => {
      const match = /^API listening on port (\d+)/.exec(line);
      if (match) resolve(match[1]);
    });
  });
  return { url: `http://127.0.0.1:${port}`, stop: () => serverProcess.kill('SIGINT') };
}

export function startServer(...extraArguments: string[]): Promise<Server> {
  return spawnServer('--in-memory', ...extraArguments);
}
