import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {createServerDriver} from './createServerDriver';

/** Starts the in-memory server on a free port. Resolves with a server driver that also has `stopServer`. */
export async function startInMemoryServer({isSeeded = false} = {}) {
  const seedOptions = isSeeded ? [] : ['--no-seed'];
  const serverProcess = spawn('dev/scripts/python', ['-m', 'dev.server', '--in-memory', ...seedOptions], {
    env: {...process.env, API_PORT: '0'},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const apiUrl = await new Promise((resolve, reject) => {
    createInterface(serverProcess.stdout).on('line', (line) => {
      if (line.startsWith('API: ')) {
        resolve(line.replace('API: ', ''));
      }
    });
    serverProcess.once('exit', (exitCode) => reject(new Error(`The in-memory server exited with code ${exitCode}.`)));
  });

  async function stopServer() {
    serverProcess.kill();
    await once(serverProcess, 'exit');
  }

  return {...createServerDriver(apiUrl), stopServer};
}
