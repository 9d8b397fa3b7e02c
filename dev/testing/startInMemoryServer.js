import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {createServerDriver} from './createServerDriver';

/** Starts the in-memory server on a free port. Resolves with a server driver that also has `stop`. */
export async function startInMemoryServer() {
  const serverProcess = spawn('dev/scripts/python', ['-m', 'dev.server', '--in-memory', '--no-seed'], {
    env: {...process.env, API_PORT: '0'},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const apiUrl = await new Promise((resolve, reject) => {
    createInterface(serverProcess.stdout).once('line', (line) => resolve(line.replace('API: ', '')));
    serverProcess.once('exit', (exitCode) => reject(new Error(`The in-memory server exited with code ${exitCode}.`)));
  });

  async function stop() {
    serverProcess.kill();
    await once(serverProcess, 'exit');
  }

  return {...createServerDriver(apiUrl), stop};
}
